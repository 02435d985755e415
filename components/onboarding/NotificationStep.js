import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import {
  Button,
  GuardedButton,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StepHeader,
  Typography,
} from '../ui/index.js';
import { NotificationPreview } from './NotificationPreview.js';

export function NotificationStep({ breed, petName, isSaving, hasSaveError, onBack, onFinish }) {
  const { notifier } = useServices();
  // Notifications are optional, so onboarding finishes after a grant, a denial or a failure.
  const permissionMutation = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSettled: onFinish,
  });
  const isBusy = permissionMutation.isPending || isSaving;

  // Without the guard, a double tap on the previous step's button would open the permission dialog.
  return (
    <Screen
      header={
        <StepHeader
          onBack={onBack}
          trailing={<Button isSmall variant="secondary" label="Not now" onPress={onFinish} />}
        />
      }
      action={
        <GuardedButton
          label="Allow notifications"
          isLoading={isBusy}
          onPress={() => permissionMutation.mutate()}
        />
      }
    >
      {hasSaveError && (
        <Notice
          tone="red"
          message={`Couldn’t finish setting up. ${petName} and your answers are still here.`}
          actionLabel="Try again"
          onAction={onFinish}
        />
      )}
      <Heading>Would a gentle nudge now and then help?</Heading>
      <NotificationPreview breed={breed} petName={petName} />
      <ListGroup>
        <ListRow
          icon="sunrise"
          tone="gold"
          title="A morning insight"
          subtitle="One kind thought for the day."
        />
        <ListRow icon="map" title="Adventure news" subtitle="When she’s back with a story." />
        <ListRow
          icon="calendar"
          tone="purple"
          title="Day 7 and day 30"
          subtitle="When your next check opens."
        />
      </ListGroup>
      <Typography variant="secondary" align="center">
        Optional, and easy to change in Settings.
      </Typography>
    </Screen>
  );
}
