import { isLocked } from '../../domain/access.js';

export function createPaywallParams(lessonId) {
  return { nextRoute: { name: 'Lesson', params: { lessonId } } };
}

/** Called from the reader, it changes the lesson in place, so Back still returns to the list. */
export function openLesson(navigation, lesson, { hasPremium }) {
  if (isLocked(lesson, { hasPremium })) {
    navigation.navigate('Paywall', createPaywallParams(lesson.id));
  } else {
    navigation.navigate('Lesson', { lessonId: lesson.id });
  }
}
