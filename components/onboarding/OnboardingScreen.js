import { Gad7Questionnaire } from '../gad7/Gad7Questionnaire.js';
import { QueryView, Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { DisclaimerStep } from './DisclaimerStep.js';
import { LitterStep } from './LitterStep.js';
import { NotificationStep } from './NotificationStep.js';
import { ResultStep } from './ResultStep.js';
import { useOnboarding } from './useOnboarding.js';

export function OnboardingScreen() {
  const { query, draft, updateDraft, finishQuestionnaire, finishOnboarding, saveMutation } =
    useOnboarding();
  const showStep = (step) => updateDraft({ step });

  switch (draft?.step) {
    case 'disclaimer':
      return <DisclaimerStep onAccept={() => showStep('questionnaire')} />;
    case 'questionnaire':
      return (
        <Gad7Questionnaire
          answers={draft.answers}
          itemIndex={draft.itemIndex}
          onChange={updateDraft}
          onExit={() => showStep('disclaimer')}
          onComplete={finishQuestionnaire}
        />
      );
    case 'result':
      return (
        <ResultStep
          answers={draft.answers}
          onBack={() => showStep('questionnaire')}
          onContinue={() => showStep('litter')}
        />
      );
    case 'litter':
      return (
        <LitterStep
          breed={draft.breed}
          petName={draft.petName}
          onChange={updateDraft}
          onBack={() => showStep('result')}
          onContinue={() => showStep('notifications')}
        />
      );
    case 'notifications':
      return (
        <NotificationStep
          breed={draft.breed}
          petName={draft.petName}
          isSaving={saveMutation.isPending}
          hasSaveError={saveMutation.isError}
          onBack={() => showStep('litter')}
          onFinish={finishOnboarding}
        />
      );
    default:
      return (
        <Screen header={<ScreenHeader />}>
          <QueryView query={query} skeleton={<Skeleton height={260} count={2} />} />
        </Screen>
      );
  }
}
