import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { Button, Heading, ListGroup, ListRow, Notice, Sheet } from '../ui/index.js';
import { useClearHistoryMutation, useConsentMutation } from './useCompanion.js';

export function CompanionOptionsSheet({ navigation }) {
  const requestConfirmation = useConfirmation();
  const clearMutation = useClearHistoryMutation();
  const consentMutation = useConsentMutation();
  const closeSheet = () => navigation.goBack();

  async function clearHistory() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear chat history?',
      message: 'Every message will be deleted from this phone. This can’t be undone.',
      confirmLabel: 'Delete messages',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) {
      clearMutation.mutate({}, { onSuccess: closeSheet });
    }
  }

  return (
    <Sheet
      onClose={closeSheet}
      action={<Button variant="secondary" label="Done" onPress={closeSheet} />}
    >
      <Heading>Chat options</Heading>
      {(clearMutation.isError || consentMutation.isError) && (
        <Notice tone="red" message="That didn’t work, and nothing changed. Please try again." />
      )}
      <ListGroup>
        <ListRow
          icon="shield"
          tone="green"
          title="Privacy policy"
          subtitle="What is sent, and where"
          onPress={() => navigation.replace('Privacy')}
        />
        <ListRow
          icon="slash"
          tone="gold"
          title="Withdraw consent"
          subtitle="Turn the chat off for now"
          onPress={() => consentMutation.mutate({ isGranted: false }, { onSuccess: closeSheet })}
        />
        <ListRow
          icon="trash-2"
          tone="red"
          title="Clear history"
          subtitle="Delete every message"
          onPress={clearHistory}
        />
      </ListGroup>
    </Sheet>
  );
}
