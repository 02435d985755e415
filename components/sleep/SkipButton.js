import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePlaybackActions } from '../../contexts/PlaybackContext.js';
import { SECOND_MS } from '../../utils/dates.js';
import { RADII, Touchable, Typography, useColors, useStyles } from '../ui/index.js';

// The arrowhead of Feather's rotate icons would overlap the number.
const BACKWARD_ARROW = 'M5.6 10A12 12 0 1 0 16 4H13M16 1L13 4L16 7';
const FORWARD_ARROW = 'M26.4 10A12 12 0 1 1 16 4H19M16 1L19 4L16 7';

/** A negative offsetMs skips backward. */
export function SkipButton({ offsetMs }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { seekByOffset } = usePlaybackActions();
  const isBackward = offsetMs < 0;
  const secondCount = Math.abs(offsetMs) / SECOND_MS;

  return (
    <Touchable
      label={`${isBackward ? 'Back' : 'Forward'} ${secondCount} seconds`}
      onPress={() => seekByOffset(offsetMs)}
      style={styles.button}
    >
      <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
        <Path
          d={isBackward ? BACKWARD_ARROW : FORWARD_ARROW}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Typography variant="captionStrong" maxFontSizeMultiplier={1} style={styles.label}>
        {secondCount}
      </Typography>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    label: { position: 'absolute' },
  });
