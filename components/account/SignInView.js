import { useState } from 'react';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';

export function SignInView({ notice, onCodeSent }) {
  const [emailText, setEmailText] = useState('');
  const [codeRequest, setCodeRequest] = useState(null);

  function handleCodeSent(nextCodeRequest) {
    setCodeRequest(nextCodeRequest);
    onCodeSent();
  }

  if (codeRequest) {
    return (
      <CodeStep
        {...codeRequest}
        onCodeSent={handleCodeSent}
        onChangeEmail={() => setCodeRequest(null)}
      />
    );
  }
  return (
    <EmailStep
      text={emailText}
      notice={notice}
      onChangeText={setEmailText}
      onCodeSent={handleCodeSent}
    />
  );
}
