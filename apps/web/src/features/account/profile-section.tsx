import type { User } from '@guide/core/accounts';
import { accountRoutes, browserSessionRoutes } from '@guide/core/contracts/accounts';
import { LANGUAGES } from '@guide/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { api, setSessionUser } from '../../api';
import { LANGUAGE_NAMES } from '../../i18n/use-language';
import { DiscardGuard, ErrorAlert, SectionHeading } from '../../ui';
import { SuspensionAlert } from './session';

const profileSchema = accountRoutes.updateAccount.body;

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation(['account', 'common']);
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName, language: user.language },
  });
  const update = useMutation({
    mutationFn: (body: z.infer<typeof profileSchema>) =>
      api.request(accountRoutes.updateAccount, { body }),
    onSuccess(response, profile) {
      form.reset(profile);
      setSessionUser(queryClient, response.user);
      notifications.show({ message: t('profile.saved') });
    },
  });
  const signOut = useMutation({
    mutationFn: () => api.request(browserSessionRoutes.deleteSession, {}),
    onSuccess: () => setSessionUser(queryClient, null),
  });
  const submitForm = form.handleSubmit((profile) => update.mutate(profile));

  return (
    <Stack component="form" onSubmit={(event) => void submitForm(event)}>
      <DiscardGuard isDirty={form.formState.isDirty} />
      {user.suspensionReason && <SuspensionAlert reason={user.suspensionReason} />}
      <SectionHeading>{t('profile.title')}</SectionHeading>
      <Text>{t('profile.signedInAs', { email: user.email })}</Text>
      <TextInput
        {...form.register('displayName')}
        label={t('profile.displayName')}
        description={t('profile.displayNameHint')}
        error={form.formState.errors.displayName && t('common:validation.tooLong')}
        autoComplete="nickname"
      />
      <NativeSelect
        {...form.register('language')}
        label={t('profile.language')}
        data={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
      <ErrorAlert error={update.error ?? signOut.error} />
      <Group>
        <Button type="submit" loading={update.isPending}>
          {t('common:actions.save')}
        </Button>
        <Button variant="default" loading={signOut.isPending} onClick={() => signOut.mutate()}>
          {t('profile.signOut')}
        </Button>
      </Group>
    </Stack>
  );
}
