import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isLocked } from '../../domain/access.js';
import {
  Button,
  FadeIn,
  Icon,
  MAXIMUM_FONT_SCALES,
  RADII,
  SIZES,
  Typography,
  useStyles,
} from '../ui/index.js';
import { openLesson } from './lessonNavigation.js';

/** The reader's primary action. It never leads to the paywall: the “Up next” row does. */
export function LessonAction({ completion, isRereading, nextLesson, library }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  if (!completion.isSaved) {
    return (
      <Button
        icon="check"
        label={isRereading ? 'Mark as done again' : 'Mark as done'}
        isLoading={completion.isSaving}
        onPress={completion.saveCompletion}
      />
    );
  }
  if (completion.isConfirming) {
    return (
      <FadeIn style={styles.confirmation}>
        <Icon name="check-circle" color="green" />
        <Typography
          variant="button"
          color="green"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        >
          Lesson done
        </Typography>
      </FadeIn>
    );
  }
  if (nextLesson && !isLocked(nextLesson, library)) {
    return (
      <Button
        label="Next lesson"
        trailingIcon="arrow-right"
        onPress={() => openLesson(navigation, nextLesson, library)}
      />
    );
  }
  return (
    <Button label="Back to Learn" onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    confirmation: {
      minHeight: SIZES.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.greenContainer,
    },
  });
