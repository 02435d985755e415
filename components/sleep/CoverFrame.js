import { StyleSheet, View } from 'react-native';
import { SleepCover } from '../illustrations/sleep/SleepCover.js';
import { PALETTES, RADII } from '../ui/index.js';

/** A rounded box, sized by `style`, that the item's cover fills behind `children`. */
export function CoverFrame({ itemId, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <SleepCover itemId={itemId} width="100%" height="100%" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: PALETTES.dark.surface },
});
