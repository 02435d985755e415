import { StyleSheet, View } from 'react-native';
import { MAXIMUM_GAD7_SCORE, getGad7Band } from '../../domain/gad7.js';
import { formatLocalDate } from '../../utils/formatting.js';
import {
  GAD7_BAND_LABELS,
  GAD7_CHECKPOINT_LABELS,
  formatGad7ResultDate,
} from '../gad7/gad7Labels.js';
import { MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import { PlaceholderBar, ScoreBar } from './CheckpointBars.js';

function getCaptionLines({ status, dueDate, result }) {
  if (!result) {
    const captions = { pending: formatLocalDate(dueDate), due: 'Ready now', missed: 'Still open' };
    return [captions[status]];
  }
  const bandLabel = GAD7_BAND_LABELS[getGad7Band(result.total)];
  return status === 'late' ? [bandLabel, `Taken ${formatGad7ResultDate(result)}`] : [bandLabel];
}

function getAccessibleName(entry) {
  const label = GAD7_CHECKPOINT_LABELS[entry.checkpoint];
  const caption = getCaptionLines(entry).join(', ');
  if (entry.result) {
    return `${label}: ${entry.result.total} out of ${MAXIMUM_GAD7_SCORE}, ${caption}`;
  }
  return entry.status === 'pending' ? `${label}: Opens ${caption}` : `${label}: ${caption}`;
}

export function CheckpointColumn({ entry, plotHeight }) {
  return (
    <View accessible role="img" aria-label={getAccessibleName(entry)} style={styles.column}>
      <View style={[styles.plot, { height: plotHeight }]}>
        {entry.result ? (
          <ScoreBar
            totalScore={entry.result.total}
            plotHeight={plotHeight}
            isLate={entry.status === 'late'}
          />
        ) : (
          <PlaceholderBar status={entry.status} />
        )}
      </View>
      <Typography variant="secondaryStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
        {GAD7_CHECKPOINT_LABELS[entry.checkpoint]}
      </Typography>
      {getCaptionLines(entry).map((line) => (
        <Typography
          key={line}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        >
          {line}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  plot: { width: '74%', maxWidth: 68, justifyContent: 'flex-end', marginBottom: 6 },
});
