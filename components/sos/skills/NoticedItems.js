import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../../contexts/ViewportContext.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { Icon, RADII, Touchable, useStyles } from '../../ui/index.js';

/** One optional checkbox for each thing noticed. */
export function NoticedItems({ count }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <NoticedItem key={index} label={`Noticed ${index + 1} of ${count}`} />
      ))}
    </View>
  );
}

function NoticedItem({ label }) {
  const styles = useStyles(createStyles);
  const playHaptic = useHaptics();
  const size = useViewport().isNarrow ? 48 : 57;
  const [isChecked, setIsChecked] = useState(false);

  function toggleItem() {
    playHaptic('light');
    setIsChecked(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={toggleItem}
      style={[styles.item, isChecked && styles.checkedItem, { width: size, height: size }]}
    >
      {isChecked && <Icon name="check" size={26} color="ink" />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 8, marginVertical: 4 },
    item: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outlineStrong,
      backgroundColor: colors.surface,
    },
    checkedItem: { borderColor: colors.mint, backgroundColor: colors.mint },
  });
