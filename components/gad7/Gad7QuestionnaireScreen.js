import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { saveGad7Result } from '../../database/gad7Repository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { QueryView, Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { Gad7Questionnaire } from './Gad7Questionnaire.js';
import { useGad7Draft } from './useGad7Draft.js';

const SKELETON = (
  <>
    <Skeleton height={186} />
    <Skeleton height={68} count={4} />
  </>
);

export function Gad7QuestionnaireScreen({ navigation, route }) {
  const { checkpoint } = route.params;
  // Navigating to this route again changes its params, and a draft's key is fixed while mounted.
  return <CheckpointForm key={checkpoint} checkpoint={checkpoint} navigation={navigation} />;
}

function CheckpointForm({ checkpoint, navigation }) {
  const { random } = useServices();
  const [resultId] = useState(() => random.createId());
  const { query, draft, updateDraft } = useGad7Draft(checkpoint);
  const saveMutation = useDatabaseMutation(saveGad7Result);
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;

  function handleChange(changes) {
    // The save deletes the draft. A later write would restore it and prefill the next questionnaire.
    if (!isSaving) {
      updateDraft(changes);
    }
  }

  function showResult() {
    // If this screen closed during the save, `replace` would remove the screen below it.
    if (navigation.isFocused()) {
      navigation.replace('Gad7Result', { resultId });
    }
  }

  function handleComplete() {
    saveMutation.mutate(
      { id: resultId, checkpoint, answers: draft.answers },
      { onSuccess: showResult },
    );
  }

  if (!draft) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <QueryView query={query} skeleton={SKELETON} />
      </Screen>
    );
  }
  return (
    <Gad7Questionnaire
      isClosable
      answers={draft.answers}
      itemIndex={draft.itemIndex}
      isSaving={isSaving}
      hasSaveError={saveMutation.isError}
      onChange={handleChange}
      onExit={navigation.goBack}
      onComplete={handleComplete}
    />
  );
}
