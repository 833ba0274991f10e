import { mapReleaseRoutes, type MapStatus } from '@guide/core/contracts/map-release';
import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { Alert } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-language';
import { QueryState } from '../../ui';
import { useRouteQuery } from './shared';

function MapStatusAlert({ dataDate, publishedAt, ageSeconds, isStale }: MapStatus) {
  const { t } = useTranslation('backOffice');
  const { formatAge, formatDate, formatDateTime } = useFormatter();
  const age = formatAge(ageSeconds * SECOND_MS);
  return (
    <Alert
      role="status"
      color={isStale ? 'warning' : 'primary'}
      title={
        dataDate
          ? t('sources.map.title', { date: formatDate(Date.parse(dataDate)), age })
          : t('sources.map.undatedTitle', { age })
      }
    >
      {isStale
        ? t('sources.map.stale')
        : t('sources.map.published', { time: formatDateTime(Date.parse(publishedAt)) })}
    </Alert>
  );
}

export function MapAge() {
  const { t } = useTranslation('backOffice');
  const query = useRouteQuery(mapReleaseRoutes.getStatus, {}, { refetchInterval: MINUTE_MS });
  return (
    <QueryState query={query}>
      {({ status }) =>
        status ? (
          <MapStatusAlert {...status} />
        ) : (
          <Alert role="status" color="warning">
            {t('sources.map.missing')}
          </Alert>
        )
      }
    </QueryState>
  );
}
