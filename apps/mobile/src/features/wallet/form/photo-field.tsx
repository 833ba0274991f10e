import { PHOTO_SIZE_PIXELS } from '@guide/core/photos';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Button, Section, SPACING, useAsyncAction, useToast } from '../../../ui';
import { CardPhoto } from '../components/card-photo';

interface PhotoFieldProps {
  photoBase64: string | null;
  /** Receives `undefined` when the photo is removed. */
  onChange: (photoBase64?: string) => void;
}

export function PhotoField({ photoBase64, onChange }: PhotoFieldProps) {
  const { t } = useTranslation(['wallet', 'common']);
  const { photos, links } = useRuntime().platform;
  const showToast = useToast();
  const openSettings = useAsyncAction(() => links.openAppSettings());
  const pick = useAsyncAction(async (source: 'camera' | 'library') => {
    const result = await photos.pickPhoto(source, PHOTO_SIZE_PIXELS.full);
    if (result.status === 'picked') onChange(result.jpegBase64);
    if (result.status === 'denied') {
      showToast({
        message: t('form.photoDenied'),
        action: { label: t('common:actions.openSettings'), onPress: openSettings.run },
      });
    }
  });

  return (
    <Section title={t('card.photo')}>
      {photoBase64 !== null && <CardPhoto photoBase64={photoBase64} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Camera}
          label={t('form.takePhoto')}
          onPress={() => pick.run('camera')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Images}
          label={t('form.choosePhoto')}
          onPress={() => pick.run('library')}
          style={styles.button}
        />
      </View>
      {photoBase64 !== null && (
        <Button variant="text" label={t('form.removePhoto')} onPress={onChange} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
