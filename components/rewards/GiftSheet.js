import { StyleSheet, View } from 'react-native';
import { getDecorItem } from '../../domain/decor.js';
import { Button, Heading, Notice, Sheet, Typography } from '../ui/index.js';
import { GiftReveal } from './GiftReveal.js';
import { useGiftOpening } from './useGiftOpening.js';

function getGiftText({ gift, isRevealed }) {
  if (gift === null) {
    return {
      title: 'Come back tomorrow',
      message: 'You’ve opened today’s gift. The next one is being wrapped.',
    };
  }
  if (!isRevealed) {
    return { title: 'Something for you', message: 'Just for stopping by.' };
  }
  if (gift.decorId) {
    return { title: getDecorItem(gift.decorId).name, message: 'A rare find, and yours to keep.' };
  }
  return { title: `${gift.coins} coins for you`, message: 'Just for stopping by.' };
}

export function GiftSheet({ navigation }) {
  const { gift, progress, isRevealed, hasError, openGift } = useGiftOpening();
  const { title, message } = getGiftText({ gift, isRevealed });
  const action =
    isRevealed && gift.decorId ? (
      <Button
        label="See it in the room"
        onPress={() => navigation.replace('DecorPreview', { decorId: gift.decorId })}
      />
    ) : (
      <Button
        variant={isRevealed ? 'primary' : 'secondary'}
        label="Done"
        onPress={() => navigation.goBack()}
      />
    );

  return (
    <Sheet onClose={navigation.goBack} action={action}>
      <GiftReveal gift={gift} progress={progress} isRevealed={isRevealed} />
      <View aria-live="polite" style={styles.text}>
        <Typography variant="overline">Daily gift</Typography>
        <Heading>{title}</Heading>
        <Typography color="textSecondary">{message}</Typography>
      </View>
      {hasError && (
        <Notice
          tone="red"
          message="The gift didn’t open, but it’s still yours."
          actionLabel="Try again"
          onAction={openGift}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: 6, marginTop: 6 } });
