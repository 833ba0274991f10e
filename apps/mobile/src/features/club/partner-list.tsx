import { getDistanceMeters } from '@guide/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { Button, QueryStatus, Section, SectionHeading, Text } from '../../ui';
import { PlaceRow, usePlaceQuery, useSearchOrigin } from '../places';

const PAGE_SIZE = 8;

/** The shops that accept the card of `programId`, nearest first. */
export function PartnerList({ programId }: { programId: string }) {
  const { t } = useTranslation('club');
  const timeMs = useCurrentTimeMs();
  const { origin, isUserPosition } = useSearchOrigin();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = usePlaceQuery(['card-partners', programId, origin, limit], (places) =>
    places.listCardPartners({ programId, origin, limit: limit + 1 }),
  );
  const partners = query.data ?? [];

  return (
    <>
      <SectionHeading title={t('partners.title')} />
      <QueryStatus
        queries={[query]}
        hasContent={partners.length > 0}
        emptyState={
          <Section>
            <Text color="textMuted">{t('partners.empty')}</Text>
          </Section>
        }
      />
      {partners.slice(0, limit).map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          distanceMeters={isUserPosition ? getDistanceMeters(origin, place) : undefined}
          timeMs={timeMs}
        />
      ))}
      {partners.length > limit && (
        <Button
          variant="text"
          label={t('partners.more')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
