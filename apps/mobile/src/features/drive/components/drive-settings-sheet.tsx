import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet, Section, SegmentedControl, SwitchRow, useErrorToast } from '../../../ui';
import { useDriveService } from '../context';
import { NIGHT_MODES } from '../service/drive-settings';
import { EraseHistoryButton } from './erase-history-button';
import { SoundTest } from './sound-test';

const SWITCH_NAMES = [
  'isVoiceEnabled',
  'isBuiltUpModeEnabled',
  'isOverspeedWarningEnabled',
  'isTurnLearningEnabled',
] as const;

export function DriveSettingsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('drive');
  const drive = useDriveService();
  const settings = useStore(drive.settings.store);
  const showError = useErrorToast();
  const updateSettings = (change: Parameters<typeof drive.settings.updateState>[0]) =>
    void drive.settings.updateState(change).catch(showError);

  return (
    <BottomSheet isOpen title={t('settings.title')} onClose={onClose}>
      <Section title={t('settings.nightMode')}>
        <SegmentedControl
          size="drive"
          label={t('settings.nightMode')}
          options={NIGHT_MODES.map((value) => ({
            value,
            label: t(`settings.nightModes.${value}`),
          }))}
          value={settings.nightMode}
          onChange={(nightMode) => updateSettings({ nightMode })}
        />
      </Section>
      {SWITCH_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`settings.${name}.title`)}
          subtitle={t(`settings.${name}.hint`)}
          value={settings[name]}
          // The rendered value is outdated while an earlier tap is being saved.
          onChange={() => updateSettings((state) => ({ [name]: !state[name] }))}
        />
      ))}
      <Section>
        <SoundTest size="drive" />
        <EraseHistoryButton />
      </Section>
    </BottomSheet>
  );
}
