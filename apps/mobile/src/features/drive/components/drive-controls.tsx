import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, IconButton, SPACING } from '../../../ui';
import { useDriveStop } from '../use-drive-stop';
import { DriveSettingsSheet } from './drive-settings-sheet';
import { CurrentStreet } from './current-street';

export function DriveControls() {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const stopDrive = useDriveStop();

  return (
    <View style={styles.row}>
      <IconButton
        icon={Power}
        size="drive"
        color="danger"
        label={t('stop')}
        onPress={stopDrive}
        style={styles.stopButton}
      />
      <CurrentStreet />
      <IconButton
        icon={SlidersHorizontal}
        size="drive"
        label={t('settings.title')}
        onPress={() => setIsSettingsOpen(true)}
        color="text"
        style={styles.settingsButton}
      />
      {isSettingsOpen && <DriveSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stopButton: { backgroundColor: colors.dangerSurface },
  settingsButton: { backgroundColor: colors.surface },
}));
