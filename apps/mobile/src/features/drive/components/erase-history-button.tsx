import { useTranslation } from 'react-i18next';
import { Button, useAsyncAction, useConfirm, useToast } from '../../../ui';
import { useDriveService } from '../context';

export function EraseHistoryButton() {
  const { t } = useTranslation('drive');
  const drive = useDriveService();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const eraseAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.erase.title'),
      message: t('settings.erase.message'),
      confirmLabel: t('settings.erase.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drive.eraseTurnHistory();
    showToast({ message: t('settings.erase.done') });
  });
  return (
    <Button
      variant="dangerText"
      size="drive"
      label={t('settings.erase.action')}
      onPress={eraseAction.run}
    />
  );
}
