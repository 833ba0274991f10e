import { emailSchema } from '@guide/core/accounts';
import { authRoutes, browserSessionRoutes, signInCodeSchema } from '@guide/core/contracts/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, setSessionUser } from '../../api';
import { useLanguage } from '../../i18n/use-language';
import { ErrorAlert } from '../../ui';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({ code: signInCodeSchema });

function useCodeRequest() {
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) =>
      api.request(authRoutes.createCode, { body: { email, language } }),
  });
}

function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const language = useLanguage();
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(codeFormSchema) });
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    mutationFn: (code: string) =>
      api.request(browserSessionRoutes.createSession, { body: { email, code, language } }),
    onMutate: () => codeRequest.reset(),
    onSuccess: ({ user }) => setSessionUser(queryClient, user),
  });
  const submitForm = form.handleSubmit(({ code }) => signIn.mutate(code));

  function resendCode(): void {
    signIn.reset();
    form.reset();
    codeRequest.mutate(email, {
      onSuccess: () => notifications.show({ message: t('signIn.codeResent') }),
    });
  }

  return (
    <Stack component="form" onSubmit={(event) => void submitForm(event)}>
      <Text>{t('signIn.codeSent', { email })}</Text>
      <TextInput
        {...form.register('code')}
        label={t('signIn.code')}
        error={form.formState.errors.code && t('signIn.invalidCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorAlert error={signIn.error ?? codeRequest.error} />
      <Button type="submit" loading={signIn.isPending}>
        {t('common:actions.signIn')}
      </Button>
      <Group justify="space-between" gap={0}>
        <Button variant="subtle" px="xs" loading={codeRequest.isPending} onClick={resendCode}>
          {t('signIn.resendCode')}
        </Button>
        <Button variant="subtle" px="xs" onClick={onChangeEmail}>
          {t('signIn.changeEmail')}
        </Button>
      </Group>
    </Stack>
  );
}

export function SignInForm({ prompt }: { prompt: string }) {
  const { t } = useTranslation('account');
  const form = useForm({ resolver: zodResolver(emailFormSchema) });
  const codeRequest = useCodeRequest();
  const submitForm = form.handleSubmit(({ email }) => codeRequest.mutate(email));
  if (codeRequest.isSuccess)
    return <CodeForm email={codeRequest.variables} onChangeEmail={codeRequest.reset} />;

  const createLink = (href: string) => (
    <Anchor href={href} target="_blank" underline="always" inherit />
  );
  return (
    <Stack component="form" onSubmit={(event) => void submitForm(event)}>
      <Text>{prompt}</Text>
      <TextInput
        {...form.register('email')}
        label={t('email')}
        description={t('signIn.emailHint')}
        error={form.formState.errors.email && t('signIn.invalidEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <ErrorAlert error={codeRequest.error} />
      <Button type="submit" loading={codeRequest.isPending}>
        {t('signIn.sendCode')}
      </Button>
      <Text size="sm" c="dimmed">
        <Trans
          t={t}
          i18nKey="signIn.consent"
          components={{ terms: createLink('/terms'), privacy: createLink('/privacy') }}
        />
      </Text>
    </Stack>
  );
}
