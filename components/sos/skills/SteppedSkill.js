import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import skills from '../../../content/sosSkills.json' with { type: 'json' };
import { useViewport } from '../../../contexts/ViewportContext.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { Button, FadeIn, IconButton, SPACING, ScrollContent } from '../../ui/index.js';
import { CardStep } from './CardStep.js';
import { GroundingStep } from './GroundingStep.js';
import { RoundEnd } from './RoundEnd.js';

function getNextLabel(tool, stepIndex) {
  const steps = skills[tool];
  const nextStep = steps[stepIndex + 1];
  if (!nextStep) {
    return stepIndex < steps.length ? 'Finish this round' : 'Another round';
  }
  return tool === 'grounding' ? 'Next sense' : `Next: ${nextStep.shortTitle ?? nextStep.title}`;
}

/** Grounding, TIPP or STOP. The index after the last step is the end of a round. */
export function SteppedSkill({ tool, isMuted, onBreathePress }) {
  const { isCompact } = useViewport();
  const playHaptic = useHaptics();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = skills[tool];
  const Step = tool === 'grounding' ? GroundingStep : CardStep;
  const controlHeight = isCompact ? 44 : 52;
  const spacingStyle = isCompact ? styles.compactSpacing : styles.regularSpacing;

  function selectStep(nextStepIndex) {
    playHaptic('selection');
    setStepIndex(nextStepIndex);
  }

  return (
    <>
      <FadeIn key={stepIndex} style={styles.fill}>
        <ScrollContent contentStyle={spacingStyle}>
          {stepIndex < steps.length ? (
            <Step steps={steps} stepIndex={stepIndex} isMuted={isMuted} onStepSelect={selectStep} />
          ) : (
            <RoundEnd isMuted={isMuted} onBreathePress={onBreathePress} />
          )}
        </ScrollContent>
      </FadeIn>
      <View style={[styles.controls, spacingStyle]}>
        {/* Always present, so that a repeated tap on the next button never lands on it. */}
        <IconButton
          icon="chevron-left"
          label="Previous step"
          size={controlHeight}
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <Button
          variant="secondary"
          isSmall={isCompact}
          label={getNextLabel(tool, stepIndex)}
          trailingIcon={stepIndex < steps.length ? 'arrow-right' : 'rotate-cw'}
          onPress={() => selectStep(stepIndex < steps.length ? stepIndex + 1 : 0)}
          style={[styles.nextButton, { minHeight: controlHeight }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  regularSpacing: { gap: 12, paddingBottom: 16 },
  compactSpacing: { gap: 8, paddingBottom: 8 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.screen },
  nextButton: { flex: 1, paddingHorizontal: 12 },
});
