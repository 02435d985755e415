import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { RADII } from './theme.js';
import { useStyles } from './useTheme.js';

export function SelectionMark({ isSelected }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, isSelected ? styles.selected : styles.unselected]}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    mark: {
      width: 28,
      height: 28,
      borderRadius: RADII.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { backgroundColor: colors.green },
    unselected: { borderWidth: 1, borderColor: colors.outlineStrong },
  });
