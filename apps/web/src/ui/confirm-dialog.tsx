import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from './states';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The state of the request that `onConfirm` starts. */
  request?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onCancel: () => void;
}

/** Requests confirmation of a destructive action. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  request,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Modal opened={isOpen} onClose={onCancel} title={<b>{title}</b>} withCloseButton={false}>
      <Stack>
        <Text>{message}</Text>
        {request && <ErrorAlert error={request.error} />}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onCancel}>
            {t('actions.cancel')}
          </Button>
          <Button color="danger" loading={request?.isPending} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
