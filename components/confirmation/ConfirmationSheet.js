import { useEffect, useState } from 'react';
import { useConfirmationRequest } from '../../contexts/ConfirmationContext.js';
import { useTapGuard } from '../../hooks/useTapGuard.js';
import { Button, Heading, Sheet, Typography } from '../ui/index.js';

export function ConfirmationSheet({ navigation }) {
  // A later request can arrive during the closing animation; this sheet keeps its own.
  const [request] = useState(useConfirmationRequest());
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = request;
  const isGuarded = useTapGuard({ isGuardedOnMount: Boolean(request.hasTapGuard) });

  // Covers the backdrop, the swipe and Android back. It has no effect on a settled promise.
  useEffect(() => () => resolve(false), [resolve]);

  function submitAnswer(isConfirmed) {
    if (navigation.isFocused()) {
      navigation.goBack();
      resolve(isConfirmed);
    }
  }

  // Cancel takes the bottom bar, where a double tap on the previous screen's action would land.
  return (
    <Sheet
      onClose={() => submitAnswer(false)}
      action={
        <Button variant="secondary" label={cancelLabel} onPress={() => submitAnswer(false)} />
      }
    >
      <Heading>{title}</Heading>
      <Typography color="textSecondary">{message}</Typography>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        disabled={isGuarded}
        onPress={() => submitAnswer(true)}
      />
    </Sheet>
  );
}
