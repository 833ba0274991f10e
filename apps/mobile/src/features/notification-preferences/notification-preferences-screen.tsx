import type { NotificationTopic } from '@guide/core/notifications';
import { PROMOTION_CATEGORIES } from '@guide/core/promotions';
import { ROAD_EVENT_TYPES } from '@guide/core/road-events';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import {
  Banner,
  Button,
  LegendKey,
  Screen,
  Section,
  SwitchRow,
  Text,
  useAsyncAction,
} from '../../ui';
import { PromotionKey } from '../promotions';
import { useIsUploadDelayed } from './use-is-upload-delayed';
import { useNotificationPermission } from './use-notification-permission';

export function NotificationPreferencesScreen() {
  const { t } = useTranslation(['notifications', 'promotions', 'roadEvents', 'common']);
  const { notificationPreferences, platform, settings, sync } = useRuntime();
  const user = useUser();
  const roadTypes = useStore(settings.store, (state) => state.alertedRoadEventTypes);
  const { promoCategories } = useStore(notificationPreferences.store);
  const isUploadDelayed = useIsUploadDelayed();
  const { permission, requestPermission } = useNotificationPermission();
  const openSettings = useAsyncAction(() => platform.links.openAppSettings());

  useEffect(() => {
    void sync.runTask(notificationPreferences.synchronize);
  }, [notificationPreferences, sync]);

  return (
    <Screen
      title={t('title')}
      footer={isUploadDelayed && <Banner tone="warning" icon={CloudOff} message={t('unsent')} />}
    >
      {permission === 'denied' && (
        <Section>
          <Banner
            tone="warning"
            icon={BellOff}
            title={t('denied.title')}
            message={t('denied.message')}
            action={{ label: t('common:actions.openSettings'), onPress: openSettings.run }}
          />
        </Section>
      )}
      {permission === 'undetermined' && (
        <Section>
          <Banner
            icon={Bell}
            message={t('undetermined.message')}
            action={{ label: t('undetermined.action'), onPress: requestPermission }}
          />
        </Section>
      )}

      <Section title={t('road.title')}>
        <Text variant="caption" color="textMuted">
          {t('road.hint')}
        </Text>
      </Section>
      {ROAD_EVENT_TYPES.map((type) => (
        <TopicSwitch
          key={type}
          topic={type}
          title={t(`roadEvents:types.${type}`)}
          leading={<LegendKey kind={`event:${type}`} />}
          value={roadTypes.includes(type)}
        />
      ))}

      <Section title={t('promotions:title')}>
        <Text variant="caption" color="textMuted">
          {t(user ? 'promotionHint' : 'promotionGuestHint')}
        </Text>
        {!user && (
          <Button
            variant="secondary"
            label={t('common:actions.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        )}
      </Section>
      {user &&
        PROMOTION_CATEGORIES.map((category) => (
          <TopicSwitch
            key={category}
            topic={category}
            title={t(`promotions:categories.${category}`)}
            leading={<PromotionKey category={category} />}
            value={promoCategories.includes(category)}
            onEnabled={permission === 'undetermined' ? requestPermission : undefined}
          />
        ))}
    </Screen>
  );
}

interface TopicSwitchProps {
  topic: NotificationTopic;
  title: string;
  leading: ReactNode;
  value: boolean;
  onEnabled?: () => void;
}

function TopicSwitch({ topic, onEnabled, ...rowProps }: TopicSwitchProps) {
  const { notificationPreferences } = useRuntime();
  const change = useAsyncAction(async (isEnabled: boolean) => {
    await notificationPreferences.setTopicEnabled(topic, isEnabled);
    if (isEnabled) onEnabled?.();
  });
  return <SwitchRow {...rowProps} onChange={change.run} />;
}
