import { multiPolygonSchema } from '@guide/core/geo';
import type { ParkingZoneInput } from '@guide/core/parking';
import { MAP_COLORS } from '@guide/design/map-style';
import { Button, Group, Input, Stack, Textarea, useComputedColorScheme } from '@mantine/core';
import type { Map as MapLibre } from 'maplibre-gl';
import { useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TerraDraw } from 'terra-draw';
import { z } from 'zod';
import { fitPositions } from '../../../map';
import { MapFrame, MapSearch } from '../shared';
import {
  convertToFeatures,
  convertToPolygons,
  startPolygonEditor,
  type Polygons,
} from './polygon-editor';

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
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const [editor, setEditor] = useState<TerraDraw>();
  const [geometryJson, setGeometryJson] = useState('');
  const mapRef = useRef<MapLibre>(null);
  const setPolygons = (coordinates: Polygons) =>
    field.onChange({ type: 'MultiPolygon', coordinates });

  function showPolygons(polygons: Polygons, target = editor): void {
    if (!target || !mapRef.current) return;
    target.clear();
    target.addFeatures(convertToFeatures(polygons));
    target.clearUndoRedoHistory();
    const positions = polygons.flat(2).map(([lon, lat]) => ({ lat, lon }));
    fitPositions(mapRef.current, positions, { animate: false });
  }

  function startEditor(map: MapLibre): void {
    if (mapRef.current === map) return;
    mapRef.current = map;
    const newEditor = startPolygonEditor(map, MAP_COLORS[colorScheme]);
    showPolygons(field.value.coordinates, newEditor);
    newEditor.on('history', () => setPolygons(convertToPolygons(newEditor.getSnapshot())));
    setEditor(newEditor);
  }

  function replacePolygons(polygons: Polygons | null, json: string): void {
    setGeometryJson(json);
    if (!polygons) return;
    showPolygons(polygons);
    setPolygons(polygons);
  }

  const buttonProps = { variant: 'default', size: 'sm', disabled: !editor };
  return (
    <Stack gap="xs">
      <Input.Wrapper
        size="md"
        label={t('zones.boundary')}
        labelElement="div"
        description={t('zones.drawHint')}
        error={fieldState.error && t('zones.invalidBoundary')}
      >
        {/* A change of style would remove the editor's layers. */}
        <MapFrame key={colorScheme} onStyleData={({ target }) => startEditor(target)}>
          {field.value.coordinates.length === 0 && <MapSearch />}
        </MapFrame>
      </Input.Wrapper>
      <Group gap="xs">
        <Button {...buttonProps} ref={field.ref} onClick={() => replacePolygons([], '')}>
          {t('zones.redraw')}
        </Button>
        <Button {...buttonProps} onClick={() => editor?.undo()}>
          {t('zones.undo')}
        </Button>
      </Group>
      <Textarea
        label={t('zones.geometry')}
        value={geometryJson}
        error={geometryJson !== '' && !parseGeometry(geometryJson) && t('zones.invalidGeometry')}
        onChange={({ currentTarget: { value } }) => replacePolygons(parseGeometry(value), value)}
      />
    </Stack>
  );
}
