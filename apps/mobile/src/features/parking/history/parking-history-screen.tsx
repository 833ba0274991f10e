import { CSV_MEDIA_TYPE } from '@guide/core/csv';
import { groupRecordsByMonth } from '@guide/core/parking';
import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Banner,
  Button,
  EmptyState,
  QueryStatus,
  Screen,
  Section,
  Text,
  useAsyncAction,
} from '../../../ui';
import { formatHistoryCsv } from './history-csv';
import { MonthHeading, RecordRow } from './history-rows';
import { useParkingHistory } from './use-parking-history';

export function ParkingHistoryScreen() {
  const { t, i18n } = useTranslation(['parking', 'common']);
  const { documents } = useRuntime().platform;
  const { records, deviceQuery, serverQuery } = useParkingHistory();
  const items = useMemo(
    () => groupRecordsByMonth(records).flatMap((month) => [month, ...month.records]),
    [records],
  );
  const exportAction = useAsyncAction(() =>
    documents.shareDocument({
      fileName: 'parking-history.csv',
      mediaType: CSV_MEDIA_TYPE,
      bytes: new TextEncoder().encode(formatHistoryCsv(records, i18n)),
    }),
  );

  function renderContent() {
    if (deviceQuery.isError || records.length === 0) {
      return (
        <QueryStatus
          queries={[deviceQuery]}
          isLoading={deviceQuery.isPending || serverQuery.isLoading}
          emptyState={
            <EmptyState
              icon={ReceiptText}
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          }
        />
      );
    }
    return (
      <FlashList
        data={items}
        // No row is focusable, so a keyboard could not scroll the list otherwise.
        tabIndex={0}
        keyExtractor={(item) => ('month' in item ? item.month : item.id)}
        getItemType={(item) => ('month' in item ? 'month' : 'record')}
        renderItem={({ item }) =>
          'month' in item ? <MonthHeading month={item} /> : <RecordRow record={item} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          <Section>
            <Text variant="caption" color="textMuted">
              {t('history.notice')}
            </Text>
          </Section>
        }
      />
    );
  }

  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      footer={
        records.length > 0 && (
          <Button label={t('history.export')} icon={Download} onPress={exportAction.run} />
        )
      }
    >
      {serverQuery.isError && (
        <Section>
          <Banner
            message={t('history.incomplete')}
            action={{ label: t('common:actions.retry'), onPress: () => void serverQuery.refetch() }}
          />
        </Section>
      )}
      {renderContent()}
    </Screen>
  );
}
