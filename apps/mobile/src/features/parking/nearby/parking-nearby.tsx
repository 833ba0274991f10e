import type { Coordinates } from '@guide/core/geo';
import { HOUR_MS } from '@guide/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useFormatter } from '../../../hooks/use-formatter';
import { Banner, ChipField, Section, Text } from '../../../ui';
import { usePlaceQuery } from '../../places';
import { useRuleIndex, useSwappedDays, useZoneIndex } from '../use-parking-state';
import { ParkingOptionRow } from './parking-option-row';
import { findCheapestOption, listParkingOptions } from './parking-options';

const STAY_HOUR_COUNTS = [1, 2, 3, 8];
const DEFAULT_STAY_HOUR_COUNT = 2;
const CAR_PARK_RADIUS_METERS = 800;
const MAX_CANDIDATE_COUNT = 60;
/** A pedestrian street or a park lies outside the zone around it. */
const STREET_RADIUS_METERS = 200;

interface ParkingNearbyProps {
  /** With the `placeId` of a car park, the section lists its alternatives. */
  destination: Coordinates & { placeId?: string };
}

/** Compares the street zone and the car parks around `destination`, for a stay from now. */
export function ParkingNearby({ destination: { lat, lon, placeId } }: ParkingNearbyProps) {
  const { t } = useTranslation(['parking', 'common']);
  const { formatDuration } = useFormatter();
  const timeMs = useCurrentTimeMs();
  const ruleIndex = useRuleIndex();
  const [hourCount, setHourCount] = useState(DEFAULT_STAY_HOUR_COUNT);
  const match = useZoneIndex().findNearestZone({ lat, lon }, STREET_RADIUS_METERS);
  const query = usePlaceQuery(['parking-nearby', lat, lon], (places) =>
    places.findPlaces({
      origin: { lat, lon },
      category: 'carpark',
      radiusMeters: CAR_PARK_RADIUS_METERS,
      limit: MAX_CANDIDATE_COUNT,
    }),
  );
  const options = listParkingOptions(
    {
      street: match && { ...match, zone: ruleIndex.getTerms(match.zone, timeMs) },
      carParks: (query.data ?? []).filter(({ place }) => place.id !== placeId),
    },
    { startMs: timeMs, endMs: timeMs + hourCount * HOUR_MS },
    useSwappedDays(),
  );
  const cheapestOption = findCheapestOption(options);

  return (
    <>
      <Section title={t('nearby.title')}>
        {options.some(({ quote }) => quote) && (
          <ChipField
            label={t('nearby.stay')}
            options={STAY_HOUR_COUNTS.map((value) => ({
              value,
              label: formatDuration(value * HOUR_MS),
            }))}
            value={hourCount}
            onChange={setHourCount}
          />
        )}
        {!match && query.isSuccess && (
          <Text color="textMuted">{t(options.length > 0 ? 'nearby.noZone' : 'nearby.empty')}</Text>
        )}
        {query.isError && (
          <Banner
            message={t('common:errors.unknown')}
            action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
          />
        )}
      </Section>
      {options.map((option) => (
        <ParkingOptionRow
          key={'place' in option ? option.place.id : option.zone.code}
          option={option}
          isCheapest={option === cheapestOption}
          timeMs={timeMs}
        />
      ))}
    </>
  );
}
