import CONTENT from '../../content/thoughtRecord.json' with { type: 'json' };
import { WizardScreen } from '../entries/WizardScreen.js';
import { EmotionStep } from './EmotionStep.js';
import { FinalRatingStep } from './FinalRatingStep.js';
import { TextStep } from './TextStep.js';
import { useThoughtRecordForm } from './useThoughtRecordForm.js';

const createTextStep = (fieldName) => ({
  fieldName,
  Component: TextStep,
  ...CONTENT.textSteps[fieldName],
});

function getSteps({ emotion }) {
  // The user's own word may not be a noun.
  const emotionNoun = CONTENT.emotions.includes(emotion) ? emotion.toLowerCase() : 'feeling';
  return [
    createTextStep('situation'),
    createTextStep('thought'),
    { fieldName: 'emotion', Component: EmotionStep, title: 'What did you feel?' },
    createTextStep('evidenceFor'),
    createTextStep('evidenceAgainst'),
    createTextStep('balancedThought'),
    {
      fieldName: 'intensityAfter',
      Component: FinalRatingStep,
      title: `How strong is the ${emotionNoun} now?`,
    },
  ];
}

export function ThoughtRecordScreen({ navigation, route }) {
  const recordId = route.params?.recordId;
  const form = useThoughtRecordForm(recordId);
  const steps = getSteps(form.values);
  const step = steps[form.values.stepIndex];

  return (
    <WizardScreen
      form={form}
      overline="Thought record"
      title={step.title}
      stepCount={steps.length}
      fieldNames={[step.fieldName]}
      onSaved={recordId ? navigation.goBack : () => navigation.popTo('ThoughtRecordList')}
    >
      <step.Component form={form} step={step} />
    </WizardScreen>
  );
}
