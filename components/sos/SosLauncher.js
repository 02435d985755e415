import { StyleSheet } from 'react-native';
import { useSosActions } from '../../contexts/SosContext.js';
import {
  MAXIMUM_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  Touchable,
  Typography,
  useStyles,
} from '../ui/index.js';

/** The round SOS button. */
export function SosLauncher({ size = SIZES.sosLauncher, fontSize = 16, style }) {
  const styles = useStyles(createStyles);
  const { openSos } = useSosActions();
  return (
    <Touchable
      label="SOS"
      accessibilityHint="Starts guided breathing right away"
      onPress={() => openSos()}
      style={[styles.button, { width: size, height: size }, style]}
    >
      <Typography
        variant="bodyStrong"
        color="onSos"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        style={{ fontSize, lineHeight: fontSize * 1.3, letterSpacing: fontSize / 16 }}
      >
        SOS
      </Typography>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.sos,
      boxShadow: SHADOWS.sos,
    },
  });
