import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { renamePet } from '../../database/petRepository.js';
import { MAXIMUM_PET_NAME_LENGTH, getPetNameError } from '../../domain/petName.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Button, Heading, Notice, Sheet, TextField } from '../ui/index.js';

export function RenamePetSheet() {
  const goBack = useGoBack();
  return <HomeStateGate>{({ pet }) => <RenameForm pet={pet} onClose={goBack} />}</HomeStateGate>;
}

function RenameForm({ pet, onClose }) {
  const [petName, setPetName] = useState(pet.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const renameMutation = useDatabaseMutation(renamePet);
  const error = getPetNameError(petName);

  function handleSubmit() {
    setHasSubmitted(true);
    if (!error) {
      renameMutation.mutate({ petName }, { onSuccess: () => onClose() });
    }
  }

  return (
    <Sheet
      onClose={onClose}
      action={
        <Button label="Save name" isLoading={renameMutation.isPending} onPress={handleSubmit} />
      }
    >
      <View style={styles.header}>
        <Heading style={styles.title}>What’s her name?</Heading>
        <Puppy breed={pet.breed} pose="curious" size={76} />
      </View>
      <TextField
        label="Name"
        value={petName}
        onChangeText={setPetName}
        characterLimit={MAXIMUM_PET_NAME_LENGTH}
        error={hasSubmitted ? error : null}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      {renameMutation.isError && (
        <Notice tone="red" message="Her name wasn’t saved. Please try again." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
