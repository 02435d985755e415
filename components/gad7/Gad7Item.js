import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { FadeIn, Heading, OptionCard, SPACING, Typography } from '../ui/index.js';
import { GAD7_ANSWER_LABELS, GAD7_ITEM_LABELS, GAD7_QUESTION } from './gad7Labels.js';

export function Gad7Item({ itemIndex, selectedAnswer, onSelect }) {
  const { isCompact, hasLargeText } = useViewport();
  const itemLabel = GAD7_ITEM_LABELS[itemIndex];
  const reservedLineCount = hasLargeText ? 4 : 3;

  // A screen reader's focus stays on "Next" when the item changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(itemLabel);
  }, [itemLabel]);

  return (
    <View style={isCompact ? styles.compactItem : styles.item}>
      <Typography variant={isCompact ? 'secondary' : 'body'} color="textSecondary">
        {GAD7_QUESTION}
      </Typography>
      <FadeIn style={styles.labelRow}>
        <Heading style={styles.label}>{itemLabel}</Heading>
        {/* Blank lines as tall as the longest item keep the answers in one position. */}
        <Typography aria-hidden variant="title">
          {Array(reservedLineCount).fill('\u200B').join('\n')}
        </Typography>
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
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 12, marginTop: 22 },
  compactItem: { gap: 6 },
  labelRow: { flexDirection: 'row' },
  label: { flex: 1 },
  answers: { gap: SPACING.gap },
  compactAnswers: { gap: 6 },
});
