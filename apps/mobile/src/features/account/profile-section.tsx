import { displayNameSchema, type User } from '@guide/core/accounts';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet, Button, Icon, ListRow, Section, TextField, useAsyncAction } from '../../ui';
import { useAccountService } from './context';
import { SuspensionBanner } from './suspension-banner';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const account = useAccountService();
  const displayName = useStore(account.profileStore).value.displayName ?? user.displayName;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        leading={<Icon icon={CircleUserRound} color="primary" size={36} />}
        title={displayName || t('addDisplayName')}
        subtitle={user.email}
        trailing={<Icon icon={Pencil} color="primary" size={18} />}
        onPress={() => setIsEditing(true)}
      />
      <SuspensionBanner />
      {isEditing && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const account = useAccountService();
  const [draftName, setDraftName] = useState(displayName);
  const saveAction = useAsyncAction(async () => {
    await account.setDisplayName(draftName);
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      title={t('profile')}
      hasUnsavedInput={draftName !== displayName}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <Section>
        <TextField
          label={t('displayName')}
          hint={t('displayNameHint')}
          value={draftName}
          onChangeText={setDraftName}
          maxLength={displayNameSchema.maxLength ?? undefined}
          autoComplete="name"
          autoFocus
          onSubmitEditing={() => saveAction.run()}
        />
      </Section>
    </BottomSheet>
  );
}
