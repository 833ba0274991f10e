import type { Coordinates } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStreet } from '../../../hooks/use-street';
import { FormTextField, LocationPicker, Section } from '../../../ui';

interface LocationFieldsProps {
  category: PlaceCategory;
  addressLabel: string;
}

/** Binds `lat`, `lon` and `address` of the enclosing form. */
export function LocationFields({ category, addressLabel }: LocationFieldsProps) {
  const { t } = useTranslation('submissions');
  const { control, setValue } = useFormContext<Coordinates & { address: string }>();
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });
  const street = useStreet({ lat, lon });
  const streetName =
    street && [street.name || street.roadNumber, street.settlement].filter(Boolean).join(', ');

  function movePin(position: Coordinates): void {
    setValue('lat', position.lat, { shouldDirty: true });
    setValue('lon', position.lon, { shouldDirty: true });
  }

  return (
    <Section title={t('form.location')}>
      <LocationPicker
        label={t('form.pin')}
        kind={`place:${category}`}
        value={{ lat, lon }}
        onChange={movePin}
      />
      <FormTextField
        control={control}
        name="address"
        label={addressLabel}
        hint={streetName ? t('form.pinStreet', { street: streetName }) : t('form.addressHint')}
      />
    </Section>
  );
}
