import type { Coordinates } from '@guide/core/geo';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseMap, MapMarker, SettlementSearch, useMap } from '../../../map';
import classes from '../back-office.module.css';

export function MapFrame(props: Omit<ComponentProps<typeof BaseMap>, 'label'>) {
  const { t } = useTranslation('backOffice');
  return (
    <div className={classes.mapFrame}>
      <BaseMap label={t('fields.map')} {...props} />
    </div>
  );
}

export function MapSearch() {
  return (
    <div className={classes.mapSearch}>
      <SettlementSearch />
    </div>
  );
}

/** Centres the map on `position` whenever that changes. */
export function MapFocus({ position: { lat, lon } }: { position: Coordinates }) {
  const map = useMap();
  useEffect(() => {
    map?.jumpTo({ center: { lat, lon } });
  }, [map, lat, lon]);
  return null;
}

/** An arrow from `position` towards `headingDegrees`, the direction of the affected traffic. */
export function HeadingArrow({
  position,
  headingDegrees,
}: {
  position: Coordinates;
  headingDegrees: number;
}) {
  return (
    <MapMarker position={position} rotation={headingDegrees}>
      <svg width={128} height={128} viewBox="-64 -64 128 128" aria-hidden>
        <path d="M0-62 11-42H4V0h-8v-42h-7z" fill="var(--mantine-color-text)" />
      </svg>
    </MapMarker>
  );
}
