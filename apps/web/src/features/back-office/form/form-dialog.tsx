import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Modal, Stack, useMatches } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { useIsMutating } from '@tanstack/react-query';
import { startTransition, useState, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ConfirmDialog, DialogActions, DiscardGuard, ErrorAlert } from '../../../ui';
import classes from '../back-office.module.css';
import { useAction } from '../shared';
import { StoredVersionsContext } from './concurrent-changes';
import { formatNumberIssue } from './format-number-issue';

interface FormDialogProps<TValues extends FieldValues> {
  title: string;
  schema: z.ZodType<TValues, TValues>;
  defaultValues: NoInfer<DefaultValues<TValues>>;
  /** The stored record. A change updates the fields that are not dirty. */
  storedValues?: NoInfer<TValues>;
  sendRequest: (values: TValues) => Promise<unknown>;
  successMessage?: string;
  /** The default is "Save". */
  submitLabel?: string;
  submitColor?: string;
  isWide?: boolean;
  onClose: () => void;
  children: (control: Control<TValues>) => ReactNode;
}

/** A cleared field holds `null`, because react-hook-form replaces `undefined` with the default. */
function omitNullValues<TValues>(values: TValues): TValues {
  return JSON.parse(JSON.stringify(values, (_, value: unknown) => value ?? undefined)) as TValues;
}

function replaceUndefinedWithNull<TValues>(values: TValues): TValues {
  return JSON.parse(JSON.stringify(values, (_, value: unknown) => value ?? null)) as TValues;
}

/** Validates with the route's `schema`, and retains the values when the request fails. */
export function FormDialog<TValues extends FieldValues>({
  title,
  schema,
  defaultValues,
  storedValues,
  sendRequest,
  successMessage,
  submitLabel,
  submitColor,
  isWide = false,
  onClose,
  children,
}: FormDialogProps<TValues>) {
  const { t } = useTranslation(['backOffice', 'common']);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const [initialValues] = useState(storedValues);
  const action = useAction(sendRequest, successMessage);
  // Includes a pending photo upload, whose id the submitted values must contain.
  const isWriting = useIsMutating() > 0;
  const isPhone = useMatches({ base: true, sm: false }, { getInitialValueInEffect: false });
  const form = useForm<TValues>({
    defaultValues,
    values: storedValues && replaceUndefinedWithNull(storedValues),
    resetOptions: { keepDirtyValues: true },
    resolver: (values, context, options) =>
      zodResolver(schema, { error: (issue) => formatNumberIssue(issue, t) })(
        omitNullValues(values),
        context,
        options,
      ),
  });
  const isDirty = form.formState.isDirty || Object.keys(form.formState.dirtyFields).length > 0;
  const submitForm = form.handleSubmit(
    (values) => isWriting || action.mutate(values, { onSuccess: onClose }),
  );
  // Both dialogs listen for Escape. After a synchronous render, both would handle one `keydown`.
  const showConfirmation = (isOpen: boolean) => startTransition(() => setIsConfirmingClose(isOpen));
  const requestClose = () => (isDirty ? showConfirmation(true) : onClose());

  return (
    <>
      <Modal
        opened
        title={title}
        size={isWide ? '64rem' : 'md'}
        fullScreen={isWide && isPhone}
        withCloseButton={false}
        closeOnEscape={!isConfirmingClose}
        onClose={requestClose}
      >
        <FormProvider {...form}>
          <form
            noValidate
            onSubmit={(event) => void submitForm(event)}
            onKeyDown={getHotkeyHandler([['mod+Enter', () => void submitForm()]])}
          >
            <Stack>
              <StoredVersionsContext value={{ initial: initialValues, latest: storedValues }}>
                {children(form.control)}
              </StoredVersionsContext>
              <Stack gap="xs" className={classes.dialogFooter}>
                <ErrorAlert error={action.error} />
                <DialogActions>
                  <Button variant="default" onClick={requestClose}>
                    {t('actions.cancel')}
                  </Button>
                  <Button type="submit" color={submitColor} loading={isWriting}>
                    {submitLabel ?? t('actions.save')}
                  </Button>
                </DialogActions>
              </Stack>
            </Stack>
          </form>
        </FormProvider>
      </Modal>
      <DiscardGuard isDirty={isDirty} />
      <ConfirmDialog
        isOpen={isConfirmingClose}
        title={t('discard.title')}
        message={t('common:discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onClose}
        onCancel={() => showConfirmation(false)}
      />
    </>
  );
}
