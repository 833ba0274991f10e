import { convertQuantity, convertTariff } from '@guide/core/text-values';
import { formatTimestamp } from '@guide/core/time';
import { Checkbox, NativeSelect, Textarea, TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField, formatLocalDateTime, parseLocalDateTime } from '../../../ui';
import classes from '../back-office.module.css';
import { listOptions } from '../shared';
import { useConcurrentChange } from './concurrent-changes';

interface FieldProps<TValues extends FieldValues> {
  control: Control<TValues>;
  name: FieldPath<TValues>;
  label: string;
  description?: string;
  /** Replaces the default message of every validation error. */
  invalidMessage?: string;
}

/** Returns the props that bind an input to the form, followed by the caller's other props. */
function useInputProps<TValues extends FieldValues, TProps>({
  control,
  name,
  invalidMessage,
  ...inputProps
}: FieldProps<TValues> & TProps) {
  const { t } = useTranslation('backOffice');
  const { field, fieldState } = useController({ control, name });
  const concurrentChange = useConcurrentChange(name, field.value);
  const changeProps = concurrentChange && {
    description: (
      <mark className={classes.concurrentChange}>{t(`concurrentChanges.${concurrentChange}`)}</mark>
    ),
  };

  function getErrorMessage(): string | undefined {
    if (!fieldState.error) return undefined;
    if (String(field.value ?? '').trim() === '') return t('validation.required');
    if (invalidMessage) return invalidMessage;
    // `formatNumberIssue` has translated every message except that of a refinement.
    if (typeof field.value === 'number')
      return fieldState.error.type === 'custom'
        ? t('validation.outOfRange')
        : fieldState.error.message;
    return t(fieldState.error.type === 'too_big' ? 'validation.tooLong' : 'validation.invalid');
  }

  return { ...field, error: getErrorMessage(), ...inputProps, ...changeProps };
}

export function TextField<TValues extends FieldValues>(
  props: FieldProps<TValues> & Pick<TextInputProps, 'type' | 'placeholder'>,
) {
  const { value, ...inputProps } = useInputProps(props);
  return <TextInput value={value ?? ''} {...inputProps} />;
}

export function TextareaField<TValues extends FieldValues>(props: FieldProps<TValues>) {
  return <Textarea autosize minRows={3} {...useInputProps(props)} />;
}

type NumberFieldProps<TValues extends FieldValues> = FieldProps<TValues> &
  Pick<TextInputProps, 'placeholder'>;

/** Reads its text as an import reads a cell. An unreadable text is the value, so the schema rejects it. */
export function NumberField<TValues extends FieldValues>({
  convertText = convertQuantity,
  unreadableMessage,
  ...props
}: NumberFieldProps<TValues> & {
  convertText?: (text: string) => number | undefined;
  unreadableMessage?: string;
}) {
  const { t } = useTranslation('backOffice');
  const { value, onChange, error, ...inputProps } = useInputProps(props);
  // Input such as "47.0" must persist across renders, although it parses to 47.
  const [draft, setDraft] = useState('');
  const parseDraft = (text: string) => (text.trim() === '' ? null : (convertText(text) ?? text));
  const isUnreadable = error !== undefined && typeof value === 'string';
  return (
    <TextInput
      inputMode="decimal"
      value={parseDraft(draft) === (value ?? null) ? draft : (value ?? '')}
      error={isUnreadable ? (unreadableMessage ?? t('validation.number')) : error}
      onChange={({ currentTarget }) => {
        setDraft(currentTarget.value);
        onChange(parseDraft(currentTarget.value));
      }}
      {...inputProps}
    />
  );
}

export function TariffField<TValues extends FieldValues>(props: NumberFieldProps<TValues>) {
  const { t } = useTranslation('backOffice');
  return (
    <NumberField
      convertText={convertTariff}
      unreadableMessage={t('validation.tariff')}
      {...props}
    />
  );
}

/** The option with an empty value clears the field. */
export function SelectField<TValues extends FieldValues>({
  labelsByValue,
  ...props
}: FieldProps<TValues> & { labelsByValue: Record<string, string> }) {
  const { value, onChange, ...inputProps } = useInputProps(props);
  return (
    <NativeSelect
      data={listOptions(labelsByValue)}
      value={value ?? ''}
      onChange={({ currentTarget }) => onChange(currentTarget.value || null)}
      {...inputProps}
    />
  );
}

export function CheckboxField<TValues extends FieldValues>(props: FieldProps<TValues>) {
  const { value, ...inputProps } = useInputProps(props);
  return <Checkbox size="md" checked={Boolean(value)} {...inputProps} />;
}

function parseTimestamp(draft: string): string {
  const timestampMs = parseLocalDateTime(draft);
  return timestampMs === null ? '' : formatTimestamp(timestampMs);
}

/** Edits an ISO 8601 instant as Hungarian time. */
export function TimestampField<TValues extends FieldValues>({
  onTimestampChange,
  ...props
}: FieldProps<TValues> &
  Pick<TextInputProps, 'onFocus'> & { onTimestampChange?: (timestamp: string) => void }) {
  const { value, onChange, ...inputProps } = useInputProps(props);
  const [draft, setDraft] = useState('');
  return (
    <DateTimeField
      value={
        !value || parseTimestamp(draft) === value ? draft : formatLocalDateTime(Date.parse(value))
      }
      onChange={({ currentTarget }) => {
        setDraft(currentTarget.value);
        const timestamp = parseTimestamp(currentTarget.value);
        onChange(timestamp);
        if (timestamp) onTimestampChange?.(timestamp);
      }}
      {...inputProps}
    />
  );
}
