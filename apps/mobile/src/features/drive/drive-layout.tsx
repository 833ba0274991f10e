import { router, useIsFocused } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner, createThemedStyles, IconButton, SPACING, ToastOutlet } from '../../ui';
import { ALERT_CARD_HEIGHT_DP, AlertCard } from './components/alert-card';
import { DriveControls } from './components/drive-controls';
import { DriveMap } from './components/drive-map';
import { DriveNotices } from './components/drive-notices';
import { DriveReportNotices } from './components/drive-report-notices';
import { RouteNoticeBanner } from './components/route-notice-banner';
import { SpeedPanel } from './components/speed-panel';
import { StatusBadges } from './components/status-badges';
import { StreetPlate } from './components/street-plate';
import { VotePrompt } from './components/vote-prompt';
import { useDriveStart } from './use-drive-start';

/** Keeps the map provider's logo and the attribution visible. */
const MAP_FOOTER_HEIGHT_DP = 32;

export interface DriveSlots {
  /** Lets the route add the prompts of features that depend on this one. */
  prompts: ReactNode;
}

export function DriveLayout({ prompts }: DriveSlots) {
  const { t } = useTranslation(['drive', 'common']);
  const styles = useStyles();
  const { hasFailed, retryStart } = useDriveStart();
  const isFocused = useIsFocused();
  const [isLandscape, setIsLandscape] = useState(false);

  return (
    <SafeAreaView
      style={[styles.screen, isLandscape && styles.row]}
      onLayout={({ nativeEvent: { layout } }) => setIsLandscape(layout.width > layout.height)}
    >
      <View style={styles.fill}>
        <DriveMap alertInsetDp={isLandscape ? 0 : SPACING.sm + ALERT_CARD_HEIGHT_DP} />
        <View style={[styles.overlay, styles.bottomOverlay]}>
          {/* At the top, a toast would cover the alert's distance. */}
          {isFocused && <ToastOutlet isInline />}
          <StreetPlate />
        </View>
        <View style={[styles.overlay, styles.topOverlay]}>
          {hasFailed && (
            <Banner
              tone="danger"
              message={t('startFailed')}
              action={{ label: t('common:actions.retry'), onPress: retryStart }}
            />
          )}
          {!isLandscape && <AlertCard />}
          <DriveNotices />
          <RouteNoticeBanner />
          <DriveReportNotices />
          <VotePrompt />
          {prompts}
          <IconButton
            isFloating
            icon={ChevronDown}
            size="drive"
            color="textMuted"
            label={t('minimize')}
            onPress={() => router.dismissTo('/')}
          />
        </View>
      </View>
      <View style={[styles.panel, isLandscape && styles.sidePanel]}>
        <ScrollView contentContainerStyle={styles.readouts} alwaysBounceVertical={false}>
          {isLandscape && <AlertCard />}
          <SpeedPanel />
          <StatusBadges />
        </ScrollView>
        <DriveControls />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, gap: SPACING.sm },
  topOverlay: { top: SPACING.sm },
  bottomOverlay: { bottom: MAP_FOOTER_HEIGHT_DP },
  panel: { gap: SPACING.sm, padding: SPACING.sm },
  sidePanel: { width: 352 },
  readouts: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
}));
