import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { setRoomSlot } from '../../database/roomRepository.js';
import { purchaseDecor } from '../../database/shopRepository.js';
import { getDecorItem, getDecorStatus, getMissingCoinCount } from '../../domain/decor.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { formatCount } from '../../utils/formatting.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { Coin } from '../illustrations/Coin.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { ROOM_HEIGHT, ROOM_WIDTH } from '../illustrations/room/roomLayout.js';
import {
  Badge,
  Button,
  Heading,
  Notice,
  SPACING,
  Sheet,
  Typography,
  useArtworkHeight,
} from '../ui/index.js';
import { RoomPreview } from './RoomPreview.js';

const STATUS_LABELS = { forSale: 'Preview', owned: 'Owned', placed: 'In the room' };

export function DecorPreviewSheet({ navigation, route }) {
  const item = getDecorItem(route.params.decorId);
  return (
    <HomeStateGate>
      {(homeState) => (
        <DecorPreview item={item} homeState={homeState} onClose={navigation.goBack} />
      )}
    </HomeStateGate>
  );
}

function DecorPreview({ item, homeState: { pet, room, coinCount }, onClose }) {
  const { width } = useViewport();
  const playHaptic = useHaptics();
  const purchaseMutation = useDatabaseMutation(purchaseDecor);
  const slotMutation = useDatabaseMutation(setRoomSlot);
  const status = getDecorStatus(item, room);
  const isPlaced = status === 'placed';
  // reservedHeight keeps the refusal notice visible without scrolling.
  const roomHeight = useArtworkHeight({
    reservedHeight: 350,
    minimumHeight: 210,
    maximumHeight: ROOM_HEIGHT,
  });
  const roomWidth = Math.min(width - 2 * SPACING.screen, (roomHeight * ROOM_WIDTH) / ROOM_HEIGHT);
  const refusalMessage = `You need ${formatCount(getMissingCoinCount(item, coinCount), 'more coin')}. Gifts, quests and adventures all bring some.`;

  function handlePurchaseResult(result) {
    if (result === 'purchased') {
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(`${item.name} is in the room.`);
    } else if (result === 'insufficientCoins') {
      AccessibilityInfo.announceForAccessibility(refusalMessage);
    }
  }

  const actionsByStatus = {
    forSale: (
      <Button
        label={`Buy for ${item.price} coins`}
        isLoading={purchaseMutation.isPending}
        onPress={() =>
          purchaseMutation.mutate({ decorId: item.id }, { onSuccess: handlePurchaseResult })
        }
      />
    ),
    owned: (
      <Button
        label="Place in the room"
        isLoading={slotMutation.isPending}
        onPress={() => slotMutation.mutate({ slot: item.slot, decorId: item.id })}
      />
    ),
    placed: <Button variant="secondary" label="Done" onPress={() => onClose()} />,
  };

  return (
    <Sheet onClose={onClose} action={actionsByStatus[status]}>
      <RoomPreview
        width={roomWidth}
        decorIdsBySlot={{ ...room.decorIdsBySlot, [item.slot]: item.id }}
        highlightedSlot={isPlaced ? null : item.slot}
        breed={pet.breed}
        pose={isPlaced ? 'happy' : 'curious'}
      >
        {purchaseMutation.data === 'purchased' && <ParticleBurst radius={150} />}
      </RoomPreview>
      <View>
        <View style={styles.statusRow}>
          <Typography variant="overline" color={isPlaced ? 'green' : undefined}>
            {STATUS_LABELS[status]}
          </Typography>
          <Badge leading={<Coin size={18} />} label={`You have ${coinCount.toLocaleString()}`} />
        </View>
        <Heading>{item.name}</Heading>
      </View>
      {purchaseMutation.data === 'insufficientCoins' && <Notice message={refusalMessage} />}
      {(purchaseMutation.isError || slotMutation.isError) && (
        <Notice
          tone="red"
          message="That didn’t go through, and no coins were spent. Please try again."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
