import { getProblemCode } from '@guide/core/api';
import { authRoutes } from '@guide/core/contracts/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CODE_INPUT_STYLE,
  FormTextField,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useToast,
} from '../../../ui';
import { useAccountService } from '../context';
import { SignInError } from './sign-in-error';

const formSchema = authRoutes.createSession.body.pick({ code: true });

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const account = useAccountService();
  const showToast = useToast();
  const {
    control,
    formState,
    handleSubmit,
    reset: resetForm,
    setError: setFieldError,
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const [error, setError] = useState<Error | null>(null);
  const submitAction = useAsyncAction(
    handleSubmit(async ({ code }) => {
      setError(null);
      await account.signIn(email, code).then(onSignedIn, (signInError: Error) => {
        if (getProblemCode(signInError) === 'invalid-code')
          setFieldError('code', { type: 'invalid-code' }, { shouldFocus: true });
        else setError(signInError);
      });
    }),
  );
  const resendAction = useAsyncAction(async () => {
    await account.requestSignInCode(email);
    setError(null);
    resetForm();
    showToast({ message: t('signIn.codeResent') });
  });

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <SignInError error={error} onRetry={submitAction.run} />
          <Button
            label={t('common:actions.signIn')}
            isLoading={submitAction.isRunning}
            onPress={submitAction.run}
          />
        </>
      }
    >
      <Section>
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {t('signIn.codeHeading')}
          </Text>
          <Text color="textMuted">{t('signIn.codeSent')}</Text>
          <Text weight="medium">{email}</Text>
        </View>
        <FormTextField
          control={control}
          name="code"
          label={t('signIn.code')}
          hint={t('signIn.codeHint')}
          invalidMessage={t(
            formState.errors.code?.type === 'invalid-code'
              ? 'common:problems.invalid-code'
              : 'signIn.malformedCode',
          )}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => submitAction.run()}
          style={CODE_INPUT_STYLE}
        />
        <Button
          variant="secondary"
          label={t('signIn.resendCode')}
          isLoading={resendAction.isRunning}
          onPress={resendAction.run}
        />
        <Button variant="text" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Section>
    </Screen>
  );
}
