import { StyleSheet } from 'react-native';
import { useSosActions } from '../../contexts/SosContext.js';
import {
  MAXIMUM_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  Touchable,
  Typography,
  useBottomBarLayout,
  useStyles,
} from '../ui/index.js';

/** The round SOS button. */
export function SosLauncher({ size = SIZES.sosLauncher, fontSize = 16, style, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const { openSos } = useSosActions();
  return (
    <Touchable
      label="SOS"
      accessibilityHint="Starts guided breathing right away"
      onPress={() => openSos()}
      style={[styles.button, { width: size, height: size }, style]}
      {...touchableProps}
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

/** The SOS button at the bottom right, above the keyboard. */
export function FloatingSosLauncher(launcherProps) {
  const { margin, bottomOffset } = useBottomBarLayout();
  return (
    <SosLauncher
      style={{ position: 'absolute', right: margin, bottom: bottomOffset }}
      {...launcherProps}
    />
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
