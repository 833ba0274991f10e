import { router } from 'expo-router';
import { useState } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen({ isSessionExpired }: { isSessionExpired: boolean }) {
  const [{ email, isCodeSent }, setState] = useState({ email: '', isCodeSent: false });

  if (!isCodeSent) {
    return (
      <EmailStep
        initialEmail={email}
        isSessionExpired={isSessionExpired}
        onCodeSent={(sentEmail) => setState({ email: sentEmail, isCodeSent: true })}
      />
    );
  }
  return (
    <CodeStep
      email={email}
      onChangeEmail={() => setState({ email, isCodeSent: false })}
      onSignedIn={() => (router.canGoBack() ? router.back() : router.replace('/account'))}
    />
  );
}
