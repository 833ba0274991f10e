import { formatRouteUrl } from '@guide/core/api';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Download, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { api, setSessionUser } from '../../api';
import { ConfirmDialog, SectionHeading } from '../../ui';

export function AccountDataSection() {
  const { t } = useTranslation('account');
  const queryClient = useQueryClient();
  const [isDialogOpen, dialog] = useDisclosure();
  const deletion = useMutation({
    mutationFn: () => api.request(accountRoutes.deleteAccount, {}),
    onSuccess() {
      setSessionUser(queryClient, null);
      notifications.show({ message: t('data.deleted') });
    },
  });

  return (
    <Stack component="section" mt="md">
      <SectionHeading>{t('data.title')}</SectionHeading>
      <Text>{t('data.description')}</Text>
      <Group>
        <Button
          component="a"
          href={formatRouteUrl('', accountRoutes.exportAccount, {})}
          download="account.json"
          variant="default"
          leftSection={<Download size={18} />}
        >
          {t('data.export')}
        </Button>
        <Button
          variant="light"
          color="danger"
          leftSection={<Trash2 size={18} />}
          onClick={dialog.open}
        >
          {t('data.delete')}
        </Button>
      </Group>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('data.confirmTitle')}
        message={t('data.confirmMessage')}
        confirmLabel={t('data.confirm')}
        request={deletion}
        onConfirm={() => deletion.mutate()}
        onCancel={dialog.close}
      />
    </Stack>
  );
}
