import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { getReflectionDraftKey, saveReflection } from '../../database/reflectionRepository.js';
import { MAXIMUM_REFLECTION_LENGTH, getReflectionError } from '../../domain/reflections.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useRewardMutation } from '../../hooks/useRewardMutation.js';
import {
  Button,
  Heading,
  Notice,
  QueryView,
  Sheet,
  Skeleton,
  TextField,
  Typography,
} from '../ui/index.js';
import { REFLECTION_PROMPTS } from './reflectionPrompts.js';

export function ReflectionSheet({ route }) {
  const { kind } = route.params;
  const goBack = useGoBack();
  const { random } = useServices();
  const { query, draft, updateDraft, hasWriteError } = useDraft(
    getReflectionDraftKey(kind),
    () => ({ text: '' }),
  );
  const [id] = useState(() => random.createId());
  const saveMutation = useRewardMutation(saveReflection);
  const hasText = Boolean(draft?.text.trim());
  const error = hasText ? getReflectionError(draft.text) : null;

  function handleTextChange(text) {
    // iOS commits a pending autocorrection on blur, which would store the deleted draft again.
    if (!saveMutation.isPending && !saveMutation.isSuccess) {
      updateDraft({ text });
    }
  }

  function handleSubmit() {
    if (!error) {
      saveMutation.mutate({ id, kind, text: draft.text }, { onSuccess: goBack });
    }
  }

  const action = hasText ? (
    <Button label="Save reflection" isLoading={saveMutation.isPending} onPress={handleSubmit} />
  ) : (
    <Button variant="secondary" label="Not now" onPress={goBack} />
  );

  return (
    <Sheet onClose={goBack} action={action}>
      <View style={styles.text}>
        <Heading>{REFLECTION_PROMPTS[kind]}</Heading>
        <Typography color="textSecondary">
          A few words are plenty, and skipping is fine too.
        </Typography>
      </View>
      <QueryView query={query} skeleton={<Skeleton height={146} />}>
        {() => (
          <TextField
            multiline
            isLabelHidden
            label="Your reflection"
            placeholder="I noticed…"
            value={draft.text}
            onChangeText={handleTextChange}
            characterLimit={MAXIMUM_REFLECTION_LENGTH}
            error={error}
          />
        )}
      </QueryView>
      {(saveMutation.isError || hasWriteError) && (
        <Notice
          tone="red"
          message="Your words are still here, but they aren’t saved yet. Please try again."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: 6 } });
