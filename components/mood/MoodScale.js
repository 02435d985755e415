import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MOOD_SCORES } from '../../domain/mood.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { MAXIMUM_FONT_SCALES, RADII, Touchable, Typography, useStyles } from '../ui/index.js';
import { MOOD_LABELS } from './moodLabels.js';

export function MoodScale({ value, onChange }) {
  const styles = useStyles(createStyles);
  const playHaptic = useHaptics();
  const { isNarrow } = useViewport();

  function selectScore(score) {
    playHaptic('selection');
    onChange(score);
  }

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.scale}>
      {MOOD_SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          label={MOOD_LABELS[score]}
          accessibilityHint={`Mood ${score} of ${MOOD_SCORES.length}`}
          aria-checked={score === value}
          onPress={() => selectScore(score)}
          style={styles.option}
        >
          <View style={[styles.ring, score === value && styles.selectedRing]}>
            <MoodFace score={score} size={isNarrow ? 40 : 48} />
          </View>
          <Typography
            variant={score === value ? 'captionStrong' : 'caption'}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
          >
            {MOOD_LABELS[score]}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scale: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -5 },
    option: { alignItems: 'center', gap: 2 },
    ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
    selectedRing: { borderColor: colors.primary },
  });
