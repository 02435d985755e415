import { StyleSheet, View } from 'react-native';
import { RADII, Skeleton } from '../ui/index.js';

/** The shapes of the continue card and the first track section. */
export function LearnSkeleton() {
  return (
    <>
      <Skeleton height={120} />
      <View aria-hidden style={styles.section}>
        <Skeleton height={24} radius={RADII.pill} style={styles.heading} />
        <View style={styles.grid}>
          <Skeleton height={190} count={2} style={styles.column} />
          <Skeleton height={190} count={2} style={styles.column} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 8 },
  heading: { width: '60%' },
  grid: { flexDirection: 'row', gap: 12 },
  column: { flex: 1, gap: 12 },
});
