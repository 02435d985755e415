import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../../contexts/ViewportContext.js';
import {
  Card,
  MAXIMUM_FONT_SCALES,
  RADII,
  SIZES,
  StepIndicator,
  Touchable,
  Typography,
  useStyles,
} from '../../ui/index.js';
import { InstructionCardContent } from './InstructionCardContent.js';
import { PacedCardContent } from './PacedCardContent.js';

/** One card of TIPP or STOP, under the letters of the acronym. */
export function CardStep({ steps, stepIndex, isMuted, onStepSelect }) {
  const styles = useStyles(createStyles);
  const { isCompact } = useViewport();
  const step = steps[stepIndex];
  const Content = step.isPaced ? PacedCardContent : InstructionCardContent;

  return (
    <>
      {isCompact ? (
        <StepIndicator
          stepIndex={stepIndex}
          stepCount={steps.length}
          color="highlight"
          isCountVisible={false}
          style={styles.indicator}
        />
      ) : (
        <AcronymTabs steps={steps} stepIndex={stepIndex} onStepSelect={onStepSelect} />
      )}
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <Content step={step} isMuted={isMuted} />
      </Card>
    </>
  );
}

function AcronymTabs({ steps, stepIndex, onStepSelect }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.letters}>
      {steps.map(({ id, title }, index) => (
        <Touchable
          key={id}
          role="tab"
          label={title}
          aria-selected={index === stepIndex}
          onPress={() => onStepSelect(index)}
          style={[styles.letter, index === stepIndex && styles.selectedLetter]}
        >
          <Typography
            variant="section"
            color={index === stepIndex ? 'ink' : 'textPrimary'}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
          >
            {title[0]}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'center', gap: 10, padding: 20 },
    compactCard: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
    indicator: { width: 150, alignSelf: 'center' },
    letters: { flexDirection: 'row', justifyContent: 'center', gap: 10, marginTop: 6 },
    letter: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selectedLetter: { borderColor: colors.highlight, backgroundColor: colors.highlight },
  });
