import { multiPolygonSchema } from '@guide/core/geo';
import type { ParkingZoneInput } from '@guide/core/parking';
import { Button, Group, Input, Stack, Textarea } from '@mantine/core';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MapFrame, MapSearch } from '../shared';
import { createPolygons, listVertices, PolygonEditor, type Polygons } from './polygon-editor';

const geometrySchema = z.union([
  multiPolygonSchema.transform(({ coordinates }) => coordinates),
  z
    .object({
      type: z.literal('Polygon'),
      coordinates: multiPolygonSchema.shape.coordinates.element,
    })
    .transform(({ coordinates }) => [coordinates]),
]);

function parseGeometry(json: string): Polygons | null {
  try {
    return geometrySchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function PolygonField({ control }: { control: Control<ParkingZoneInput> }) {
  const { t } = useTranslation('backOffice');
  const { field, fieldState } = useController({ control, name: 'polygon' });
  const polygons = field.value.coordinates;
  const [isDrawing, setIsDrawing] = useState(polygons.length === 0);
  const [geometryJson, setGeometryJson] = useState('');
  const setPolygons = (coordinates: Polygons) => field.onChange({ ...field.value, coordinates });

  function startDrawing(): void {
    setIsDrawing(true);
    setGeometryJson('');
    setPolygons([]);
  }

  function applyGeometry(json: string): void {
    setGeometryJson(json);
    const pastedPolygons = parseGeometry(json);
    if (!pastedPolygons) return;
    setIsDrawing(false);
    setPolygons(pastedPolygons);
  }

  return (
    <Stack gap="xs">
      <Input.Wrapper
        size="md"
        label={t('zones.boundary')}
        labelElement="div"
        description={t(isDrawing ? 'zones.drawHint' : 'zones.dragHint')}
        error={fieldState.error && t('zones.invalidBoundary')}
      >
        <MapFrame>
          {isDrawing && <MapSearch />}
          {/* A new key fits the view to pasted geometry. */}
          <PolygonEditor
            key={geometryJson}
            polygons={polygons}
            isDrawing={isDrawing}
            onChange={setPolygons}
          />
        </MapFrame>
      </Input.Wrapper>
      <Group gap="xs">
        <Button variant="default" size="sm" onClick={startDrawing}>
          {t('zones.redraw')}
        </Button>
        {isDrawing && (
          <Button
            variant="default"
            size="sm"
            onClick={() => setPolygons(createPolygons(listVertices(polygons).slice(0, -1)))}
          >
            {t('zones.undoVertex')}
          </Button>
        )}
      </Group>
      <Textarea
        label={t('zones.geometry')}
        value={geometryJson}
        error={geometryJson !== '' && !parseGeometry(geometryJson) && t('zones.invalidGeometry')}
        onChange={(event) => applyGeometry(event.currentTarget.value)}
      />
    </Stack>
  );
}
