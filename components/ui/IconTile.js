import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { RADII } from './theme.js';
import { useColors } from './useTheme.js';

export function IconTile({ icon, tone = 'green' }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
