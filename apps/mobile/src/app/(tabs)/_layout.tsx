import { Tabs } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import SquareParking from 'lucide-react-native/icons/square-parking';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnboardingVisible } from '../../features/onboarding';
import { FONT_FAMILIES, TabIcon, useTheme } from '../../ui';

const TAB_BAR_HEIGHT_DP = 62;

const TABS = [
  { name: 'index', titleKey: 'tabs.map', icon: MapIcon },
  { name: 'parking', titleKey: 'tabs.parking', icon: SquareParking },
  { name: 'cards', titleKey: 'tabs.cards', icon: WalletCards },
  { name: 'discover', titleKey: 'tabs.discover', icon: Compass },
  { name: 'account', titleKey: 'tabs.account', icon: CircleUser },
] as const;

export default function TabLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnboardingVisible = useIsOnboardingVisible();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 18 },
        tabBarStyle: { height: TAB_BAR_HEIGHT_DP + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            ...(name === 'index' && isOnboardingVisible && { tabBarStyle: { display: 'none' } }),
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isSelected={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}
