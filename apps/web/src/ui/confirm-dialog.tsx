import { Button, Modal, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DialogActions } from './dialog-actions';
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
    <Modal opened={isOpen} onClose={onCancel} title={title} withCloseButton={false}>
      <Stack>
        <Text>{message}</Text>
        {request && <ErrorAlert error={request.error} />}
        <DialogActions>
          <Button variant="default" onClick={onCancel}>
            {t('actions.cancel')}
          </Button>
          <Button color="danger" loading={request?.isPending} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}
