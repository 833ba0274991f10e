import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';

/** Binds `discountPercent` of the enclosing form. */
export function PercentField() {
  const { t } = useTranslation('business');
  const { field, fieldState } = useController<{ discountPercent: string }>({
    name: 'discountPercent',
  });
  return (
    <TextField
      ref={field.ref}
      label={t('percent.label')}
      error={fieldState.error && t('percent.invalid')}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      inputMode="decimal"
      maxLength={5}
    />
  );
}
