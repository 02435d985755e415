import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { getPuppyFrame, getSlotFrame } from '../pet/roomFrames.js';
import { RoomScene } from '../pet/RoomScene.js';
import { RADII, useStyles } from '../ui/index.js';

/** The room with an outline around highlightedSlot. `children` overlays it. */
export function RoomPreview({ width, decorIdsBySlot, highlightedSlot, breed, pose, children }) {
  const styles = useStyles(createStyles);
  const isScreenVisible = useIsScreenVisible();
  const puppyFrame = getPuppyFrame(width);
  return (
    <View style={styles.preview}>
      <RoomScene width={width} decorIdsBySlot={decorIdsBySlot} />
      {highlightedSlot && <View style={[getSlotFrame(highlightedSlot, width), styles.highlight]} />}
      <Puppy
        breed={breed}
        pose={pose}
        size={puppyFrame.width}
        isAnimated={isScreenVisible}
        style={puppyFrame}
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
