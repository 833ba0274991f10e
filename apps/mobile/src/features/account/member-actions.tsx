import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { ListRow, useAsyncAction, useConfirm, useToast } from '../../ui';
import { useAccountService } from './context';

export function MemberActions() {
  const { t } = useTranslation('account');
  const { outbox, session } = useRuntime();
  const account = useAccountService();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const exportAction = useAsyncAction(() => account.exportAccountData());
  const signOutAction = useAsyncAction(async () => {
    const count = await outbox.countUnsentWrites();
    const isConfirmed = await requestConfirmation({
      title: t('signOut.question'),
      message: count > 0 ? t('signOut.unsent', { count }) : t('signOut.consequence'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await session.signOut();
  });
  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.question'),
      message: t('deletion.consequence'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.deleteAccount();
    showToast({ message: t('deletion.done') });
  });

  return (
    <>
      <ListRow
        icon={Download}
        title={t('exportData')}
        isLoading={exportAction.isRunning}
        onPress={exportAction.run}
      />
      <ListRow icon={LogOut} title={t('signOut.action')} onPress={signOutAction.run} />
      <ListRow
        icon={UserRoundX}
        title={t('deletion.action')}
        isDestructive
        onPress={deleteAction.run}
      />
    </>
  );
}
