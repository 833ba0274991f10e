import { router, useIsFocused } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  BannerButtonSizeContext,
  createThemedStyles,
  IconButton,
  MAP_PANEL_OVERLAP_DP,
  MapPanel,
  SPACING,
  ToastOutlet,
} from '../../ui';
import { AlertCard } from './components/alert-card';
import { DriveControls } from './components/drive-controls';
import { DriveMap } from './components/drive-map';
import { DriveMessages, type DriveSlots } from './components/drive-messages';
import { QuickReportButton } from './components/quick-report-button';
import { SpeedPanel } from './components/speed-panel';
import { StatusBadges } from './components/status-badges';
import { useDriveStart } from './use-drive-start';

/** Keeps the map provider's logo and the attribution visible. */
const MAP_FOOTER_HEIGHT_DP = 32;

export function DriveLayout({ renderOffer }: DriveSlots) {
  const { t } = useTranslation(['drive', 'common']);
  const styles = useStyles();
  const { hasFailed, retryStart } = useDriveStart();
  const isFocused = useIsFocused();
  const [isLandscape, setIsLandscape] = useState(false);
  const [alertHeightDp, setAlertHeightDp] = useState(0);
  const insets = useSafeAreaInsets();
  const topDp = insets.top + SPACING.sm;
  const bottomInsetDp = isLandscape ? insets.bottom : MAP_PANEL_OVERLAP_DP;

  const messages = (
    <BannerButtonSizeContext value="drive">
      <View onLayout={({ nativeEvent }) => setAlertHeightDp(nativeEvent.layout.height)}>
        <AlertCard />
      </View>
      {hasFailed && (
        <Banner
          tone="danger"
          message={t('startFailed')}
          action={{ label: t('common:actions.retry'), onPress: retryStart }}
        />
      )}
      <DriveMessages renderOffer={renderOffer} />
      {/* In its usual place, a toast would cover the alert's distance. */}
      {isFocused && <ToastOutlet isInline />}
      {!hasFailed && <StatusBadges />}
    </BannerButtonSizeContext>
  );

  return (
    <View
      style={[styles.screen, isLandscape && styles.row]}
      onLayout={({ nativeEvent: { layout } }) => setIsLandscape(layout.width > layout.height)}
    >
      <View style={styles.fill}>
        <DriveMap
          alertInsetDp={topDp + (isLandscape ? 0 : alertHeightDp)}
          bottomInsetDp={bottomInsetDp}
        />
        <View
          style={[
            styles.overlay,
            styles.instruments,
            { marginLeft: insets.left, marginBottom: bottomInsetDp },
          ]}
        >
          <SpeedPanel />
          <View style={styles.buttons}>
            <IconButton
              isFloating
              icon={ChevronDown}
              size="drive"
              color="textMuted"
              label={t('minimize')}
              onPress={() => router.dismissTo('/')}
            />
            <QuickReportButton />
          </View>
        </View>
        {!isLandscape && <View style={[styles.overlay, { top: topDp }]}>{messages}</View>}
      </View>
      <MapPanel
        style={[
          { paddingBottom: insets.bottom },
          isLandscape && [styles.sidePanel, { paddingTop: insets.top, marginRight: insets.right }],
        ]}
      >
        {isLandscape && (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.padded}
            alwaysBounceVertical={false}
          >
            {messages}
          </ScrollView>
        )}
        <View style={styles.padded}>
          <DriveControls />
        </View>
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  instruments: {
    bottom: MAP_FOOTER_HEIGHT_DP,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  buttons: { alignItems: 'center', gap: SPACING.md },
  padded: { gap: SPACING.sm, padding: SPACING.sm },
  sidePanel: { width: 340, marginTop: 0, boxShadow: 'none' },
}));
