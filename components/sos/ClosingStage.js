import { StyleSheet } from 'react-native';
import { getSosOutcomeCounts } from '../../database/sosRepository.js';
import { calculateBetterRate } from '../../domain/sos.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import {
  Card,
  FadeIn,
  GuardedButton,
  ListRow,
  Notice,
  PuppyMessage,
  ScrollContent,
} from '../ui/index.js';
import { SosFooter } from './SosFooter.js';
import { formatBetterRecord } from './sosLabels.js';

const MESSAGES_BY_OUTCOME = {
  yes: {
    pose: 'happy',
    title: 'You got through that.',
    message: 'It’s common to feel tired or shaky afterward. Go gently for a while.',
  },
  little: {
    pose: 'idle',
    title: 'A little counts.',
    message: 'You got through the hard part. The rest can fade in its own time.',
  },
};

export function ClosingStage({ session }) {
  const messageProps = MESSAGES_BY_OUTCOME[session.record.outcome];
  useAnnouncement(messageProps.title);

  return (
    <>
      <ScrollContent>
        <PuppyMessage isSpacious {...messageProps} />
        {session.saveStatus === 'success' && <BetterRecord />}
        {session.saveStatus === 'error' && (
          <Notice
            message="This session couldn’t be added to your record. It still counts."
            actionLabel="Try again"
            onAction={session.retrySave}
          />
        )}
      </ScrollContent>
      <SosFooter>
        <GuardedButton label="Done" onPress={session.requestClose} />
      </SosFooter>
    </>
  );
}

function BetterRecord() {
  // The record is optional on this screen, so it has no loading or error state.
  const { data: counts } = useDatabaseQuery(['sosClosingRecord'], getSosOutcomeCounts, {
    gcTime: 0,
  });
  if (!counts || calculateBetterRate(counts) === null) {
    return null;
  }
  return (
    <FadeIn>
      <Card style={styles.record}>
        <ListRow icon="sunrise" tone="gold" title={formatBetterRecord(counts)} />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ record: { paddingVertical: 4 } });
