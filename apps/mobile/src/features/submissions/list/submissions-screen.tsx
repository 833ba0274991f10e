import { roadEventRoutes } from '@guide/core/road-events';
import { MINUTE_MS } from '@guide/core/time';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { EmptyState, Screen, SectionHeading } from '../../../ui';
import { MemberGate } from '../../account';
import { AddPlaceButton } from '../proposal/add-place-button';
import { useOwnSubmissions } from '../use-own-submissions';
import { usePolledQuery } from '../use-polled-query';
import { QueryStatus } from './query-status';
import { RoadReportRow } from './road-report-row';
import { SubmissionList } from './submission-list';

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
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const { submissions, query } = useOwnSubmissions();
  const reportQuery = usePolledQuery(['own-road-events'], (api) =>
    api.request(roadEventRoutes.listOwnEvents, {}),
  );
  const reports = reportQuery.data?.events ?? [];
  return (
    <Screen title={t('title')} footer={<AddPlaceButton variant="primary" />}>
      <QueryStatus
        queries={[query, reportQuery]}
        hasContent={submissions.length + reports.length > 0}
        emptyState={
          <EmptyState icon={Inbox} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <SubmissionList title={t('sections.moderated')} submissions={submissions} />
      {reports.length > 0 && <SectionHeading title={t('sections.roadReports')} />}
      {reports.map((event) => (
        <RoadReportRow key={event.id} event={event} timeMs={timeMs} />
      ))}
    </Screen>
  );
}
