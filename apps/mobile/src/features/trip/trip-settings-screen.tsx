import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import type { NavigatorId } from '../../platform/links/navigators';
import {
  ChipGroup,
  Screen,
  Section,
  SectionHeading,
  SwitchRow,
  Text,
  useErrorToast,
} from '../../ui';
import { useTripService } from './context';

export function TripSettingsScreen() {
  const { t } = useTranslation('trip');
  const { settings } = useTripService();
  const { isArrivalOfferEnabled } = useStore(settings.store);
  const showError = useErrorToast();
  return (
    <Screen title={t('settings.title')}>
      <NavigatorSection />
      <SectionHeading title={t('settings.arrival')} />
      <SwitchRow
        title={t('settings.arrivalOffer')}
        subtitle={t('settings.arrivalOfferHint')}
        value={isArrivalOfferEnabled}
        onChange={(value) =>
          void settings.updateState({ isArrivalOfferEnabled: value }).catch(showError)
        }
      />
    </Screen>
  );
}

function NavigatorSection() {
  const { t } = useTranslation('trip');
  const { platform, settings } = useRuntime();
  const selectedId = useStore(settings.store, (state) => state.navigatorId);
  const showError = useErrorToast();
  const [installedIds, setInstalledIds] = useState<NavigatorId[] | null>(null);

  useEffect(() => {
    platform.links.listNavigators().then(setInstalledIds, platform.reportError);
  }, [platform]);

  if (!installedIds) return null;
  return (
    <Section title={t('settings.navigator')}>
      <ChipGroup<NavigatorId | null>
        label={t('settings.navigator')}
        options={installedIds.map((id) => ({ value: id, label: t(`navigators.${id}`) }))}
        value={selectedId}
        onChange={(navigatorId) => void settings.updateState({ navigatorId }).catch(showError)}
      />
      <Text variant="caption" color="textMuted">
        {t(installedIds.length > 0 ? 'settings.navigatorHint' : 'navigate.noApp')}
      </Text>
    </Section>
  );
}
