import { StyleSheet, View } from 'react-native';
import { DecorArtwork } from '../illustrations/decor/DecorArtwork.js';
import { useColors } from '../ui/index.js';
import { SLOTS } from './slots.js';

export function DecorThumbnail({ item, size }) {
  const colors = useColors();
  return (
    <View
      style={[styles.thumbnail, { backgroundColor: colors[`${SLOTS[item.slot].tone}Container`] }]}
    >
      <DecorArtwork decorId={item.id} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', padding: 4, borderRadius: 18 },
});
