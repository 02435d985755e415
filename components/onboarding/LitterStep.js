import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { MAXIMUM_PET_NAME_LENGTH, getPetNameError, parsePetName } from '../../domain/petName.js';
import { Button, Heading, Screen, StepHeader, TextField } from '../ui/index.js';
import { BreedPicker } from './BreedPicker.js';

export function LitterStep({ breed, petName, onChange, onBack, onContinue }) {
  const inputRef = useRef(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = getPetNameError(petName);
  const isErrorVisible = hasSubmitted || petName.trim() !== '';

  function handleSubmit() {
    setHasSubmitted(true);
    if (nameError) {
      inputRef.current.focus();
      AccessibilityInfo.announceForAccessibility(nameError);
      return;
    }
    Keyboard.dismiss();
    onChange({ petName: parsePetName(petName) });
    onContinue();
  }

  return (
    <Screen
      header={<StepHeader onBack={onBack} />}
      action={
        <Button
          label={`Bring ${nameError ? 'her' : parsePetName(petName)} home`}
          onPress={handleSubmit}
        />
      }
    >
      <Heading>{'Who’s coming home with\u00A0you?'}</Heading>
      <BreedPicker selectedBreed={breed} onSelect={(nextBreed) => onChange({ breed: nextBreed })} />
      <TextField
        ref={inputRef}
        label="Her name"
        placeholder="Maple, Mochi…"
        value={petName}
        error={isErrorVisible ? nameError : null}
        characterLimit={MAXIMUM_PET_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => onChange({ petName: text })}
      />
    </Screen>
  );
}
