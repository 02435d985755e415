import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { setRoomSlot } from '../../database/roomRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useHomeQuery } from '../../hooks/useHomeQuery.js';
import {
  Button,
  Notice,
  QueryView,
  SCROLL_CONTENT_STYLE,
  SPACING,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
} from '../ui/index.js';
import { ChipSelector } from './ChipSelector.js';
import { RoomPreview } from './RoomPreview.js';
import { SlotOptions } from './SlotOptions.js';
import { SLOTS } from './slots.js';

const SLOT_OPTIONS = Object.entries(SLOTS).map(([value, { label }]) => ({ value, label }));

export function RoomEditorScreen({ navigation }) {
  const homeQuery = useHomeQuery();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Your room" onBack={navigation.goBack} />}
      action={<Button label="Done" onPress={() => navigation.popToTop()} />}
    >
      <QueryView
        query={homeQuery}
        skeleton={<Skeleton count={2} height={200} style={SCROLL_CONTENT_STYLE} />}
      >
        {({ room, pet }) => <RoomEditor room={room} breed={pet.breed} />}
      </QueryView>
    </Screen>
  );
}

function RoomEditor({ room, breed }) {
  const { width, height, isCompact } = useViewport();
  const playHaptic = useHaptics();
  const slotMutation = useDatabaseMutation(setRoomSlot);
  const [slot, setSlot] = useState(SLOT_OPTIONS[0].value);
  // The room stays in view above the list, so the screen's height limits its size.
  const roomWidth = Math.min(width - 2 * SPACING.screen, height * (isCompact ? 0.27 : 0.35));

  function handleSelect(decorId) {
    playHaptic('selection');
    slotMutation.mutate({ slot, decorId });
  }

  return (
    <>
      <View style={styles.preview}>
        <RoomPreview
          width={roomWidth}
          decorIdsBySlot={room.decorIdsBySlot}
          highlightedSlot={slot}
          breed={breed}
          pose="curious"
        />
      </View>
      <ChipSelector
        label="Spot in the room"
        options={SLOT_OPTIONS}
        value={slot}
        onChange={setSlot}
      />
      <ScrollContent key={slot}>
        {slotMutation.isError && (
          <Notice tone="red" message="That change wasn’t saved. Please try again." />
        )}
        <SlotOptions slot={slot} room={room} onSelect={handleSelect} />
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({ preview: { marginBottom: 12 } });
