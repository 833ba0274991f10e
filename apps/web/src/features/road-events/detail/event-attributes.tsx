import { getDirectionName, type RoadEvent } from '@guide/core/road-events';
import { Box, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import classes from '../road-events.module.css';

function Attribute({ label, value }: { label: string; value: string | number | undefined }) {
  if (value === undefined) return null;
  return (
    <div className={classes.fact}>
      <Text component="dt" c="dimmed">
        {label}
      </Text>
      <Text component="dd" fw={500} ta="right">
        {value}
      </Text>
    </div>
  );
}

export function EventAttributes({ event }: { event: RoadEvent }) {
  const { t } = useTranslation('roadEvents');
  const { formatDateTime, formatDistance } = useFormatter();
  const formatInstant = (timestamp?: string) => timestamp && formatDateTime(Date.parse(timestamp));
  const direction = getDirectionName(event.heading);
  return (
    <div>
      <Box component="dl" m={0}>
        <Attribute label={t('fields.source')} value={event.source} />
        {event.isApproximate && (
          <Attribute label={t('fields.precision')} value={t('fields.approximate')} />
        )}
        <Attribute
          label={t('fields.extent')}
          value={event.extentMeters && formatDistance(event.extentMeters)}
        />
        {!event.parts && (
          <Attribute label={t('fields.direction')} value={t(`directions.${direction}`)} />
        )}
        <Attribute
          label={t('fields.speedLimit')}
          value={event.speedLimit && `${event.speedLimit} km/h`}
        />
        <Attribute
          label={t(event.isFixed ? 'fields.knownSince' : 'fields.start')}
          value={formatInstant(event.validFrom)}
        />
        <Attribute label={t('fields.expiry')} value={formatInstant(event.validTo)} />
        <Attribute label={t('fields.lastConfirmed')} value={formatInstant(event.lastConfirmedAt)} />
        {event.confirmations + event.goneVotes > 0 && (
          <>
            <Attribute label={t('fields.confirmations')} value={event.confirmations} />
            <Attribute label={t('fields.goneVotes')} value={event.goneVotes} />
          </>
        )}
      </Box>
      <Text size="sm" c="dimmed" mt="xs">
        {t('detail.timeZone')}
      </Text>
    </div>
  );
}
