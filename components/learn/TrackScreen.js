import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isLocked } from '../../domain/access.js';
import {
  PROGRAM_TRACKS,
  countProgress,
  getProgramPartNumber,
  getTrack,
  getTrackLessons,
} from '../../domain/lessons.js';
import { Button, Heading, ListGroup, QueryView, RADII, Skeleton, Typography } from '../ui/index.js';
import { ArtworkScreen } from './ArtworkScreen.js';
import { openLesson } from './lessonNavigation.js';
import { LessonRow } from './LessonRow.js';
import { NumberMarker } from './NumberMarker.js';
import { ProgressSummary } from './ProgressSummary.js';
import { useLibraryQuery } from './useLibraryQuery.js';

export function TrackScreen({ route }) {
  const track = getTrack(route.params.trackId);
  const partNumber = getProgramPartNumber(track.id);
  const libraryQuery = useLibraryQuery();

  return (
    <ArtworkScreen
      trackId={track.id}
      title={track.title}
      action={libraryQuery.data && <TrackAction track={track} library={libraryQuery.data} />}
    >
      <View style={styles.introduction}>
        {partNumber !== null && (
          <Typography variant="overline">{`DBT skills · part ${partNumber} of ${PROGRAM_TRACKS.length}`}</Typography>
        )}
        <Heading>{track.title}</Heading>
        <Typography color="textSecondary">{track.description}</Typography>
      </View>
      <QueryView query={libraryQuery} skeleton={<TrackLessonsSkeleton />}>
        {(library) => <TrackLessons track={track} library={library} />}
      </QueryView>
    </ArtworkScreen>
  );
}

function TrackLessonsSkeleton() {
  return (
    <>
      <Skeleton height={20} radius={RADII.pill} />
      <View aria-hidden>
        <Skeleton height={178} count={2} />
      </View>
    </>
  );
}

function TrackLessons({ track, library }) {
  const lessons = getTrackLessons(library.lessons, track.id);
  const unlockedLessons = lessons.filter((lesson) => !isLocked(lesson, library));
  const lockedLessons = lessons.filter((lesson) => isLocked(lesson, library));

  const renderRow = (lesson) => (
    <LessonRow
      key={lesson.id}
      lesson={lesson}
      library={library}
      subtitle={lesson.summary}
      leading={
        <NumberMarker number={lesson.order} isDone={library.completedIds.includes(lesson.id)} />
      }
    />
  );

  return (
    <>
      <ProgressSummary
        label={track.title}
        progress={countProgress(lessons, library.completedIds)}
      />
      <ListGroup>{unlockedLessons.map(renderRow)}</ListGroup>
      {lockedLessons.length > 0 && (
        <ListGroup title="With Premium">{lockedLessons.map(renderRow)}</ListGroup>
      )}
    </>
  );
}

function TrackAction({ track, library }) {
  const navigation = useNavigation();
  const lessons = getTrackLessons(library.lessons, track.id);
  const unreadLesson = lessons.find((lesson) => !library.completedIds.includes(lesson.id));
  const handlePress = () => openLesson(navigation, unreadLesson ?? lessons[0], library);

  if (!unreadLesson) {
    return (
      <Button variant="secondary" icon="rotate-ccw" label="Read again" onPress={handlePress} />
    );
  }
  if (isLocked(unreadLesson, library)) {
    return (
      <Button variant="secondary" icon="lock" label="Unlock all lessons" onPress={handlePress} />
    );
  }
  return <Button label={`Start lesson ${unreadLesson.order}`} onPress={handlePress} />;
}

const styles = StyleSheet.create({ introduction: { gap: 6 } });
