import type { Coordinates } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import { Button, Group, Input } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Crosshair, LocateFixed } from 'lucide-react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MapPortal, MovablePin, STREET_ZOOM, useMap } from '../../../map';
import type { ReportFormValues } from './report-form-schema';

const GEOLOCATION_OPTIONS = { enableHighAccuracy: true, timeout: 15 * SECOND_MS };

function getDevicePosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      GEOLOCATION_OPTIONS,
    ),
  );
}

export function PositionField() {
  const { t } = useTranslation('roadEvents');
  const map = useMap();
  const type = useWatch<ReportFormValues, 'type'>({ name: 'type' });
  const { field, fieldState } = useController<ReportFormValues, 'position'>({ name: 'position' });

  // Alerts depend on the matched street, which is identifiable only from `STREET_ZOOM`.
  function setPosition(position: Coordinates): void {
    field.onChange(position);
    if (map && (map.getZoom() < STREET_ZOOM || !map.getBounds().contains(position))) {
      map.easeTo({ center: position, zoom: STREET_ZOOM });
    }
  }

  function choosePosition(position: Coordinates): void {
    geolocation.reset();
    setPosition(position);
  }

  const geolocation = useMutation({ mutationFn: getDevicePosition, onSuccess: setPosition });
  const coordinates = field.value && `${field.value.lat.toFixed(5)}, ${field.value.lon.toFixed(5)}`;

  return (
    <Input.Wrapper
      size="md"
      labelElement="div"
      label={t('fields.location')}
      description={
        coordinates ? t('report.positionChosen', { coordinates }) : t('report.positionHint')
      }
      error={
        geolocation.isError
          ? t('report.geolocationFailed')
          : fieldState.error && t('report.missingPosition')
      }
    >
      <MapPortal>
        <MovablePin kind={`event:${type}`} value={field.value} onChange={choosePosition} />
      </MapPortal>
      <Group gap="xs" my={6}>
        <Button
          ref={field.ref}
          flex="auto"
          px="xs"
          variant="default"
          leftSection={<LocateFixed size={18} />}
          loading={geolocation.isPending}
          onClick={() => geolocation.mutate()}
        >
          {t('report.useOwnPosition')}
        </Button>
        {map && (
          <Button
            flex="auto"
            px="xs"
            variant="default"
            leftSection={<Crosshair size={18} />}
            onClick={() => choosePosition({ lat: map.getCenter().lat, lon: map.getCenter().lng })}
          >
            {t('report.useMapCenter')}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
