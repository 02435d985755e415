import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { ListGroup, ListRow, Notice, Typography, useColors } from '../ui/index.js';
import { useBackupExclusion } from './useBackupExclusion.js';
import { useDataDeletion } from './useDataDeletion.js';
import { useDataExport } from './useDataExport.js';

const DELETION_CONFIRMATION = {
  title: 'Delete everything?',
  message:
    'Your entries, chats, puppy and settings will be erased from this phone, and you’ll be signed out. This can’t be undone, so export first if you might want them back.\n\nIt doesn’t cancel a subscription or close an account.',
  confirmLabel: 'Delete everything',
  cancelLabel: 'Keep my data',
  isDestructive: true,
  // Depending on the scroll position, the confirm button appears exactly over the row.
  hasTapGuard: true,
};

function TaskRow({ isPending, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      aria-busy={isPending}
      isDisabled={isPending}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : null}
      {...rowProps}
    />
  );
}

export function DataSettings() {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const exclusionQuery = useBackupExclusion();
  const exportMutation = useDataExport();
  const deletionMutation = useDataDeletion();

  async function requestDeletion() {
    if (await requestConfirmation(DELETION_CONFIRMATION)) {
      deletionMutation.mutate();
    }
  }

  return (
    <ListGroup title="Your data">
      {exclusionQuery.isError ? (
        <Notice
          tone="red"
          message="We couldn’t keep your entries out of this phone’s backups."
          actionLabel="Try again"
          onAction={() => exclusionQuery.refetch()}
          style={styles.message}
        />
      ) : (
        <Typography variant="secondary" style={styles.message}>
          Your entries live only here. They stay out of phone backups and transfers, so an export is
          your backup. Keep that file somewhere private, because anyone who has it can read it.
        </Typography>
      )}
      <TaskRow
        icon="share"
        title="Export my data"
        subtitle="Everything you’ve saved, in one file"
        isPending={exportMutation.isPending}
        onPress={() => exportMutation.mutate()}
      />
      {exportMutation.isError && (
        <Notice
          tone="red"
          message="The export couldn’t be made. If your phone’s storage is full, free up some space."
          actionLabel="Try again"
          onAction={() => exportMutation.mutate()}
          style={styles.message}
        />
      )}
      <ListRow
        icon="download"
        tone="purple"
        title="Import my data"
        subtitle="From a file you exported"
        onPress={() => navigation.navigate('Import')}
      />
      <TaskRow
        icon="trash-2"
        tone="red"
        title="Delete my data"
        subtitle="Erase it all from this phone"
        isPending={deletionMutation.isPending}
        onPress={requestDeletion}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ message: { marginVertical: 13 } });
