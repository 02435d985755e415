import { useState } from 'react';
import * as v from 'valibot';
import { emailSchema } from '../../domain/account.js';
import { Button, Footnote, MAXIMUM_FONT_SCALES, TextField } from '../ui/index.js';
import { AccountLayout } from './AccountLayout.js';
import { getSignInErrorMessage } from './signInErrors.js';
import { useCodeRequestMutation } from './useAccountMutations.js';

export function EmailStep({ text, notice, onChangeText, onCodeSent }) {
  const requestMutation = useCodeRequestMutation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { success: isValid, output: email } = v.safeParse(emailSchema, text);
  const requestError = requestMutation.error && getSignInErrorMessage(requestMutation.error);
  const errorMessage =
    hasSubmitted && !isValid ? 'Enter an address like you@example.com.' : requestError;

  function handleSubmit() {
    setHasSubmitted(true);
    if (isValid && !requestMutation.isPending) {
      requestMutation.mutate(email, { onSuccess: onCodeSent });
    }
  }

  return (
    <AccountLayout
      title="Take Premium with you"
      message="An account is optional. It only restores Premium on another phone. Your journal, moods and sessions stay on this one."
      action={
        <Button label="Send code" isLoading={requestMutation.isPending} onPress={handleSubmit} />
      }
    >
      {notice}
      <TextField
        label="Email"
        icon="mail"
        value={text}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        error={errorMessage}
        onChangeText={onChangeText}
        onSubmitEditing={handleSubmit}
      />
      {!errorMessage && <Footnote icon="key" text="No password. We’ll email you a code." />}
    </AccountLayout>
  );
}
