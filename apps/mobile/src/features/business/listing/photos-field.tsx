import { MAX_LISTING_PHOTO_COUNT } from '@guide/core/places';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { PhotoButtons, Section, SPACING, Text } from '../../../ui';
import type { ListingFormValues } from './listing-form-schema';
import { PhotoTile } from './photo-tile';

interface PhotosFieldProps {
  pickedPhotosById: Readonly<Record<string, string>>;
  onPick: (id: string, jpegBase64: string) => void;
}

export function PhotosField({ pickedPhotosById, onPick }: PhotosFieldProps) {
  const { t } = useTranslation('business');
  const { createUuid } = useRuntime().platform;
  const { control, getValues } = useFormContext<ListingFormValues>();
  const { value: photoIds, onChange } = useController({ control, name: 'photos' }).field;
  const listOtherIds = (id: string) => photoIds.filter((otherId) => otherId !== id);

  function addPhoto(jpegBase64: string): void {
    const id = createUuid();
    onPick(id, jpegBase64);
    onChange([...getValues('photos'), id]);
  }

  return (
    <Section title={t('photos.title')}>
      <Text variant="caption" color="textMuted">
        {t('photos.hint', { maxCount: MAX_LISTING_PHOTO_COUNT })}
      </Text>
      {photoIds.length > 0 && (
        <View style={styles.grid}>
          {photoIds.map((id, index) => (
            <PhotoTile
              key={id}
              id={id}
              index={index}
              pickedBase64={pickedPhotosById[id]}
              onMakeCover={() => onChange([id, ...listOtherIds(id)])}
              onRemove={() => onChange(listOtherIds(id))}
            />
          ))}
        </View>
      )}
      {photoIds.length < MAX_LISTING_PHOTO_COUNT && <PhotoButtons onPick={addPhoto} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
