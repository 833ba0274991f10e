import { isTariffCurrent, type ZoneTerms } from '@guide/core/parking';
import { hasDiscount, type Place } from '@guide/core/places';
import { MINUTE_MS } from '@guide/core/time';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { Badge, CategoryIcon, ListRow, Text } from '../../../ui';
import { formatCarParkTariff, getPlaceName, openPlace, usePlaceAddress } from '../../places';
import { useQuoteFormatter } from '../use-quote-formatter';
import type { ParkingOption } from './parking-options';

/** `formatDistance` rounds a shorter distance to 0 m. */
const MIN_DISTANCE_METERS = 5;

type ComparisonProps = Pick<
  ComponentProps<typeof ListRow>,
  'value' | 'secondaryValue' | 'children'
>;

function StreetRow({
  zone,
  timeMs,
  children,
  ...rowProps
}: ComparisonProps & { zone: ZoneTerms; timeMs: number }) {
  const { t } = useTranslation('parking');
  const { formatDuration, formatMonth, formatPrice } = useFormatter();
  const { code, maxMinutes, dataDate } = zone;
  const terms = [
    t('tariff.perHour', { price: formatPrice(zone.tariffPerHour) }),
    maxMinutes && t('answer.limit', { duration: formatDuration(maxMinutes * MINUTE_MS) }),
  ];
  return (
    <ListRow
      {...rowProps}
      leading={<CategoryIcon kind="car" />}
      title={t('nearby.street', { zoneCode: code })}
      subtitle={terms.filter(Boolean).join(' · ')}
    >
      {!isTariffCurrent(zone, timeMs) && (
        <Text variant="caption" color="warning">
          {dataDate
            ? t('nearby.oldData', { month: formatMonth(Date.parse(dataDate)) })
            : t('nearby.undatedData')}
        </Text>
      )}
      {children}
    </ListRow>
  );
}

function CarParkRow({ place, ...rowProps }: ComparisonProps & { place: Place }) {
  const { t } = useTranslation('parking');
  const { t: translatePlaces } = useTranslation('places');
  const address = usePlaceAddress(place);
  const details = [
    formatCarParkTariff(place, translatePlaces, useFormatter()),
    hasDiscount(place) && t('nearby.withDiscount'),
    place.isSample && t('nearby.sample'),
  ];
  return (
    <ListRow
      {...rowProps}
      leading={<CategoryIcon kind="place:carpark" />}
      title={place.name || address || getPlaceName(place, translatePlaces)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => openPlace(place.id)}
    />
  );
}

interface ParkingOptionRowProps {
  option: ParkingOption;
  isCheapest: boolean;
  timeMs: number;
}

export function ParkingOptionRow({ option, isCheapest, timeMs }: ParkingOptionRowProps) {
  const { t } = useTranslation('parking');
  const formatQuote = useQuoteFormatter();
  const { formatDistance } = useFormatter();
  const { distanceMeters, restriction, isOutdated } = option;
  const quote = restriction ? null : option.quote;
  const distance =
    distanceMeters < MIN_DISTANCE_METERS ? t('nearby.noWalk') : formatDistance(distanceMeters);
  const freeText = t(isOutdated ? 'cost.probablyFree' : 'cost.free');
  const cost = quote && (quote.cost === 0 ? freeText : formatQuote(quote, !isOutdated));
  const comparison = {
    value: cost ?? distance,
    secondaryValue: cost ? distance : undefined,
    children: (
      <>
        {isCheapest && <Badge tone="success" label={t('nearby.cheapest')} />}
        {restriction && <Badge tone="danger" label={t(`nearby.restrictions.${restriction}`)} />}
      </>
    ),
  };
  return 'zone' in option ? (
    <StreetRow {...comparison} zone={option.zone} timeMs={timeMs} />
  ) : (
    <CarParkRow {...comparison} place={option.place} />
  );
}
