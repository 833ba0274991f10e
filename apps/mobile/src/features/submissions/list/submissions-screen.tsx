import { FlashList } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryStatus, Screen, SectionHeading } from '../../../ui';
import { MemberGate } from '../../account';
import { useRoadEventTime, type OwnReport } from '../../road-events';
import type { OwnSubmission } from '../own-submission';
import { AddPlaceButton } from '../proposal/add-place-button';
import { useOwnSubmissions } from '../use-own-submissions';
import { RoadReportRow } from './road-report-row';
import { SubmissionRow } from './submission-row';
import { useSubmissionSheet } from './submission-sheet';
import { useOwnReports } from './use-own-reports';

/** A string is a section heading. */
type ListItem = string | OwnSubmission | OwnReport;

function createSectionItems(title: string, items: readonly ListItem[]): ListItem[] {
  return items.length > 0 ? [title, ...items] : [];
}

function getItemType(item: ListItem): string {
  if (typeof item === 'string') return 'heading';
  return 'content' in item ? 'submission' : 'road-event';
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : `${getItemType(item)}:${item.id}`;
}

export function SubmissionsScreen() {
  const { t } = useTranslation('submissions');
  return (
    <MemberGate title={t('title')} icon={Inbox} message={t('signIn')}>
      <MemberSubmissions />
    </MemberGate>
  );
}

function MemberSubmissions() {
  const { t } = useTranslation('submissions');
  const { timeMs } = useRoadEventTime();
  const { submissions, query } = useOwnSubmissions();
  const { reports, query: reportQuery } = useOwnReports();
  const { sheet, openSheet } = useSubmissionSheet(submissions);
  const items = [
    ...createSectionItems(t('sections.moderated'), submissions),
    ...createSectionItems(t('sections.roadReports'), reports),
  ];

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') return <SectionHeading title={item} />;
    if ('content' in item) return <SubmissionRow submission={item} onSelect={openSheet} />;
    return <RoadReportRow report={item} timeMs={timeMs} />;
  }

  const queryStatus = (
    <QueryStatus
      queries={[query, reportQuery]}
      hasContent={items.length > 0}
      emptyState={<EmptyState icon={Inbox} title={t('empty.title')} message={t('empty.message')} />}
    />
  );
  return (
    <Screen
      title={t('title')}
      isScrollable={items.length === 0}
      footer={<AddPlaceButton variant="primary" />}
    >
      {items.length === 0 ? (
        queryStatus
      ) : (
        <FlashList
          data={items}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          renderItem={renderItem}
          ListHeaderComponent={queryStatus}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {sheet}
    </Screen>
  );
}
