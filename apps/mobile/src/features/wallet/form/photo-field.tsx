import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, IconButton, PhotoButtons, Section, SPACING } from '../../../ui';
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
      <Section>
        <Field label={label}>
          {photoBase64 === null ? (
            <PhotoButtons onPick={onChange} />
          ) : (
            <View>
              <CardPhoto label={label} photoBase64={photoBase64} />
              <IconButton
                icon={X}
                label={t('form.removePhoto')}
                isFloating
                onPress={() => onChange()}
                style={styles.removeButton}
              />
            </View>
          )}
        </Field>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
