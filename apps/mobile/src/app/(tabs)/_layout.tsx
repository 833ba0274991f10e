import { Tabs } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import SquareParking from 'lucide-react-native/icons/square-parking';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnboardingVisible } from '../../features/onboarding';
import { FIXED_TEXT_MAX_FONT_SCALE, TabIcon, Text } from '../../ui';

const ICON_AREA_HEIGHT_DP = 44;
const LABEL_HEIGHT_DP = 18;
/** A tab with a longer label is wider in proportion, so that large text fits. */
const REGULAR_LABEL_LENGTH = 7;

const TABS = [
  { name: 'index', titleKey: 'tabs.map', icon: MapIcon },
  { name: 'parking', titleKey: 'tabs.parking', icon: SquareParking },
  { name: 'cards', titleKey: 'tabs.cards', icon: WalletCards },
  { name: 'discover', titleKey: 'tabs.discover', icon: Compass },
  { name: 'account', titleKey: 'tabs.account', icon: CircleUser },
] as const;

export default function TabLayout() {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_TEXT_MAX_FONT_SCALE);
  const insets = useSafeAreaInsets();
  const isOnboardingVisible = useIsOnboardingVisible();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text
            weight="medium"
            color={focused ? 'primary' : 'textMuted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {children}
          </Text>
        ),
        tabBarStyle: {
          height: ICON_AREA_HEIGHT_DP + LABEL_HEIGHT_DP * fontScale + insets.bottom,
          paddingTop: 2,
        },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            ...(name === 'index' && isOnboardingVisible && { tabBarStyle: { display: 'none' } }),
            tabBarItemStyle: { flex: Math.max(REGULAR_LABEL_LENGTH, t(titleKey).length) },
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isSelected={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // The margin gives the label the tab's own padding.
  label: {
    alignSelf: 'stretch',
    maxWidth: '200%',
    marginHorizontal: -5,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT_DP,
  },
});
