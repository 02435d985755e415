import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  extractSignInCode,
  signInCodeSchema,
} from '../../domain/account.js';
import { Button, FONTS, MAXIMUM_FONT_SCALES, Notice, TextField } from '../ui/index.js';
import { AccountLayout } from './AccountLayout.js';
import { ResendButton } from './ResendButton.js';
import { getSignInErrorMessage, requiresNewCode } from './signInErrors.js';
import { useCodeRequestMutation, useSignInMutation } from './useAccountMutations.js';

export function CodeStep({ email, sentAt, onCodeSent, onChangeEmail }) {
  const signInMutation = useSignInMutation();
  const resendMutation = useCodeRequestMutation();
  const [code, setCode] = useState('');
  const [validationError, setValidationError] = useState(null);
  const isNewCodeRequired = requiresNewCode(signInMutation.error);

  function submitCode(submittedCode) {
    if (v.is(signInCodeSchema, submittedCode)) {
      resendMutation.reset();
      signInMutation.mutate({ email, code: submittedCode });
    } else {
      setValidationError(`Enter all ${SIGN_IN_CODE_LENGTH} digits.`);
    }
  }

  function replaceCode(nextCode) {
    setCode(nextCode);
    setValidationError(null);
    signInMutation.reset();
  }

  function handleChangeText(text) {
    const nextCode = extractSignInCode(text, code);
    if (nextCode === code) {
      return;
    }
    replaceCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode() {
    resendMutation.mutate(email, {
      onSuccess(codeRequest) {
        replaceCode('');
        onCodeSent(codeRequest);
      },
    });
  }

  return (
    <AccountLayout
      title="Check your email"
      message={`We sent a code to ${email}.\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      action={
        isNewCodeRequired ? (
          <Button
            label="Send a new code"
            isLoading={resendMutation.isPending}
            onPress={resendCode}
          />
        ) : (
          <Button
            label="Sign in"
            isLoading={signInMutation.isPending}
            onPress={() => submitCode(code)}
          />
        )
      }
    >
      {/* maxLength would truncate pasted text before its digits are extracted. */}
      <TextField
        autoFocus
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        placeholder={'–'.repeat(SIGN_IN_CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        error={
          signInMutation.isError ? getSignInErrorMessage(signInMutation.error) : validationError
        }
        onChangeText={handleChangeText}
        inputStyle={styles.input}
      />
      {resendMutation.isSuccess && (
        <Notice tone="green" icon="check" message="A new code is on its way." />
      )}
      {resendMutation.isError && (
        <Notice tone="red" message={getSignInErrorMessage(resendMutation.error)} />
      )}
      <View style={styles.links}>
        {!isNewCodeRequired && (
          <ResendButton sentAt={sentAt} isLoading={resendMutation.isPending} onPress={resendCode} />
        )}
        <Button isSmall variant="secondary" label="Change email" onPress={onChangeEmail} />
      </View>
    </AccountLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontFamily: FONTS.semibold,
    fontSize: 28,
    letterSpacing: 12,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
