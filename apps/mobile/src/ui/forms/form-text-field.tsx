import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  /** Replaces the general message for a value that is neither empty nor too long. */
  invalidMessage?: string;
  /** Replaces the general message for an empty value. */
  requiredMessage?: string;
}

/**
 * Binds a string field of react-hook-form. It replaces the schema's technical messages with
 * localized ones.
 */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  invalidMessage,
  requiredMessage,
  ...fieldProps
}: FormTextFieldProps<TValues, TOutput>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const text = String(field.value ?? '');

  function getErrorMessage(): string | undefined {
    if (!fieldState.error) return undefined;
    if (text.trim() === '') return requiredMessage ?? t('validation.required');
    if (fieldState.error.type === 'too_big') return t('validation.tooLong');
    const isTooShort = fieldState.error.type === 'too_small';
    return invalidMessage ?? t(isTooShort ? 'validation.tooShort' : 'validation.invalid');
  }

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getErrorMessage()}
    />
  );
}
