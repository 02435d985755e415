import { StyleSheet, View } from 'react-native';
import { countProgress, getSectionTracks, getTrackLessons } from '../../domain/lessons.js';
import { Heading, Typography } from '../ui/index.js';
import { ProgressSummary } from './ProgressSummary.js';
import { TrackCard } from './TrackCard.js';

export function TrackSection({ sectionId, title, description, hasOverallProgress, library }) {
  const { lessons, completedIds } = library;
  const tracks = getSectionTracks(sectionId);
  const getLessons = (track) => getTrackLessons(lessons, track.id);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Heading variant="section">{title}</Heading>
        {description && <Typography variant="secondary">{description}</Typography>}
        {hasOverallProgress && (
          <ProgressSummary
            label={title}
            progress={countProgress(tracks.flatMap(getLessons), completedIds)}
          />
        )}
      </View>
      <View style={styles.grid}>
        {tracks.map((track) => (
          <TrackCard
            key={track.id}
            track={track}
            progress={countProgress(getLessons(track), completedIds)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 8 },
  header: { gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
