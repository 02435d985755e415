import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Heading, SPACING, useStyles } from '../ui/index.js';
import { EnergyMeter } from './EnergyMeter.js';
import { InteractivePuppy } from './InteractivePuppy.js';
import { ReturnNote } from './ReturnNote.js';
import { getPuppyFrame } from './roomFrames.js';
import { RoomScene } from './RoomScene.js';
import { usePetBehavior } from './usePetBehavior.js';
import { useRoomLayout } from './useRoomLayout.js';

const STATUS_PHRASES = {
  idle: 'is glad you’re here',
  ready: 'is ready to explore',
  away: 'is out exploring',
  returned: 'has a story for you',
  gentle: 'is staying close',
  sleeping: 'is fast asleep',
};

/** Renders the room and the puppy, above the status heading and the energy meter. */
export function PetRoom({ homeState, onCelebrate }) {
  const styles = useStyles(createStyles);
  const { width } = useViewport();
  const { roomWidth, panelStyle } = useRoomLayout();
  const isScreenVisible = useIsScreenVisible();
  const { status, reaction, handlePuppyPress } = usePetBehavior(homeState, {
    isScreenVisible,
    onCelebrate,
  });
  const { pet, room, adventure } = homeState;
  const puppyFrame = getPuppyFrame(roomWidth);

  return (
    <View>
      <RoomScene width={roomWidth} wallWidth={width} decorIdsBySlot={room.decorIdsBySlot} />
      <View style={[puppyFrame, { marginLeft: (width - roomWidth) / 2 }]}>
        {status === 'away' ? (
          <ReturnNote adventure={adventure} size={puppyFrame.width} />
        ) : (
          <InteractivePuppy
            pet={pet}
            status={status}
            reaction={reaction}
            size={puppyFrame.width}
            isAnimated={isScreenVisible}
            onPress={handlePuppyPress}
          />
        )}
      </View>
      <View style={[styles.panel, panelStyle]}>
        <EnergyMeter energy={pet.energy}>
          <Heading variant="section">{`${pet.name} ${STATUS_PHRASES[status]}`}</Heading>
        </EnergyMeter>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      paddingTop: SPACING.card,
      paddingHorizontal: SPACING.screen,
      backgroundColor: colors.background,
    },
  });
