import { getInitialWorryStatus } from '../../domain/worry.js';
import { WizardScreen } from '../entries/WizardScreen.js';
import { DecisionStep } from './DecisionStep.js';
import { LetGoStep } from './LetGoStep.js';
import { PlanStep } from './PlanStep.js';
import { useWorryForm } from './useWorryForm.js';
import { WorryTextStep } from './WorryTextStep.js';

const TEXT_STEP = { title: 'What’s worrying you?', fieldNames: ['text'], Component: WorryTextStep };
const DECISION_STEP = {
  title: 'Can I act on it?',
  fieldNames: ['isActionable'],
  Component: DecisionStep,
};
const PLAN_STEP = { title: 'What’s one small step?', Component: PlanStep };
const LET_GO_STEP = { title: 'Set it on a leaf', submitLabel: 'Let it go', Component: LetGoStep };

export function WorryTreeScreen({ navigation, route }) {
  const form = useWorryForm(route.params?.worryId);
  const steps = [TEXT_STEP, DECISION_STEP, form.values.isActionable ? PLAN_STEP : LET_GO_STEP];
  const { Component, ...stepProps } = steps[form.values.stepIndex];

  return (
    <WizardScreen
      form={form}
      overline="Worry tree"
      stepCount={steps.length}
      onSaved={() => navigation.popTo('WorryList', { status: getInitialWorryStatus(form.values) })}
      {...stepProps}
    >
      <Component form={form} />
    </WizardScreen>
  );
}
