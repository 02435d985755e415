import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { getProgramPartNumber } from '../../domain/lessons.js';
import { TrackArtwork } from '../illustrations/tracks/TrackArtwork.js';
import {
  Card,
  MAXIMUM_FONT_SCALES,
  ProgressBar,
  RADII,
  Typography,
  useStyles,
} from '../ui/index.js';
import { formatProgress } from './lessonLabels.js';

/** Half a row of a wrapping grid. With large text it fills the row, with the artwork at the left. */
export function TrackCard({ track, progress }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { isNarrow, hasLargeText } = useViewport();
  const partNumber = getProgramPartNumber(track.id);

  return (
    <Card
      label={`${track.title}, ${formatProgress(progress)}`}
      onPress={() => navigation.navigate('Track', { trackId: track.id })}
      style={[styles.card, hasLargeText && styles.wideCard]}
    >
      <TrackArtwork
        trackId={track.id}
        style={hasLargeText ? styles.sideArtwork : styles.topArtwork}
      />
      {partNumber !== null && (
        <View style={styles.partBadge}>
          <Typography variant="captionStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
            {`Part ${partNumber}`}
          </Typography>
        </View>
      )}
      <View style={[styles.text, isNarrow && styles.narrowText, hasLargeText && styles.sideText]}>
        <Typography
          variant="cardTitle"
          // At half width, a scaled title would break inside its longest word.
          maxFontSizeMultiplier={hasLargeText ? MAXIMUM_FONT_SCALES.heading : 1}
          style={[styles.title, isNarrow && styles.narrowTitle]}
        >
          {track.title}
        </Typography>
        <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {formatProgress(progress)}
        </Typography>
        <View aria-hidden style={styles.progress}>
          <ProgressBar value={progress.completedCount} maximum={progress.lessonCount} height={5} />
        </View>
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexBasis: '40%', flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
    wideCard: { flexBasis: '100%', flexDirection: 'row' },
    topArtwork: { width: '100%', aspectRatio: 1.55 },
    sideArtwork: { width: 84 },
    partBadge: {
      position: 'absolute',
      top: 9,
      left: 9,
      paddingHorizontal: 9,
      paddingVertical: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    text: { flexGrow: 1, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 16 },
    narrowText: { paddingHorizontal: 11 },
    sideText: { flex: 1 },
    title: { flexGrow: 1 },
    narrowTitle: { fontSize: 16, lineHeight: 21 },
    progress: { paddingTop: 9 },
  });
