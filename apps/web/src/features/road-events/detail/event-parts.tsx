import { getDirectionName, type RoadEventPart } from '@guide/core/road-events';
import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { SectionHeading } from '../../../ui';

function EventPart({ street, heading, speedLimit, note, validFrom, validTo }: RoadEventPart) {
  const { t } = useTranslation('roadEvents');
  const { formatDateTime } = useFormatter();
  return (
    <div>
      <Text fw={500}>
        {street && `${street} · `}
        {t(`directions.${getDirectionName(heading)}`)}
        {speedLimit && ` · ${speedLimit} km/h`}
      </Text>
      <Text size="sm" c="dimmed">
        {validTo
          ? `${formatDateTime(Date.parse(validFrom))} – ${formatDateTime(Date.parse(validTo))}`
          : t('badges.fixed')}
      </Text>
      {note && <Text>{note}</Text>}
    </div>
  );
}

/** Lists each street, direction and period that the merged reports of an event state. */
export function EventParts({ parts }: { parts: RoadEventPart[] }) {
  const { t } = useTranslation('roadEvents');
  return (
    <Stack component="section" gap="xs">
      <SectionHeading>{t('detail.parts')}</SectionHeading>
      {parts.map((part, index) => (
        <EventPart key={index} {...part} />
      ))}
    </Stack>
  );
}
