import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { getReadingMinutes, getSuggestedLesson } from '../../domain/lessons.js';
import {
  GRADIENTS,
  Icon,
  MAXIMUM_FONT_SCALES,
  PALETTES,
  RADII,
  Touchable,
  Typography,
} from '../ui/index.js';
import { formatLessonPosition } from './lessonLabels.js';
import { openLesson } from './lessonNavigation.js';

function getPrompt(lesson, completedIds) {
  if (completedIds.length === 0) {
    return 'Start here';
  }
  if (completedIds.includes(lesson.id)) {
    return 'Read again';
  }
  return lesson.order === 1 ? 'Up next' : 'Continue';
}

export function ContinueCard({ library }) {
  const navigation = useNavigation();
  const lesson = getSuggestedLesson(library);
  const prompt = getPrompt(lesson, library.completedIds);

  return (
    <ColorSchemeProvider scheme="night">
      <Touchable
        label={`${prompt}: ${lesson.title}`}
        accessibilityHint={formatLessonPosition(lesson)}
        onPress={() => openLesson(navigation, lesson, library)}
      >
        <LinearGradient
          {...GRADIENTS.navy}
          start={{ x: 1, y: 1 }}
          end={{ x: 0, y: 0 }}
          style={styles.card}
        >
          <View style={styles.text}>
            <Typography
              variant="overline"
              color="gold"
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
            >
              {`${prompt} · ${getReadingMinutes(lesson)} min`}
            </Typography>
            <Typography variant="section">{lesson.title}</Typography>
            <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
              {formatLessonPosition(lesson)}
            </Typography>
          </View>
          <View style={styles.arrow}>
            <Icon name="arrow-right" size={22} color="onPrimary" />
          </View>
        </LinearGradient>
      </Touchable>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 20,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 6 },
  arrow: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.night.primary,
  },
});
