import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalDate } from '../../utils/dates.js';
import { formatLocalDate, formatLocalTime } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { SOS_OUTCOME_MOOD_SCORES, SOS_TOOL_LABELS } from '../sos/sosLabels.js';
import { Card, IconTile, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import { formatSessionDuration } from './sosRecordLabels.js';

// The answers as statements, since the list does not repeat the question.
const OUTCOME_DESCRIPTIONS = {
  yes: 'Felt better',
  little: 'Felt a little better',
  no: 'Didn’t feel better yet',
  skipped: 'Question skipped',
};

export const SosHistoryRow = memo(function SosHistoryRow({ session }) {
  const timestamp = { epochMs: session.startedAt, utcOffsetMinutes: session.utcOffsetMinutes };
  const moodScore = SOS_OUTCOME_MOOD_SCORES[session.outcome];
  return (
    <Card accessible style={styles.row}>
      {moodScore ? (
        <MoodFace score={moodScore} size={44} />
      ) : (
        <IconTile icon="wind" tone="purple" />
      )}
      <View style={styles.text}>
        <Typography variant="caption" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {`${formatLocalDate(getLocalDate(timestamp), 'medium')} · ${formatLocalTime(timestamp)}`}
        </Typography>
        <Typography variant="bodyStrong">{OUTCOME_DESCRIPTIONS[session.outcome]}</Typography>
        <Typography variant="secondary">
          {`${SOS_TOOL_LABELS[session.tool]} · ${formatSessionDuration(session)}`}
        </Typography>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 13 },
  text: { flex: 1 },
});
