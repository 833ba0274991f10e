import { PHOTO_SIZE_PIXELS } from '@guide/core/contracts/photos';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/use-runtime';
import { useToast } from '../feedback/toast';
import { useAsyncAction } from '../feedback/use-async-action';
import { useOpenSettingsAction } from '../feedback/use-permission-actions';
import { usePendingInput } from '../forms/pending-input';
import { SPACING } from '../theme';
import { Button } from './button';

type PhotoSource = 'camera' | 'library';

/** Takes a photo, or chooses one from the library. */
export function PhotoButtons({ onPick }: { onPick: (jpegBase64: string) => void }) {
  const { t } = useTranslation();
  const { photos } = useRuntime().platform;
  const showToast = useToast();
  const openSettingsAction = useOpenSettingsAction();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);

  const pickAction = useAsyncAction(async (source: PhotoSource) => {
    setActiveSource(source);
    const result = await photos
      .pickPhoto(source, PHOTO_SIZE_PIXELS.full)
      .finally(() => setActiveSource(null));
    if (result.status === 'picked') onPick(result.jpegBase64);
    if (result.status === 'denied') {
      showToast({ message: t('photo.denied'), action: openSettingsAction, isError: true });
    }
  });
  // Picking lasts until the photo is resized, which is after the system's picker has closed.
  usePendingInput(pickAction.isRunning);

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon={Camera}
        label={t('photo.take')}
        isLoading={activeSource === 'camera'}
        onPress={() => pickAction.run('camera')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t('photo.choose')}
        isLoading={activeSource === 'library'}
        onPress={() => pickAction.run('library')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
