import { reasonSchema } from '@guide/core/text';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DialogButton, type DialogButtonProps } from '../shared';
import { TextareaField } from './fields';
import { FormDialog } from './form-dialog';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonButtonProps extends Omit<DialogButtonProps, 'children'> {
  /** The name of what the action applies to. */
  subject: string;
  /** The default says that the author sees the reason. */
  hint?: string;
  sendRequest: (body: { reason: string }) => Promise<unknown>;
}

/** An action that needs a reason. */
export function ReasonButton({
  label,
  subject,
  hint,
  color = 'danger',
  sendRequest,
  ...buttonProps
}: ReasonButtonProps) {
  const { t } = useTranslation('backOffice');
  return (
    <DialogButton label={label} color={color} {...buttonProps}>
      {(onClose) => (
        <FormDialog
          title={`${label}: ${subject}`}
          schema={reasonFormSchema}
          defaultValues={{ reason: '' }}
          submitLabel={label}
          submitColor={color}
          sendRequest={sendRequest}
          onClose={onClose}
        >
          {(control) => (
            <TextareaField
              control={control}
              name="reason"
              label={t('fields.reason')}
              description={hint ?? t('fields.reasonHint')}
            />
          )}
        </FormDialog>
      )}
    </DialogButton>
  );
}
