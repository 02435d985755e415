import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import exercises from '../../content/breathingExercises.json' with { type: 'json' };
import { saveBreathingExercise } from '../../database/breathingRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { NightScreen } from '../ui/index.js';
import { ExerciseClosing } from './ExerciseClosing.js';
import { ExerciseIntroduction } from './ExerciseIntroduction.js';
import { ExerciseSession } from './ExerciseSession.js';

export function BreathingExerciseScreen({ navigation, route }) {
  const { exerciseId } = route.params;
  return (
    <NightScreen hasLightStatusBar={useIsFocused()}>
      <ExerciseStages
        key={exerciseId}
        exercise={{ id: exerciseId, ...exercises[exerciseId] }}
        navigation={navigation}
      />
    </NightScreen>
  );
}

function ExerciseStages({ exercise, navigation }) {
  const playHaptic = useHaptics();
  const saveMutation = useDatabaseMutation(saveBreathingExercise);
  const [stage, setStage] = useState({ name: 'introduction' });
  const sharedProps = { exercise, onClose: navigation.goBack };

  function completeExercise() {
    playHaptic('success');
    saveMutation.mutate();
    setStage({ name: 'closing' });
  }

  if (stage.name === 'session') {
    return (
      <ExerciseSession
        {...sharedProps}
        minuteCount={stage.minuteCount}
        onComplete={completeExercise}
      />
    );
  }
  if (stage.name === 'closing') {
    return (
      <ExerciseClosing
        {...sharedProps}
        saveMutation={saveMutation}
        onRepeat={() => setStage({ name: 'introduction' })}
      />
    );
  }
  return (
    <ExerciseIntroduction
      {...sharedProps}
      onStart={(minuteCount) => setStage({ name: 'session', minuteCount })}
      onPacedPress={() => navigation.setParams({ exerciseId: 'paced' })}
    />
  );
}
