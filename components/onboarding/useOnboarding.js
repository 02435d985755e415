import { useServices } from '../../contexts/ServicesContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { ONBOARDING_DRAFT_KEY, completeOnboarding } from '../../database/onboardingRepository.js';
import { createEmptyGad7Answers } from '../../domain/gad7.js';
import { DEFAULT_SETTINGS } from '../../domain/settings.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useDraft } from '../../hooks/useDraft.js';

/** Every step edits one draft. Nothing else is stored until finishOnboarding. */
export function useOnboarding() {
  const { clock, random } = useServices();
  const { updateSettings } = useSettings();
  const saveMutation = useDatabaseMutation(completeOnboarding);
  const { query, draft, updateDraft } = useDraft(ONBOARDING_DRAFT_KEY, () => ({
    id: random.createId(),
    step: 'disclaimer',
    itemIndex: 0,
    answers: createEmptyGad7Answers(),
    answersTimestamp: null,
    breed: DEFAULT_SETTINGS.breed,
    petName: '',
  }));

  function finishQuestionnaire() {
    updateDraft({ step: 'result', answersTimestamp: clock.getTimestamp() });
  }

  function finishOnboarding() {
    // SOS reads the breed from the settings, because it must work without the database.
    updateSettings({ breed: draft.breed });
    saveMutation.mutate(draft);
  }

  return { query, draft, updateDraft, finishQuestionnaire, finishOnboarding, saveMutation };
}
