import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import {
  FadeIn,
  Heading,
  MAXIMUM_FONT_SCALES,
  OptionCard,
  SIZES,
  SPACING,
  TEXT_STYLES,
  Typography,
} from '../ui/index.js';
import {
  GAD7_ANSWER_LABELS,
  GAD7_ITEM_LABELS,
  GAD7_QUESTION,
  GAD7_UNANSWERED_HINT,
} from './gad7Labels.js';

export function Gad7Item({ itemIndex, selectedAnswer, onSelect }) {
  const { isCompact, isNarrow, hasLargeText } = useViewport();
  const itemLabel = GAD7_ITEM_LABELS[itemIndex];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALES.heading);
  // Reserves the lines of the longest item, so that the answers stay in one position.
  const labelHeight = (hasLargeText ? 4 : 3) * TEXT_STYLES.title.lineHeight * fontScale;

  // A screen reader's focus stays on "Next" when the item changes.
  useAnnouncement(itemLabel);

  return (
    <View style={isCompact ? styles.compactItem : styles.item}>
      {/* A larger font scale would move the last answer off the screen, which biases the score. */}
      <Typography
        variant={isCompact ? 'secondary' : 'body'}
        color="textSecondary"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.heading}
      >
        {GAD7_QUESTION}
      </Typography>
      <FadeIn style={{ minHeight: labelHeight }}>
        <Heading>{itemLabel}</Heading>
      </FadeIn>
      <View
        role="radiogroup"
        aria-label={itemLabel}
        style={isCompact ? styles.compactAnswers : styles.answers}
      >
        {GAD7_ANSWER_LABELS.map((answerLabel, answer) => (
          <OptionCard
            key={answerLabel}
            label={answerLabel}
            isSelected={answer === selectedAnswer}
            onPress={() => onSelect(answer)}
            style={isCompact && isNarrow && styles.smallAnswer}
          />
        ))}
      </View>
      {selectedAnswer === null && (
        <Typography variant={isCompact ? 'caption' : 'secondary'} align="center">
          {GAD7_UNANSWERED_HINT}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 12, marginTop: 22 },
  compactItem: { gap: 6 },
  answers: { gap: SPACING.gap },
  compactAnswers: { gap: 6 },
  smallAnswer: { minHeight: SIZES.touchTarget },
});
