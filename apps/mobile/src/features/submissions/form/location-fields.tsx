import { BUDAPEST_CENTER, type Coordinates } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { useStreet } from '../../../hooks/use-street';
import { FormTextField, LocationPicker, Section } from '../../../ui';
import { useSearchOrigin } from '../../places';

/** Without the user's position the coordinates are `NaN`, which schemas reject until the pin is set. */
export function useInitialPin(): Coordinates {
  const { origin, isUserPosition } = useSearchOrigin();
  return isUserPosition ? origin : { lat: NaN, lon: NaN };
}

interface LocationFieldsProps {
  category: PlaceCategory;
  addressLabel: string;
}

/** Binds `lat`, `lon` and `address` of the enclosing form. */
export function LocationFields({ category, addressLabel }: LocationFieldsProps) {
  const { t } = useTranslation('submissions');
  const { formatRoadLocation } = useFormatter();
  const { control, setValue } = useFormContext<Coordinates & { address: string }>();
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });
  const { error } = useController({ control, name: 'lat' }).fieldState;
  const isPinSet = !Number.isNaN(lat);
  const pin = isPinSet ? { lat, lon } : BUDAPEST_CENTER;
  const street = useStreet(isPinSet ? pin : null);
  const streetName = street && formatRoadLocation(street.name, street.settlement);

  // The first location fix can arrive after the form has opened.
  const initialPin = useInitialPin();
  useEffect(() => {
    if (isPinSet || Number.isNaN(initialPin.lat)) return;
    setValue('lon', initialPin.lon, { shouldValidate: true });
    setValue('lat', initialPin.lat, { shouldValidate: true });
  }, [initialPin, isPinSet, setValue]);

  function movePin(position: Coordinates): void {
    for (const name of ['lon', 'lat'] as const) {
      setValue(name, position[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Section title={t('form.location')}>
      <LocationPicker
        label={t('form.pin')}
        kind={`place:${category}`}
        error={error && t('form.pinRequired')}
        value={pin}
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
