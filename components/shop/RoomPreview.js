import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { getPuppyFrame, getSlotFrame } from '../pet/roomFrames.js';
import { RoomScene } from '../pet/RoomScene.js';
import { RADII, SPACING, useStyles } from '../ui/index.js';

/**
 * The room, `width` wide, on a wall that reaches the screen's margins. highlightedSlot has an
 * outline, and `children` overlays the room.
 */
export function RoomPreview({ width, decorIdsBySlot, highlightedSlot, breed, pose, children }) {
  const styles = useStyles(createStyles);
  const isScreenVisible = useIsScreenVisible();
  const wallWidth = useViewport().width - 2 * SPACING.screen;
  const offsetStyle = { marginLeft: (wallWidth - width) / 2 };
  const puppyFrame = getPuppyFrame(width);
  return (
    <View style={styles.preview}>
      <RoomScene width={width} wallWidth={wallWidth} decorIdsBySlot={decorIdsBySlot} />
      {highlightedSlot && (
        <View style={[getSlotFrame(highlightedSlot, width), offsetStyle, styles.highlight]} />
      )}
      <Puppy
        breed={breed}
        pose={pose}
        size={puppyFrame.width}
        isAnimated={isScreenVisible}
        style={[puppyFrame, offsetStyle]}
      />
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    preview: { alignSelf: 'center', borderRadius: RADII.card, overflow: 'hidden' },
    highlight: {
      borderRadius: RADII.tile,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.green,
    },
  });
