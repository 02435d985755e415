import { StyleSheet, View } from 'react-native';
import { MAXIMUM_GAD7_SCORE, getGad7Band } from '../../domain/gad7.js';
import {
  FadeIn,
  GAD7_BAND_COLORS,
  Icon,
  MAXIMUM_FONT_SCALES,
  RADII,
  Typography,
  useStyles,
} from '../ui/index.js';

// Keeps a score of 0 visible.
const MINIMUM_BAR_HEIGHT = 3;
const MINIMUM_LABELED_BAR_HEIGHT = 36;
const BAR_RADIUS = 14;

/** The score is inside a bar that is tall enough for it, and above any other. */
export function ScoreBar({ totalScore, plotHeight, isLate }) {
  const styles = useStyles(createStyles);
  const height = Math.max(MINIMUM_BAR_HEIGHT, (plotHeight * totalScore) / MAXIMUM_GAD7_SCORE);
  const isLabelInside = height >= MINIMUM_LABELED_BAR_HEIGHT;
  const label = (
    <Typography
      variant="section"
      align="center"
      color={isLabelInside ? 'ink' : 'textPrimary'}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
      style={styles.score}
    >
      {totalScore}
    </Typography>
  );

  return (
    <FadeIn>
      {!isLabelInside && label}
      <View
        style={[styles.bar, { height, backgroundColor: GAD7_BAND_COLORS[getGad7Band(totalScore)] }]}
      >
        {isLabelInside && label}
        {isLate && (
          <View style={styles.lateMark}>
            <Icon name="clock" size={13} color="purple" />
          </View>
        )}
      </View>
    </FadeIn>
  );
}

/** `status` is 'pending', 'due' or 'missed'. */
export function PlaceholderBar({ status }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.placeholder, styles[status]]}>
      {status === 'due' && <Icon name="edit-3" color="green" />}
      {status === 'missed' && <Icon name="clock" color="purple" />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS },
    score: { fontSize: 24, lineHeight: 28, marginTop: 5 },
    lateMark: {
      position: 'absolute',
      top: -8,
      right: -8,
      padding: 3,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.purpleContainer,
    },
    placeholder: {
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: BAR_RADIUS,
    },
    pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outlineStrong },
    due: { borderWidth: 2, borderColor: colors.green, backgroundColor: colors.greenContainer },
    missed: { backgroundColor: colors.purpleContainer },
  });
