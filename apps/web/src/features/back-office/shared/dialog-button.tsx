import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure, useFocusReturn } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../ui';
import { useAction } from './queries';
import { useShortcut } from './use-shortcut';

export interface DialogButtonProps extends Omit<ButtonProps, 'children'> {
  label: string;
  shortcutKey?: string;
  children: (onClose: () => void) => ReactNode;
}

/** Mounts its dialog only while that is open, so its state is initialized from current data. */
export function DialogButton({ label, shortcutKey, children, ...buttonProps }: DialogButtonProps) {
  const [isOpen, { open, close }] = useDisclosure();
  useFocusReturn({ opened: isOpen });
  useShortcut(shortcutKey, open);
  return (
    <>
      <Button
        variant="light"
        size="sm"
        aria-keyshortcuts={shortcutKey}
        onClick={open}
        {...buttonProps}
      >
        {label}
      </Button>
      {isOpen && children(close)}
    </>
  );
}

interface DeleteButtonProps {
  name: string;
  /** Describes the effect of the deletion. */
  message: string;
  sendRequest: () => Promise<unknown>;
}

export function DeleteButton({ name, message, sendRequest }: DeleteButtonProps) {
  const { t } = useTranslation('backOffice');
  const action = useAction(sendRequest);
  return (
    <DialogButton label={t('actions.delete')} color="danger">
      {(onClose) => (
        <ConfirmDialog
          isOpen
          title={`${t('actions.delete')}: ${name}`}
          message={message}
          confirmLabel={t('actions.delete')}
          request={action}
          onConfirm={() => action.mutate(undefined, { onSuccess: onClose })}
          onCancel={onClose}
        />
      )}
    </DialogButton>
  );
}
