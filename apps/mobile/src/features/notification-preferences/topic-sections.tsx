import type { NotificationTopic } from '@guide/core/notifications';
import { PROMOTION_CATEGORIES } from '@guide/core/promotions';
import { ROAD_EVENT_TYPES } from '@guide/core/road-events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../hooks/use-user';
import {
  Button,
  CategoryIcon,
  PromotionIcon,
  Section,
  SwitchRow,
  Text,
  useAsyncAction,
} from '../../ui';
import { usePreferenceService } from './context';

export function RoadAlertSection() {
  const { t } = useTranslation(['notifications', 'roadEvents']);
  const { mutedRoadTypes } = useStore(usePreferenceService().store);
  return (
    <>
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
          leading={<CategoryIcon kind={`event:${type}`} />}
          value={!mutedRoadTypes.includes(type)}
        />
      ))}
    </>
  );
}

export function PromotionSection({ onOptIn }: { onOptIn?: () => void }) {
  const { t } = useTranslation(['notifications', 'promotions', 'common']);
  const user = useUser();
  const { promoCategories } = useStore(usePreferenceService().store);
  return (
    <>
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
            leading={<PromotionIcon category={category} />}
            value={promoCategories.includes(category)}
            onEnabled={onOptIn}
          />
        ))}
    </>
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
  const notificationPreferences = usePreferenceService();
  const changeAction = useAsyncAction(async (isEnabled: boolean) => {
    await notificationPreferences.setTopicEnabled(topic, isEnabled);
    if (isEnabled) onEnabled?.();
  });
  return <SwitchRow {...rowProps} onChange={changeAction.run} />;
}
