import { getEventNameKey } from '@guide/core/road-events';
import { getEventLegendKind } from '@guide/design/map-style';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter';
import { CategoryIcon, IconButton, MapCard, SPACING, Text } from '../../../ui';
import { useDriveService } from '../context';

const MAX_SHOWN_NOTICE_COUNT = 3;

export function RouteNoticeCard({ fallback }: { fallback: ReactNode }) {
  const { t } = useTranslation(['drive', 'roadEvents', 'common']);
  const { formatRoadName } = useFormatter();
  const drive = useDriveService();
  const { notices } = useStore(drive.noticeStore);
  if (notices.length === 0) return fallback;

  return (
    <MapCard role="status" style={styles.row}>
      <View style={styles.lines}>
        <Text variant="heading">{t('routeNotice.title')}</Text>
        {notices.slice(-MAX_SHOWN_NOTICE_COUNT).map(({ event, streetName }) => (
          <View key={event.id} style={styles.row}>
            <CategoryIcon kind={getEventLegendKind(event)} size={28} />
            <Text weight="medium" style={styles.lines}>
              {[t(`roadEvents:${getEventNameKey(event)}`), formatRoadName(streetName)]
                .filter(Boolean)
                .join(', ')}
            </Text>
          </View>
        ))}
      </View>
      <IconButton
        icon={X}
        size="drive"
        color="textMuted"
        label={t('common:actions.close')}
        onPress={() => void drive.dismissNotices()}
        style={styles.closeButton}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lines: { flex: 1, gap: SPACING.sm },
  closeButton: { alignSelf: 'flex-start', margin: -SPACING.md },
});
