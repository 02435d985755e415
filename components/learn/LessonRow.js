import { useNavigation } from '@react-navigation/native';
import { isLocked } from '../../domain/access.js';
import { Icon, ListRow } from '../ui/index.js';
import { openLesson } from './lessonNavigation.js';

/** A row that opens the lesson or the paywall. Its accessible name includes the lesson's state. */
export function LessonRow({ lesson, library, subtitle, leading }) {
  const navigation = useNavigation();
  const isDone = library.completedIds.includes(lesson.id);
  const isLessonLocked = isLocked(lesson, library);

  return (
    <ListRow
      title={lesson.title}
      label={[lesson.title, isDone && 'done', isLessonLocked && 'locked']
        .filter(Boolean)
        .join(', ')}
      subtitle={subtitle}
      leading={leading}
      trailing={isLessonLocked ? <Icon name="lock" size={17} color="textSecondary" /> : null}
      onPress={() => openLesson(navigation, lesson, library)}
    />
  );
}
