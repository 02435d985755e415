import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { isLocked } from '../../domain/access.js';
import { EmptyState, QueryView, Screen, ScreenHeader } from '../ui/index.js';
import { createPaywallParams } from './lessonNavigation.js';
import { LessonReader } from './LessonReader.js';
import { LessonSkeleton } from './LessonSkeleton.js';
import { useLibraryQuery } from './useLibraryQuery.js';

/** Replaces itself with the paywall when the lesson is locked, so no caller has to check. */
export function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const libraryQuery = useLibraryQuery();
  const library = libraryQuery.data;
  const lesson = library?.lessons.find(({ id }) => id === lessonId);
  const isLessonLocked = lesson !== undefined && isLocked(lesson, library);

  useFocusEffect(
    useCallback(() => {
      if (isLessonLocked) {
        navigation.replace('Paywall', createPaywallParams(lessonId));
      }
    }, [navigation, isLessonLocked, lessonId]),
  );

  if (lesson && !isLessonLocked) {
    return <LessonReader key={lessonId} lesson={lesson} library={library} />;
  }
  if (!library && !libraryQuery.isError) {
    return <LessonSkeleton />;
  }
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <QueryView query={libraryQuery}>
        {() =>
          !lesson && (
            <EmptyState
              title="This lesson isn’t here anymore"
              message="There are plenty of others to read."
              actionLabel="Go back"
              onAction={() => navigation.goBack()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
