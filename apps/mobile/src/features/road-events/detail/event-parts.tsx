import { condenseParts, getDirectionName, type RoadEventPart } from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { ListRow, SectionHeading, Text } from '../../../ui';

/** Lists each street, direction and period that the merged reports of an event state. */
export function EventParts({ parts }: { parts: RoadEventPart[] }) {
  const { t } = useTranslation('roadEvents');
  const { formatDeadline } = useCompactDateFormatter();
  const { formatRoadName } = useFormatter();
  const joinTexts = (...texts: unknown[]) => texts.filter(Boolean).join(' · ');
  const formatPeriod = ({ validFrom, validTo, isFixed }: RoadEventPart) =>
    validTo || !isFixed
      ? [validFrom, validTo].map((time) => time && formatDeadline(Date.parse(time))).join(' – ')
      : t('badges.fixed');

  return (
    <>
      <SectionHeading title={t('detail.parts')} />
      {condenseParts(parts).map((part, index) => (
        <ListRow
          key={index}
          title={joinTexts(
            formatRoadName(part.street),
            t(`directions.${getDirectionName(part.heading)}`),
          )}
          subtitle={joinTexts(formatPeriod(part), part.speedLimit && `${part.speedLimit} km/h`)}
        >
          {part.note ? <Text>{part.note}</Text> : null}
        </ListRow>
      ))}
    </>
  );
}
