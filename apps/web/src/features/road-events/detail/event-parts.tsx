import { condenseParts, getDirectionName, type RoadEventPart } from '@guide/core/road-events';
import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../../i18n/format-period';
import { useFormatter } from '../../../i18n/use-language';
import { SectionHeading } from '../../../ui';

function EventPart({
  street,
  heading,
  speedLimit,
  note,
  validFrom,
  validTo,
  isFixed,
}: RoadEventPart) {
  const { t } = useTranslation('roadEvents');
  const formatter = useFormatter();
  return (
    <div>
      <Text fw={500}>
        {street && `${formatter.formatRoadName(street)} · `}
        {t(`directions.${getDirectionName(heading)}`)}
        {speedLimit && ` · ${speedLimit} km/h`}
      </Text>
      <Text size="sm" c="dimmed">
        {validTo || !isFixed ? formatPeriod(formatter, validFrom, validTo) : t('badges.fixed')}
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
      {condenseParts(parts).map((part, index) => (
        <EventPart key={index} {...part} />
      ))}
    </Stack>
  );
}
