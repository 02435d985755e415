import { StyleSheet, View } from 'react-native';
import { PawIcon } from '../illustrations/PawIcon.js';
import { RADII, useColors } from '../ui/index.js';

export function WeekPlanProgress({ weekPlan: { tasks, doneCount }, style }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="First week"
      aria-valuemin={0}
      aria-valuemax={tasks.length}
      aria-valuenow={doneCount}
      style={[styles.row, style]}
    >
      {tasks.map(({ kind }, index) => {
        const isFilled = index < doneCount;
        return (
          <View
            key={kind}
            style={[
              styles.step,
              { backgroundColor: isFilled ? colors.highlight : colors.surfaceVariant },
            ]}
          >
            <PawIcon size={18} color={isFilled ? colors.ink : colors.surfaceSelected} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  step: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
