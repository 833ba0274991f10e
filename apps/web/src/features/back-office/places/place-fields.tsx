import {
  isAdvertisingAllowed,
  MAX_LISTING_PHOTO_COUNT,
  type PlaceContent,
} from '@guide/core/places';
import { convertCapacity } from '@guide/core/text-values';
import { formatTimestamp } from '@guide/core/time';
import { Alert, Checkbox, Group, SimpleGrid, Stack } from '@mantine/core';
import { lazy, Suspense, useRef } from 'react';
import { useController, useFormContext, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../ui';
import classes from '../back-office.module.css';
import {
  CheckboxField,
  NumberField,
  PhotosInput,
  PositionFields,
  SelectField,
  TariffField,
  TextareaField,
  TextField,
  TimestampField,
} from '../form';
import { useCardPrograms } from '../shared';

// The parser of opening hours is larger than the rest of the back office.
const HoursPreview = lazy(async () => ({
  default: (await import('./hours-preview')).HoursPreview,
}));

interface FieldsProps {
  control: Control<PlaceContent>;
}

function EventFields({ control }: FieldsProps) {
  const { t } = useTranslation('backOffice');
  const { getValues, setValue } = useFormContext<PlaceContent>();
  // Read on focus, because the start is incomplete while it is being typed.
  const durationMsRef = useRef(NaN);

  function readDuration(): void {
    const { startAt = '', endAt = '' } = getValues('event') ?? {};
    durationMsRef.current = Date.parse(endAt) - Date.parse(startAt);
  }

  function moveEnd(startAt: string): void {
    const durationMs = durationMsRef.current;
    if (durationMs > 0)
      setValue('event.endAt', formatTimestamp(Date.parse(startAt) + durationMs), {
        shouldDirty: true,
      });
  }

  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }}>
      <TimestampField
        control={control}
        name="event.startAt"
        label={t('fields.startAt')}
        onFocus={readDuration}
        onTimestampChange={moveEnd}
      />
      <TimestampField
        control={control}
        name="event.endAt"
        label={t('fields.endAt')}
        invalidMessage={t('validation.period')}
      />
    </SimpleGrid>
  );
}

function TariffFields({ control }: FieldsProps) {
  const { t } = useTranslation('backOffice');
  return (
    <>
      <SectionHeading>{t('places.categories.carpark')}</SectionHeading>
      <SimpleGrid cols={2}>
        <TariffField
          control={control}
          name="carPark.tariffPerHour"
          label={t('fields.tariffPerHour')}
          placeholder={t('unknown')}
        />
        <NumberField
          control={control}
          name="carPark.capacity"
          label={t('fields.capacity')}
          convertText={convertCapacity}
          placeholder={t('unknown')}
        />
      </SimpleGrid>
      <TextField control={control} name="carPark.tariffNote" label={t('fields.tariffNote')} />
      <CheckboxField
        control={control}
        name="carPark.isParkAndRide"
        label={t('fields.isParkAndRide')}
      />
    </>
  );
}

function ContactFields({ control }: FieldsProps) {
  const { t } = useTranslation('backOffice');
  const hours = useWatch({ control, name: 'hours' }).trim();
  return (
    <>
      <SectionHeading>{t('places.contacts')}</SectionHeading>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <TextField
          control={control}
          name="phone"
          type="tel"
          label={t('fields.phone')}
          invalidMessage={t('validation.phone')}
        />
        <TextField control={control} name="email" type="email" label={t('fields.email')} />
      </SimpleGrid>
      <TextField
        control={control}
        name="website"
        type="url"
        label={t('fields.website')}
        invalidMessage={t('validation.website')}
      />
      <TextField
        control={control}
        name="hours"
        label={t('fields.hours')}
        description={t('fields.hoursHint')}
      />
      <Suspense>{hours && <HoursPreview hours={hours} />}</Suspense>
    </>
  );
}

function OfferFields({ control }: FieldsProps) {
  const { t } = useTranslation('backOffice');
  const programs = useCardPrograms().data?.programs ?? [];
  const photos = useController({ control, name: 'photos' });
  const programIds = useController({ control, name: 'acceptedCardProgramIds' });
  const restriction = isAdvertisingAllowed(useWatch({ control, name: 'category' }))
    ? undefined
    : t('problems.advertising-not-allowed');
  return (
    <>
      <SectionHeading>{t('places.offers')}</SectionHeading>
      {restriction && <Alert color="warning">{restriction}</Alert>}
      <PhotosInput
        label={t('fields.photos')}
        photoIds={photos.field.value}
        maxCount={MAX_LISTING_PHOTO_COUNT}
        error={photos.fieldState.error && restriction}
        onChange={photos.field.onChange}
      />
      <NumberField
        control={control}
        name="discountPercent"
        label={`${t('fields.discountPercent')} (%)`}
        invalidMessage={restriction}
      />
      <TextField
        control={control}
        name="discountText"
        label={t('fields.discountText')}
        invalidMessage={restriction}
      />
      {programs.length > 0 && (
        <Checkbox.Group
          size="md"
          label={t('fields.acceptedCards')}
          error={programIds.fieldState.error && restriction}
          {...programIds.field}
        >
          <Group my="xs">
            {programs.map(({ id, name }) => (
              <Checkbox key={id} value={id} label={name} />
            ))}
          </Group>
        </Checkbox.Group>
      )}
    </>
  );
}

export function PlaceFields({ control, isEvent }: FieldsProps & { isEvent: boolean }) {
  const { t } = useTranslation('backOffice');
  const category = useWatch({ control, name: 'category' });
  return (
    <div className={classes.columns}>
      <Stack>
        <TextField control={control} name="name" label={t('fields.name')} />
        {isEvent ? (
          <EventFields control={control} />
        ) : (
          <SelectField
            control={control}
            name="category"
            label={t('fields.category')}
            labelsByValue={t('places.categories', { returnObjects: true })}
          />
        )}
        <TextField control={control} name="address" label={t('fields.address')} />
        <TextareaField control={control} name="description" label={t('fields.description')} />
        {category === 'carpark' && <TariffFields control={control} />}
        <ContactFields control={control} />
      </Stack>
      <Stack>
        <PositionFields kind={`place:${category}`} />
        <OfferFields control={control} />
      </Stack>
    </div>
  );
}
