import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnnouncementResult } from '../../../platform/audio/alert-player';
import { Banner, Button, useAsyncAction, type TOUCH_TARGET } from '../../../ui';
import { useDriveService } from '../context';

/** Plays a sample alert, and says what to do if it was not heard. */
export function SoundTest({ size }: { size?: keyof typeof TOUCH_TARGET }) {
  const { t } = useTranslation('drive');
  const drive = useDriveService();
  const [result, setResult] = useState<AnnouncementResult>();
  const playAction = useAsyncAction(async () => setResult(await drive.playSoundTest()));
  return (
    <>
      {result && (
        <Banner
          tone={result === 'spoken' ? 'neutral' : 'warning'}
          message={t(`settings.soundTestResults.${result}`)}
        />
      )}
      <Button
        variant="secondary"
        size={size}
        icon={Volume2}
        label={t('settings.soundTest')}
        isLoading={playAction.isRunning}
        onPress={playAction.run}
      />
    </>
  );
}
