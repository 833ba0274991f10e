import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';
import { DriveSettingsSheet } from './drive-settings-sheet';

/** Opens the settings without starting a drive, so that erasing the routes needs no location access. */
export function DriveSettingsRow() {
  const { t } = useTranslation('drive');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SlidersHorizontal}
        title={t('settings.title')}
        subtitle={t('settings.summary')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DriveSettingsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
