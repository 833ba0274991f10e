import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Inbox from 'lucide-react-native/icons/inbox';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { ListRow, Screen, Section, SectionHeading, Text } from '../../ui';
import { GuestCard } from './guest-card';
import { LanguageControl } from './language-control';
import { LegalLinks } from './legal-links';
import { MemberActions } from './member-actions';
import { ProfileSection } from './profile-section';

export function AccountScreen({ driveRow, mapRow }: { driveRow: ReactNode; mapRow: ReactNode }) {
  const { t } = useTranslation([
    'account',
    'business',
    'common',
    'help',
    'notifications',
    'submissions',
    'trip',
  ]);
  const { isSample, attribution } = useStore(useRuntime().installedMap.store);
  const user = useUser();

  return (
    <Screen title={t('common:tabs.account')}>
      {user ? <ProfileSection user={user} /> : <GuestCard />}

      <SectionHeading title={t('sections.driving')} />
      <ListRow icon={CarFront} title={t('vehicles')} onPress={() => router.push('/vehicles')} />
      <ListRow
        icon={ReceiptText}
        title={t('parkingHistory')}
        onPress={() => router.push('/parking-history')}
      />
      {driveRow}
      <ListRow
        icon={Navigation}
        title={t('trip:settings.title')}
        onPress={() => router.push('/trip-settings')}
      />
      <ListRow
        icon={Bluetooth}
        title={t('trip:bluetooth.title')}
        onPress={() => router.push('/bluetooth-help')}
      />

      <SectionHeading title={t('sections.app')} />
      <ListRow
        icon={Bell}
        title={t('notifications:title')}
        onPress={() => router.push('/notification-preferences')}
      />
      <ListRow
        icon={CircleQuestionMark}
        title={t('help:title')}
        subtitle={t('help:summary')}
        onPress={() => router.push('/help')}
      />
      {mapRow}

      <Section title={t('language.title')}>
        <LanguageControl />
      </Section>

      <SectionHeading title={t('sections.community')} />
      <ListRow
        icon={BadgePercent}
        title={t('cardRequest')}
        onPress={() => router.push('/card-request')}
      />
      <ListRow
        icon={Inbox}
        title={t('submissions:title')}
        onPress={() => router.push('/submissions')}
      />
      <ListRow icon={Store} title={t('business:title')} onPress={() => router.push('/business')} />

      <SectionHeading title={t('sections.data')} />
      <LegalLinks />
      {user && <MemberActions />}

      <Section>
        <Text variant="caption" color="textMuted">
          {isSample ? t('sampleData') : attribution}
        </Text>
      </Section>
    </Screen>
  );
}
