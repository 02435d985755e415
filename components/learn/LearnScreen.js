import { useManifestRefresh } from '../../hooks/useManifestRefresh.js';
import { IconButton, QueryView, Screen, ScreenHeader } from '../ui/index.js';
import { ContinueCard } from './ContinueCard.js';
import { LearnSkeleton } from './LearnSkeleton.js';
import { TrackSection } from './TrackSection.js';
import { useLibraryQuery } from './useLibraryQuery.js';

export function LearnScreen({ navigation }) {
  const libraryQuery = useLibraryQuery();
  useManifestRefresh();

  return (
    <Screen
      hasBottomBar={false}
      header={
        <ScreenHeader
          title="Learn"
          subtitle="Three minutes at a time."
          trailing={
            <IconButton
              icon="search"
              label="Search lessons"
              onPress={() => navigation.navigate('LessonSearch')}
            />
          }
        />
      }
    >
      <QueryView query={libraryQuery} skeleton={<LearnSkeleton />}>
        {(library) => (
          <>
            <ContinueCard library={library} />
            <TrackSection sectionId="anxiety" title="Understand anxiety" library={library} />
            <TrackSection
              sectionId="dbt"
              title="The DBT skills program"
              description="Skills from dialectical behavior therapy, in four parts that build on each other."
              hasOverallProgress
              library={library}
            />
            <TrackSection sectionId="self" title="Be on your own side" library={library} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
