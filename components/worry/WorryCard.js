import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { deleteWorry } from '../../database/worryRepository.js';
import { getCreationDate } from '../../domain/entries.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { createTimestamp, getLocalDate } from '../../utils/dates.js';
import { formatDayName, formatLocalTime } from '../../utils/formatting.js';
import { DeleteButton } from '../entries/DeleteButton.js';
import { DeletionErrorNotice } from '../entries/DeletionErrorNotice.js';
import { FloatingLeaf } from '../illustrations/tools/FloatingLeaf.js';
import { Button, Card, Divider, Icon, IconButton, LabeledText, Typography } from '../ui/index.js';

const STATUS_ACTIONS = {
  open: {
    nextStatus: 'done',
    buttonProps: { label: 'Mark as done', icon: 'check', variant: 'tonal' },
  },
  done: {
    nextStatus: 'open',
    buttonProps: { label: 'Reopen', icon: 'rotate-ccw', variant: 'secondary' },
  },
};

export function WorryCard({ worry, today, onStatusChange }) {
  const navigation = useNavigation();
  const deletion = useEntryDeletion({ noun: 'worry', deleteEntry: deleteWorry });
  const { hasLargeText } = useViewport();
  const isLetGo = worry.status === 'let_go';
  return (
    <Card tone={isLetGo ? 'green' : undefined}>
      <View style={styles.header}>
        <Typography variant="secondary" style={styles.date}>
          {formatDayName(getCreationDate(worry), today)}
        </Typography>
        {worry.status === 'open' && (
          <IconButton
            variant="plain"
            icon="edit-3"
            iconSize={18}
            label="Edit plan"
            onPress={() => navigation.navigate('WorryTree', { worryId: worry.id })}
          />
        )}
        <DeleteButton variant="plain" deletion={deletion} entryId={worry.id} />
      </View>
      {isLetGo ? (
        <>
          <Typography variant="cardTitle">You set this one down.</Typography>
          <View style={styles.letGoRow}>
            <Typography color="textSecondary" style={styles.text}>
              {worry.text}
            </Typography>
            {!hasLargeText && <FloatingLeaf width={80} />}
          </View>
        </>
      ) : (
        <PlanDetails worry={worry} today={today} onStatusChange={onStatusChange} />
      )}
      <DeletionErrorNotice deletion={deletion} />
    </Card>
  );
}

function PlanDetails({ worry, today, onStatusChange }) {
  const { nextStatus, buttonProps } = STATUS_ACTIONS[worry.status];
  return (
    <>
      <Typography variant="cardTitle">{worry.text}</Typography>
      <Divider style={styles.divider} />
      <LabeledText label="Your step" labelColor="green">
        {worry.plan}
      </LabeledText>
      {worry.status === 'open' && worry.planAt !== null && <PlanTime worry={worry} today={today} />}
      <Button
        isSmall
        {...buttonProps}
        onPress={() => onStatusChange(nextStatus)}
        style={styles.statusButton}
      />
    </>
  );
}

function PlanTime({ worry, today }) {
  const { clock } = useServices();
  const { planAt, isReminderEnabled } = worry;
  const isReminderPending = useClockValue(({ epochMs }) => isReminderEnabled && epochMs < planAt);
  const timestamp = createTimestamp(planAt, clock.getUtcOffsetMinutes);
  const time = `${formatDayName(getLocalDate(timestamp), today)} at ${formatLocalTime(timestamp)}`;
  return (
    <View style={styles.planTime}>
      <Icon name={isReminderPending ? 'bell' : 'clock'} size={15} color="textSecondary" />
      <Typography variant="secondary" style={styles.text}>
        {isReminderPending ? `${time} · reminder on` : time}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -12 },
  date: { flex: 1, paddingVertical: 8 },
  text: { flex: 1 },
  letGoRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  divider: { marginVertical: 6 },
  planTime: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  statusButton: { marginTop: 8 },
});
