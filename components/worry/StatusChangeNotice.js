import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Notice } from '../ui/index.js';

const RESULTS_BY_STATUS = {
  done: { message: 'You took that step. It’s under Done now.', previousStatus: 'open' },
  open: { message: 'That one is back under Open.', previousStatus: 'done' },
};

/** Reports the result of statusMutation, a useDatabaseMutation over setWorryStatus. */
export function StatusChangeNotice({ statusMutation }) {
  if (statusMutation.isError) {
    return (
      <Notice
        tone="red"
        message="Couldn’t save that just now."
        actionLabel="Try again"
        onAction={() => statusMutation.mutate(statusMutation.variables)}
      />
    );
  }
  // The card leaves the list while the mutation is still pending, so the notice does not wait.
  return !statusMutation.isIdle && <UndoNotice statusMutation={statusMutation} />;
}

function UndoNotice({ statusMutation }) {
  const { id, status } = statusMutation.variables;
  const { message, previousStatus } = RESULTS_BY_STATUS[status];
  useAnnouncement(message);
  const undoChange = () => statusMutation.mutate({ id, status: previousStatus });

  return (
    <Notice tone="green" icon="check" message={message} actionLabel="Undo" onAction={undoChange} />
  );
}
