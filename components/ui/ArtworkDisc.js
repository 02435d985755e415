import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { RADII } from './theme.js';
import { useColors } from './useTheme.js';

/** Centers `Drawing`, a square illustration with a `size` prop, on a tinted circle. */
export function ArtworkDisc({ Drawing, tone }) {
  const colors = useColors();
  const { isCompact } = useViewport();
  return (
    <View style={[styles.disc, { backgroundColor: colors[`${tone}Container`] }]}>
      <Drawing size={isCompact ? 92 : 136} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 22, marginBottom: 14, borderRadius: RADII.pill },
});
