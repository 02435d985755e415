import { GAD7_ITEM_COUNT } from '../../domain/gad7.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import {
  Button,
  IconButton,
  Notice,
  Screen,
  ScrollContent,
  StepHeader,
  StepIndicator,
} from '../ui/index.js';
import { Gad7Item } from './Gad7Item.js';
import { GAD7_UNANSWERED_HINT } from './gad7Labels.js';

/** One item a screen. onChange receives { answers } or { itemIndex }. Back on item 0 calls onExit. */
export function Gad7Questionnaire({
  answers,
  itemIndex,
  isSaving = false,
  hasSaveError = false,
  isClosable = false,
  onChange,
  onExit,
  onComplete,
}) {
  const playHaptic = useHaptics();
  const isAnswered = answers[itemIndex] !== null;
  const isLastItem = itemIndex === GAD7_ITEM_COUNT - 1;

  function handleSelect(selectedAnswer) {
    playHaptic('selection');
    onChange({
      answers: answers.map((answer, index) => (index === itemIndex ? selectedAnswer : answer)),
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StepHeader
          onBack={itemIndex === 0 ? onExit : () => onChange({ itemIndex: itemIndex - 1 })}
          trailing={
            isClosable && <IconButton icon="x" label="Finish later" onPress={() => onExit()} />
          }
        >
          <StepIndicator stepIndex={itemIndex} stepCount={GAD7_ITEM_COUNT} />
        </StepHeader>
      }
      action={
        <Button
          label="Next"
          isDisabled={!isAnswered}
          isLoading={isSaving}
          accessibilityHint={isAnswered ? undefined : GAD7_UNANSWERED_HINT}
          onPress={isLastItem ? onComplete : () => onChange({ itemIndex: itemIndex + 1 })}
        />
      }
    >
      {/* The key resets the scroll offset, so that a new item or an error is in view. */}
      <ScrollContent key={`${itemIndex}:${hasSaveError}`}>
        {hasSaveError && (
          <Notice
            tone="red"
            message="Couldn’t save your answers. They’re all still here."
            actionLabel="Try again"
            onAction={onComplete}
          />
        )}
        <Gad7Item
          itemIndex={itemIndex}
          selectedAnswer={answers[itemIndex]}
          onSelect={handleSelect}
        />
      </ScrollContent>
    </Screen>
  );
}
