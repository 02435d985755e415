import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import {
  FadeIn,
  Heading,
  IconButton,
  RADII,
  Skeleton,
  SPACING,
  StepHeader,
  StepIndicator,
  Typography,
} from '../ui/index.js';
import { FormScreen } from './FormScreen.js';
import { UnsavedEditsNotice } from './UnsavedEditsNotice.js';

/** Step form.values.stepIndex of a multi-step form. Advancing validates fieldNames. */
export function WizardScreen({
  form,
  overline,
  title,
  stepCount,
  fieldNames,
  submitLabel = 'Save',
  onSaved,
  children,
}) {
  const navigation = useNavigation();
  const { isCompact } = useViewport();
  const { stepIndex } = form.values;
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === stepCount - 1;

  const showPreviousStep = () => form.updateValues({ stepIndex: stepIndex - 1 });

  const submitForm = () => form.submitForm(onSaved);

  function handleAction() {
    if (isLastStep) {
      submitForm();
    } else if (form.validateFields(fieldNames)) {
      form.updateValues({ stepIndex: stepIndex + 1 });
    }
  }

  // A stored entry has every field, so it can be saved from any step.
  const exitButtonProps =
    form.isStoredEntry && form.isValid && !isLastStep
      ? { icon: 'check', label: 'Save changes', onPress: submitForm }
      : { icon: 'x', label: 'Finish later', onPress: () => navigation.goBack() };

  // The key resets the scroll position and the screen reader's focus on each step.
  return (
    <FormScreen
      key={stepIndex}
      form={form}
      header={
        <StepHeader
          onBack={isFirstStep ? navigation.goBack : showPreviousStep}
          trailing={<IconButton variant="plain" style={styles.exitButton} {...exitButtonProps} />}
        >
          <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
        </StepHeader>
      }
      skeleton={<StepSkeleton />}
      actionLabel={isLastStep ? submitLabel : 'Next'}
      isActionGuarded={isLastStep}
      onAction={handleAction}
      onRetry={submitForm}
    >
      <FadeIn style={styles.step}>
        <UnsavedEditsNotice form={form} />
        <View>
          {!isCompact && (
            <Typography variant="overline" style={styles.overline}>
              {overline}
            </Typography>
          )}
          <Heading>{title}</Heading>
        </View>
        {children}
      </FadeIn>
    </FormScreen>
  );
}

/** The shapes of a step's title, hint and text field. */
function StepSkeleton() {
  return (
    <>
      <View aria-hidden style={styles.skeletonText}>
        <Skeleton height={32} radius={RADII.pill} />
        <Skeleton height={16} radius={RADII.pill} />
      </View>
      <Skeleton height={122} radius={RADII.field} />
    </>
  );
}

const styles = StyleSheet.create({
  exitButton: { marginLeft: -8, marginRight: -12 },
  step: { flexGrow: 1, gap: SPACING.gap },
  overline: { marginTop: 10, marginBottom: 6 },
  skeletonText: { width: '75%', gap: 18, marginTop: 32, marginBottom: 6 },
});
