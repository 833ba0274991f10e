import type { Place } from '@guide/core/places';
import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Field, FormTextField, PhotoButtons, RADIUS, Section } from '../../../ui';
import { ContributorGate } from '../../account';
import { getPlaceName, PlaceHeader } from '../../places';
import { SubmissionForm } from '../form/submission-form';
import { PlaceSubmissionLoader } from '../form/place-submission-loader';
import { usePhotoUri } from '../form/use-photo-uris';
import type { OwnSubmission } from '../own-submission';
import { useIsOwner } from '../use-own-places';
import { createTariffFormSchema } from './tariff-form-schema';

export function TariffScreen() {
  const { t } = useTranslation('submissions');
  const title = t('types.tariff');
  return (
    <ContributorGate title={title} icon={Coins} message={t('tariff.signIn')}>
      <PlaceSubmissionLoader title={title} category="carpark">
        {(place, original) => <TariffForm place={place} original={original} />}
      </PlaceSubmissionLoader>
    </ContributorGate>
  );
}

function BoardPhoto({ id, pickedBase64 }: { id: string; pickedBase64: string | undefined }) {
  const { t } = useTranslation('submissions');
  const uri = usePhotoUri(id, pickedBase64);
  if (uri === null) return null;
  return (
    <Image
      source={uri}
      cachePolicy="none"
      contentFit="contain"
      accessible
      accessibilityLabel={t('tariff.photo')}
      style={styles.photo}
    />
  );
}

function TariffForm({ place, original }: { place: Place; original: OwnSubmission | null }) {
  const { t } = useTranslation(['places', 'submissions']);
  const { createUuid } = useRuntime().platform;
  const isOwner = useIsOwner(place) === true;
  const [pickedPhotosById, setPickedPhotosById] = useState<Record<string, string>>({});
  const originalTariff = original?.content.type === 'tariff' ? original.content.tariff : undefined;
  const { tariffPerHour = '', tariffNote = '' } = originalTariff ?? place.carPark ?? {};
  const form = useForm({
    resolver: zodResolver(createTariffFormSchema({ isOwner })),
    defaultValues: {
      tariffPerHour: String(tariffPerHour),
      tariffNote,
      photoId: originalTariff?.photoId,
    },
  });
  const { field: photo, fieldState } = useController({ control: form.control, name: 'photoId' });

  function setPhoto(jpegBase64: string): void {
    const id = createUuid();
    setPickedPhotosById({ [id]: jpegBase64 });
    photo.onChange(id);
  }

  return (
    <SubmissionForm
      title={t('submissions:types.tariff')}
      form={form}
      original={original}
      createDraft={(tariff) => ({
        content: { type: 'tariff', placeId: place.id, tariff },
        title: getPlaceName(place, t),
        pickedPhotosById,
      })}
      statusHref="/submissions"
    >
      <PlaceHeader place={place} />
      <Section>
        <FormTextField
          control={form.control}
          name="tariffPerHour"
          label={t('submissions:tariff.perHour')}
          hint={t('submissions:tariff.perHourHint')}
          invalidMessage={t('submissions:tariff.invalid')}
          requiredMessage={t('submissions:tariff.required')}
          inputMode="numeric"
        />
        <FormTextField
          control={form.control}
          name="tariffNote"
          label={t('submissions:tariff.note')}
          hint={t('submissions:tariff.noteHint')}
        />
        {!isOwner && (
          <Field
            label={t('submissions:tariff.photo')}
            hint={t('submissions:tariff.photoHint')}
            error={fieldState.error && t('submissions:tariff.photoMissing')}
          >
            {photo.value !== undefined && (
              <BoardPhoto id={photo.value} pickedBase64={pickedPhotosById[photo.value]} />
            )}
            <PhotoButtons onPick={setPhoto} />
          </Field>
        )}
      </Section>
    </SubmissionForm>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 3 / 2, borderRadius: RADIUS.control } });
