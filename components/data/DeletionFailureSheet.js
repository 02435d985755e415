import { useGoBack } from '../../hooks/useGoBack.js';
import { Button, Heading, ListGroup, ListRow, Notice, Sheet, Typography } from '../ui/index.js';
import { useDataDeletion } from './useDataDeletion.js';

const STORE_ROWS = {
  database: { icon: 'book-open', title: 'Your entries and your puppy' },
  settings: { icon: 'sliders', title: 'Your settings' },
  media: { icon: 'headphones', title: 'Downloaded audio' },
  documents: { icon: 'file-text', title: 'Copies of exports and summaries' },
  notifications: { icon: 'bell', title: 'Scheduled reminders' },
  credentials: { icon: 'key', title: 'Your sign-in' },
};

export function DeletionFailureSheet({ route }) {
  const { storeNames } = route.params;
  const deletionMutation = useDataDeletion();
  const goBack = useGoBack();

  return (
    <Sheet
      onClose={goBack}
      action={
        <Button
          label="Try again"
          isLoading={deletionMutation.isPending}
          onPress={() => deletionMutation.mutate(undefined, { onSuccess: goBack })}
        />
      }
    >
      <Heading>
        {storeNames.includes('database') ? 'Nothing was deleted' : 'Not everything was deleted'}
      </Heading>
      <Typography role="alert" color="textSecondary">
        This couldn’t be removed, and is still on this phone:
      </Typography>
      <ListGroup>
        {storeNames.map((storeName) => (
          <ListRow key={storeName} tone="red" {...STORE_ROWS[storeName]} />
        ))}
      </ListGroup>
      {deletionMutation.isError && (
        <Notice tone="red" message="That didn’t work either. Give it a moment, then try again." />
      )}
    </Sheet>
  );
}
