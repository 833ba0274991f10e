import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, Section } from '../../../ui';
import type { ListingFormValues } from './listing-form-schema';

const CONTACT_FIELDS = [
  { name: 'phone', inputMode: 'tel' },
  { name: 'website', inputMode: 'url' },
  { name: 'email', inputMode: 'email' },
] as const;

export function ContactFields() {
  const { t } = useTranslation('business');
  const { control } = useFormContext<ListingFormValues>();
  return (
    <Section title={t('contacts.title')}>
      {CONTACT_FIELDS.map(({ name, inputMode }) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`contacts.${name}.label`)}
          invalidMessage={t(`contacts.${name}.invalid`)}
          inputMode={inputMode}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </Section>
  );
}
