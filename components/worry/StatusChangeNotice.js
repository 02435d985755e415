import { Notice } from '../ui/index.js';

const SUCCESS_BY_STATUS = {
  done: { message: 'You took that step. It’s under Done now.', previousStatus: 'open' },
  open: { message: 'That one is back under Open.', previousStatus: 'done' },
};

/** Reports the result of statusMutation, a useDatabaseMutation over setWorryStatus. */
export function StatusChangeNotice({ statusMutation }) {
  const { variables, isError, isSuccess, mutate: changeStatus, reset } = statusMutation;
  if (isError) {
    return (
      <Notice
        tone="red"
        message="Couldn’t save that just now."
        actionLabel="Try again"
        onAction={() => changeStatus(variables)}
      />
    );
  }
  if (!isSuccess) {
    return null;
  }
  const { message, previousStatus } = SUCCESS_BY_STATUS[variables.status];
  return (
    <Notice
      tone="green"
      icon="check"
      message={message}
      actionLabel="Undo"
      onAction={() =>
        changeStatus({ id: variables.id, status: previousStatus }, { onSuccess: reset })
      }
    />
  );
}
