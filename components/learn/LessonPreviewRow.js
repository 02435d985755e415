import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { TrackArtwork } from '../illustrations/tracks/TrackArtwork.js';
import { RADII } from '../ui/index.js';
import { formatLessonPosition } from './lessonLabels.js';
import { LessonRow } from './LessonRow.js';

/** A lesson outside its track's list, identified by the track's artwork and title. */
export function LessonPreviewRow({ lesson, library }) {
  const { hasLargeText } = useViewport();
  const position = formatLessonPosition(lesson);
  return (
    <LessonRow
      lesson={lesson}
      library={library}
      subtitle={library.completedIds.includes(lesson.id) ? `${position} · done` : position}
      leading={!hasLargeText && <TrackArtwork trackId={lesson.trackId} style={styles.thumbnail} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 48, borderRadius: RADII.tile, overflow: 'hidden' },
});
