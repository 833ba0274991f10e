import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner, createThemedStyles, SPACING } from '../../ui';
import { AlertCard } from './components/alert-card';
import { DriveControls } from './components/drive-controls';
import { DriveMap } from './components/drive-map';
import { DriveNotices } from './components/drive-notices';
import { SpeedPanel } from './components/speed-panel';
import { StreetHeader } from './components/street-header';
import { VotePrompt } from './components/vote-prompt';
import { useDriveStart } from './use-drive-start';

export function DriveLayout() {
  const { t } = useTranslation(['drive', 'common']);
  const styles = useStyles();
  const { hasFailed, retryStart } = useDriveStart();
  const [isLandscape, setIsLandscape] = useState(false);

  return (
    <SafeAreaView
      style={[styles.screen, isLandscape && styles.row]}
      onLayout={({ nativeEvent: { layout } }) => setIsLandscape(layout.width > layout.height)}
    >
      <View style={styles.fill}>
        <StreetHeader />
        <View style={styles.fill}>
          <DriveMap />
          <View style={styles.overlay}>
            {hasFailed && (
              <Banner
                tone="danger"
                message={t('startFailed')}
                action={{ label: t('common:actions.retry'), onPress: retryStart }}
              />
            )}
            <AlertCard />
            <DriveNotices />
            <VotePrompt />
          </View>
        </View>
      </View>
      <ScrollView
        style={[styles.panel, isLandscape && styles.sidePanel]}
        contentContainerStyle={styles.panelContent}
        alwaysBounceVertical={false}
      >
        <SpeedPanel />
        <DriveControls />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
  },
  panel: { flexGrow: 0 },
  sidePanel: { width: 330 },
  panelContent: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.md,
    padding: SPACING.md,
  },
}));
