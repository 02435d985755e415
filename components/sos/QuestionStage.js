import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { MINUTE_MS } from '../../utils/dates.js';
import { formatCount } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { Card, GuardedButton, PuppyMessage, ScrollContent, Typography } from '../ui/index.js';
import { SosFooter } from './SosFooter.js';
import { SOS_OUTCOME_LABELS, SOS_OUTCOME_MOOD_SCORES } from './sosLabels.js';

const QUESTION = 'Do you feel better than before?';

function formatElapsedTime({ durationMs }) {
  const minuteCount = Math.floor(durationMs / MINUTE_MS);
  return minuteCount > 0
    ? `You stayed for ${formatCount(minuteCount, 'minute')}`
    : 'You took a moment';
}

export function QuestionStage({ session }) {
  const { isCompact } = useViewport();
  useAnnouncement(QUESTION);

  return (
    <>
      <ScrollContent contentStyle={isCompact && styles.compactContent}>
        <PuppyMessage
          isSpacious={isCompact}
          overline={formatElapsedTime(session.record)}
          title={QUESTION}
        />
        {Object.entries(SOS_OUTCOME_MOOD_SCORES).map(([outcome, moodScore]) => (
          <Card
            key={outcome}
            label={SOS_OUTCOME_LABELS[outcome]}
            onPress={() => session.submitOutcome(outcome)}
            style={[styles.answer, isCompact && styles.compactAnswer]}
          >
            <MoodFace score={moodScore} size={isCompact ? 34 : 40} />
            <Typography variant="button">{SOS_OUTCOME_LABELS[outcome]}</Typography>
          </Card>
        ))}
      </ScrollContent>
      <SosFooter style={styles.footer}>
        <GuardedButton variant="text" label="Skip" onPress={session.requestClose} />
        <GuardedButton
          variant="text"
          label="Keep breathing"
          onPress={() => session.selectTool('breathe')}
          style={styles.shrinkingButton}
        />
      </SosFooter>
    </>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: 8, paddingBottom: 0 },
  answer: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 13 },
  compactAnswer: { paddingVertical: 8 },
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
  shrinkingButton: { flexShrink: 1 },
});
