import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, PhotoButtons, Section } from '../../../ui';
import { CardPhoto } from '../components/card-photo';
import { useCardPhoto } from '../hooks/use-card-photo';

interface PhotoFieldProps {
  label: string;
  photoId?: string;
  /** A photo that is not saved yet. */
  newPhotoBase64?: string;
  /** Receives `undefined` when the photo is removed. */
  onChange: (photoBase64?: string) => void;
}

export function PhotoField({ label, photoId, newPhotoBase64, onChange }: PhotoFieldProps) {
  const { t } = useTranslation('wallet');
  const storedPhotoBase64 = useCardPhoto(photoId);
  const photoBase64 = newPhotoBase64 ?? storedPhotoBase64;
  return (
    <View role="group" aria-label={label}>
      <Section title={label}>
        {photoBase64 !== null && <CardPhoto label={label} photoBase64={photoBase64} />}
        <PhotoButtons onPick={onChange} />
        {photoBase64 !== null && (
          <Button variant="text" label={t('form.removePhoto')} onPress={() => onChange()} />
        )}
      </Section>
    </View>
  );
}
