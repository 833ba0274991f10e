import { coordinatesSchema, type Coordinates } from '@guide/core/geo';
import { convertLatitude, convertLongitude, isSwappedPosition } from '@guide/core/text-values';
import type { LegendKind } from '@guide/design/map-style';
import { SimpleGrid, Text } from '@mantine/core';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MovablePin, useMap } from '../../../map';
import { HeadingArrow, MapFrame, MapSearch } from '../shared';
import { NumberField } from './fields';

/** Six decimal places are about 10 cm. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

/** Centres the map on `position` only when that is outside the viewport. */
function PositionAutoPan({ position: { lat, lon } }: { position: Coordinates }) {
  const map = useMap();
  useEffect(() => {
    if (map && !map.getBounds().contains({ lat, lon })) map.jumpTo({ center: { lat, lon } });
  }, [map, lat, lon]);
  return null;
}

/** Edits `lat` and `lon` of the enclosing form, on the map or as numbers. */
export function PositionFields({
  kind,
  headingDegrees,
}: {
  kind: LegendKind;
  headingDegrees?: number;
}) {
  const { t } = useTranslation('backOffice');
  const { control, setValue } = useFormContext<Coordinates>();
  const position = coordinatesSchema.safeParse(useWatch({ control })).data;

  function setPosition(newPosition: Coordinates): void {
    for (const name of ['lat', 'lon'] as const) {
      setValue(name, roundDegrees(newPosition[name]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <div>
        <MapFrame initialCenter={position}>
          <MapSearch />
          <MovablePin kind={kind} value={position} onChange={setPosition} />
          {position && <PositionAutoPan position={position} />}
          {position && typeof headingDegrees === 'number' && (
            <HeadingArrow position={position} headingDegrees={headingDegrees} />
          )}
        </MapFrame>
        <Text size="sm" c="dimmed">
          {t('fields.positionHint')}
        </Text>
      </div>
      <SimpleGrid cols={2}>
        <NumberField
          control={control}
          name="lat"
          label={t('fields.lat')}
          convertText={convertLatitude}
          unreadableMessage={t('validation.degrees')}
          invalidMessage={
            position && isSwappedPosition(position) ? t('validation.swapped') : undefined
          }
        />
        <NumberField
          control={control}
          name="lon"
          label={t('fields.lon')}
          convertText={convertLongitude}
          unreadableMessage={t('validation.degrees')}
        />
      </SimpleGrid>
    </>
  );
}
