import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackActions, usePlaybackState } from '../../contexts/PlaybackContext.js';
import { getNextLesson } from '../../domain/lessons.js';
import { Card, Heading, Icon, ListGroup, Notice, SPACING, Typography } from '../ui/index.js';
import { ArtworkScreen } from './ArtworkScreen.js';
import { ExerciseCard } from './ExerciseCard.js';
import { LessonAction } from './LessonAction.js';
import { LessonBlock } from './LessonBlock.js';
import { formatLessonOverline } from './lessonLabels.js';
import { LessonPreviewRow } from './LessonPreviewRow.js';
import { NarrationButton } from './NarrationButton.js';
import { NarrationStatus } from './NarrationStatus.js';
import { useLessonCompletion } from './useLessonCompletion.js';

/** Stops the narration of any other lesson, for which this screen has no controls. */
function useExclusiveNarration(lessonId) {
  const { item } = usePlaybackState();
  const { stopPlayback } = usePlaybackActions();
  const isOtherLessonLoaded = item?.route.name === 'Lesson' && item.id !== lessonId;
  useFocusEffect(
    useCallback(() => {
      if (isOtherLessonLoaded) {
        stopPlayback();
      }
    }, [isOtherLessonLoaded, stopPlayback]),
  );
}

export function LessonReader({ lesson, library }) {
  const completion = useLessonCompletion(lesson.id);
  const nextLesson = getNextLesson(library.lessons, lesson);
  const hasNarration = Boolean(lesson.audioUrl);
  // Fixed at mount, so that saving a first completion does not move the text.
  const [isRereading] = useState(library.completedIds.includes(lesson.id));
  useExclusiveNarration(lesson.id);

  return (
    <ArtworkScreen
      trackId={lesson.trackId}
      title={lesson.title}
      trailing={hasNarration && <NarrationButton lesson={lesson} />}
      footer={
        <>
          {hasNarration && <NarrationStatus lesson={lesson} style={styles.footerItem} />}
          {completion.hasSaveError && (
            <Notice
              tone="red"
              message="Couldn’t save that. Please try again."
              style={styles.footerItem}
            />
          )}
        </>
      }
      action={
        <LessonAction
          completion={completion}
          isRereading={isRereading}
          nextLesson={nextLesson}
          library={library}
        />
      }
    >
      <View style={styles.titleBlock}>
        <Typography variant="overline">{formatLessonOverline(lesson)}</Typography>
        <Heading>{lesson.title}</Heading>
        {isRereading && (
          <View style={styles.rereadNote}>
            <Icon name="check-circle" size={16} color="green" />
            <Typography variant="secondary" color="green" style={styles.rereadText}>
              Done. Reading it again counts, too.
            </Typography>
          </View>
        )}
      </View>
      {lesson.body.map((block, index) => (
        <LessonBlock key={index} block={block} />
      ))}
      <Card tone="gold">
        <Heading variant="overline" color="gold">
          Key idea
        </Heading>
        <Typography variant="section">{lesson.keyIdea}</Typography>
      </Card>
      <ExerciseCard exercise={lesson.exercise} />
      {nextLesson && (
        <ListGroup title="Up next">
          <LessonPreviewRow lesson={nextLesson} library={library} />
        </ListGroup>
      )}
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  titleBlock: { gap: 6 },
  rereadNote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rereadText: { flex: 1 },
  footerItem: { marginHorizontal: SPACING.gap, marginTop: 8 },
});
