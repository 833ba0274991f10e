import { authRoutes } from '@guide/core/contracts/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, FormTextField, Screen, Section, Text, useAsyncAction } from '../../../ui';
import { useAccountService } from '../context';
import { LegalLinks } from '../legal-links';
import { SignInError } from './sign-in-error';

const formSchema = authRoutes.createCode.body.pick({ email: true });

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isSessionExpired, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const account = useAccountService();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const [error, setError] = useState<Error | null>(null);
  const submitAction = useAsyncAction(
    handleSubmit(async ({ email }) => {
      setError(null);
      await account.requestSignInCode(email).then(() => onCodeSent(email), setError);
    }),
  );

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <SignInError error={error} onRetry={submitAction.run} />
          <Button
            label={t('signIn.sendCode')}
            isLoading={submitAction.isRunning}
            onPress={submitAction.run}
          />
        </>
      }
    >
      <Section>
        {isSessionExpired && <Banner tone="warning" message={t('signIn.expired')} />}
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {t('signIn.emailHeading')}
          </Text>
          <Text color="textMuted">{t('signIn.introduction')}</Text>
        </View>
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.consent')}
          invalidMessage={t('signIn.invalidEmail')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={() => submitAction.run()}
        />
      </Section>
      <LegalLinks />
    </Screen>
  );
}
