import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import type { NavigationDestination, NavigatorId } from '../../../platform/links/navigators';
import { BottomSheet, Button, ListRow, Section, Text, useAsyncAction, useToast } from '../../../ui';
import { useNavigationStart } from './use-navigation-start';

/** Starts drive mode and opens the user's navigator, for which it asks on first use. */
export function NavigateButton({ destination }: { destination: NavigationDestination }) {
  const { t } = useTranslation('trip');
  const { platform, settings } = useRuntime();
  const showToast = useToast();
  const startNavigation = useNavigationStart(destination);
  const [offeredIds, setOfferedIds] = useState<NavigatorId[]>([]);
  const closeSheet = () => setOfferedIds([]);

  const navigateAction = useAsyncAction(async () => {
    const installedIds = await platform.links.listNavigators();
    const { navigatorId: preferredId } = settings.store.getState();
    const navigatorId = installedIds.find((id) => id === preferredId || installedIds.length === 1);
    if (navigatorId) await startNavigation(navigatorId);
    else if (installedIds.length > 0) setOfferedIds(installedIds);
    else showToast({ message: t('navigate.noApp'), isError: true });
  });

  return (
    <>
      <Button
        label={t('navigate.action')}
        icon={Navigation}
        isLoading={navigateAction.isRunning}
        onPress={navigateAction.run}
      />
      <BottomSheet isOpen={offeredIds.length > 0} title={t('navigate.choose')} onClose={closeSheet}>
        <NavigatorRows navigatorIds={offeredIds} destination={destination} onDone={closeSheet} />
        <Section>
          <Text variant="caption" color="textMuted">
            {t('navigate.chooseHint')}
          </Text>
        </Section>
      </BottomSheet>
    </>
  );
}

interface NavigatorRowsProps {
  navigatorIds: NavigatorId[];
  destination: NavigationDestination;
  onDone: () => void;
}

/** Runs the start inside the sheet, because iOS presents no dialog while a sheet is closing. */
function NavigatorRows({ navigatorIds, destination, onDone }: NavigatorRowsProps) {
  const { t } = useTranslation('trip');
  const { platform, settings } = useRuntime();
  const startNavigation = useNavigationStart(destination);
  const { run: selectNavigator } = useAsyncAction(async (navigatorId: NavigatorId) => {
    await settings.updateState({ navigatorId }).catch(platform.reportError);
    await startNavigation(navigatorId).finally(onDone);
  });
  return navigatorIds.map((id) => (
    <ListRow
      key={id}
      icon={Navigation}
      title={t(`navigators.${id}`)}
      onPress={() => selectNavigator(id)}
    />
  ));
}
