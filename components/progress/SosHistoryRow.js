import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS, getLocalDate } from '../../utils/dates.js';
import { formatLocalDate, formatLocalTime } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { SOS_OUTCOME_MOOD_SCORES, SOS_TOOL_LABELS } from '../sos/sosLabels.js';
import { Card, IconTile, Typography } from '../ui/index.js';

// The answers as statements, since the list does not repeat the question.
const OUTCOME_DESCRIPTIONS = {
  yes: 'Felt better',
  little: 'Felt a little better',
  no: 'Didn’t feel better yet',
  skipped: 'Question skipped',
};

function formatSessionDuration({ startedAt, endedAt }) {
  if (endedAt === null) {
    return 'Length not recorded';
  }
  const durationMs = endedAt - startedAt;
  return durationMs < MINUTE_MS ? 'Under 1 min' : `${Math.round(durationMs / MINUTE_MS)} min`;
}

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
        <Typography variant="caption">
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
