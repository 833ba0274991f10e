import { displayNameSchema, type User } from '@guide/core/accounts';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { Button, Icon, ListRow, Section, TextField, useAsyncAction } from '../../ui';
import { SuspensionBanner } from './suspension-banner';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation(['account', 'common']);
  const { account } = useRuntime();
  const pendingName = useStore(
    account.pendingProfileStore,
    ({ entries }) =>
      entries.find(({ id, rejectionCode }) => id === 'displayName' && rejectionCode === null)
        ?.payload.displayName,
  );
  const displayName = pendingName ?? user.displayName;
  const [draftName, setDraftName] = useState<string | null>(null);
  const saveAction = useAsyncAction(async (name: string) => {
    await account.setDisplayName(name);
    setDraftName(null);
  });

  return (
    <>
      {draftName === null ? (
        <ListRow
          leading={<Icon icon={CircleUserRound} color="primary" size={40} />}
          title={displayName || t('addDisplayName')}
          subtitle={user.email}
          trailing={<Icon icon={Pencil} color="outline" size={20} />}
          onPress={() => setDraftName(displayName)}
        />
      ) : (
        <Section>
          <TextField
            label={t('displayName')}
            hint={t('displayNameHint')}
            value={draftName}
            onChangeText={setDraftName}
            maxLength={displayNameSchema.maxLength ?? undefined}
            autoComplete="name"
            autoFocus
            onSubmitEditing={() => saveAction.run(draftName)}
          />
          <Button
            label={t('common:actions.save')}
            isLoading={saveAction.isRunning}
            onPress={() => saveAction.run(draftName)}
          />
          <Button
            variant="text"
            label={t('common:actions.cancel')}
            onPress={() => setDraftName(null)}
          />
        </Section>
      )}
      <SuspensionBanner />
    </>
  );
}
