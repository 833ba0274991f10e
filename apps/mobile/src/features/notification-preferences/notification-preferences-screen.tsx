import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner, Screen, Section, useOpenSettingsAction } from '../../ui';
import { usePreferenceService } from './context';
import { PromotionSection, RoadAlertSection } from './topic-sections';
import { useIsUploadDelayed } from './use-is-upload-delayed';
import { useNotificationPermission } from './use-notification-permission';

export function NotificationPreferencesScreen() {
  const { t } = useTranslation('notifications');
  const { sync } = useRuntime();
  const notificationPreferences = usePreferenceService();
  const { firstSection } = useLocalSearchParams<{ firstSection?: 'promotions' }>();
  const isUploadDelayed = useIsUploadDelayed();
  const { permission, requestPermission } = useNotificationPermission();
  const openSettingsAction = useOpenSettingsAction();

  useEffect(() => {
    void sync.runTask(notificationPreferences.synchronizeData);
  }, [notificationPreferences, sync]);

  const sections = [
    <RoadAlertSection key="road" />,
    <PromotionSection
      key="promotions"
      onOptIn={permission === 'undetermined' ? requestPermission : undefined}
    />,
  ];

  return (
    <Screen
      title={t('title')}
      footer={isUploadDelayed && <Banner icon={CloudOff} message={t('unsent')} />}
    >
      {permission === 'denied' && (
        <Section>
          <Banner
            tone="warning"
            icon={BellOff}
            title={t('denied.title')}
            message={t('denied.message')}
            action={openSettingsAction}
          />
        </Section>
      )}
      {permission === 'undetermined' && (
        <Section>
          <Banner
            tone="success"
            icon={Bell}
            message={t('undetermined.message')}
            action={{ label: t('undetermined.action'), onPress: requestPermission }}
          />
        </Section>
      )}

      {firstSection === 'promotions' ? sections.reverse() : sections}
    </Screen>
  );
}
