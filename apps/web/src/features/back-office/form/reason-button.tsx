import { reasonSchema } from '@guide/core/text';
import { Button, Stack } from '@mantine/core';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DialogButton, type DialogButtonProps } from '../shared';
import { TextareaField } from './fields';
import { FormDialog } from './form-dialog';

const reasonFormSchema = z.object({ reason: reasonSchema });

function ReasonSuggestions({ suggestions }: { suggestions: string[] }) {
  const { getValues, setValue, setFocus } = useFormContext<z.infer<typeof reasonFormSchema>>();

  function applySuggestion(reason: string): void {
    const text = `${getValues('reason')} ${reason}`.trim();
    setValue('reason', text, { shouldDirty: true, shouldValidate: true });
    setFocus('reason');
  }

  return (
    <Stack gap="xs">
      {suggestions.map((reason) => (
        <Button
          key={reason}
          variant="default"
          size="sm"
          px="sm"
          fw={400}
          justify="flex-start"
          onClick={() => applySuggestion(reason)}
        >
          {reason}
        </Button>
      ))}
    </Stack>
  );
}

interface ReasonButtonProps extends Omit<DialogButtonProps, 'children'> {
  /** The name of the action's target record. */
  subject: string;
  /** The default states that the reason is visible to the author. */
  hint?: string;
  /** Texts that a click appends to the `reason` field. */
  suggestions?: string[];
  successMessage?: string;
  sendRequest: (body: { reason: string }) => Promise<unknown>;
}

/** Opens a dialog that requires a `reason` before it calls `sendRequest`. */
export function ReasonButton({
  label,
  subject,
  hint,
  suggestions,
  successMessage,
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
          successMessage={successMessage}
          sendRequest={sendRequest}
          onClose={onClose}
        >
          {(control) => (
            <>
              <TextareaField
                control={control}
                name="reason"
                label={t('fields.reason')}
                description={hint ?? t('fields.reasonHint')}
              />
              {suggestions && <ReasonSuggestions suggestions={suggestions} />}
            </>
          )}
        </FormDialog>
      )}
    </DialogButton>
  );
}
