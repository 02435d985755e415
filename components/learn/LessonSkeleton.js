import { StyleSheet, View } from 'react-native';
import { RADII, Skeleton } from '../ui/index.js';
import { ArtworkScreen } from './ArtworkScreen.js';

/** The shapes of a lesson's artwork, title and first paragraphs. */
export function LessonSkeleton() {
  return (
    <ArtworkScreen>
      <View aria-hidden style={styles.text}>
        <Skeleton height={12} radius={RADII.pill} style={styles.overline} />
        <Skeleton height={30} radius={RADII.pill} style={styles.title} />
        <Skeleton height={13} count={6} radius={RADII.pill} style={styles.paragraph} />
        <Skeleton height={13} count={6} radius={RADII.pill} style={styles.paragraph} />
      </View>
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: 12 },
  overline: { width: '55%' },
  title: { width: '80%' },
  paragraph: { marginTop: 18 },
});
