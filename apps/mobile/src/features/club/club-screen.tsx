import type { CardProgram } from '@guide/core/club';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCardPrograms } from '../../hooks/use-card-programs';
import { usePolledQuery } from '../../hooks/use-polled-query';
import { useRuntime } from '../../hooks/use-runtime';
import { Button, ChipGroup, EmptyState, QueryStatus, Screen, Section, Text } from '../../ui';
import { isOpenRequest, type OwnCardRequest } from './card-request-service';
import { useCardRequestService } from './context';
import { PartnerList } from './partner-list';
import { ProgramCard } from './program-card';
import {
  EarlierRequests,
  LatestRequest,
  OpenRequestActions,
  RejectedChanges,
} from './request-status';

/** Leads with the member's latest request, followed by what the club offers. */
export function ClubScreen() {
  const { t } = useTranslation('club');
  const { publicData } = useRuntime();
  const service = useCardRequestService();
  const [latestRequest, ...earlierRequests] = useStore(service.store, (state) => state.requests);
  const query = usePolledQuery(['club'], () =>
    Promise.all([service.synchronizeData(), publicData.cardPrograms.synchronizeData()]).then(
      () => null,
    ),
  );
  const programs = useCardPrograms().filter(({ isExternal }) => !isExternal);
  const [selectedId = latestRequest?.cardProgramId, setSelectedId] = useState<string>();
  const program = programs.find(({ id }) => id === selectedId) ?? programs[0];
  // These statuses already say that the connection is missing.
  const isWaiting = latestRequest?.status === 'queued' || latestRequest?.status === 'cancelling';

  return (
    <Screen
      title={t('title')}
      footer={
        latestRequest && isOpenRequest(latestRequest) ? (
          <OpenRequestActions requestId={latestRequest.id} />
        ) : (
          program && <RequestButton program={program} latestRequest={latestRequest} />
        )
      }
    >
      <QueryStatus
        queries={isWaiting ? [] : [query]}
        hasContent={Boolean(latestRequest ?? program)}
        emptyState={
          <EmptyState icon={BadgePercent} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <RejectedChanges />
      {latestRequest && <LatestRequest request={latestRequest} />}
      {program && (
        <>
          <Section>
            {programs.length > 1 && (
              <ChipGroup
                label={t('title')}
                options={programs.map(({ id, name }) => ({ value: id, label: name }))}
                value={program.id}
                onChange={setSelectedId}
              />
            )}
            <ProgramCard program={program} />
            {!latestRequest && <Text color="textMuted">{t('introduction')}</Text>}
          </Section>
          <PartnerList key={program.id} programId={program.id} />
        </>
      )}
      <EarlierRequests requests={earlierRequests} />
    </Screen>
  );
}

function RequestButton({
  program,
  latestRequest,
}: {
  program: CardProgram;
  latestRequest?: OwnCardRequest;
}) {
  const { t } = useTranslation('club');
  const hasCard =
    latestRequest?.status === 'sent' && (latestRequest.cardProgramId ?? program.id) === program.id;
  return (
    <Button
      variant={hasCard ? 'text' : 'primary'}
      label={t(hasCard ? 'actions.requestAgain' : 'actions.request')}
      onPress={() =>
        router.push({ pathname: '/card-request/form', params: { cardProgramId: program.id } })
      }
    />
  );
}
