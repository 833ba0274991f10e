import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen({ isSessionExpired }: { isSessionExpired: boolean }) {
  const [{ email, isCodeSent }, setState] = useState({ email: '', isCodeSent: false });
  const navigation = useNavigation();

  function closeScreen(): void {
    // The user may have left while the request was pending.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/account');
  }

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
      onSignedIn={closeScreen}
    />
  );
}
