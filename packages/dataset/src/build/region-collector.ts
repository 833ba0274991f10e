import { offsetCoordinates, type Coordinates, type MultiPolygon } from '@guide/core/geo';
import type { SettlementLookup } from '@guide/streets/encoder';
import type { SourceSettlement } from '../dataset-files';
import { createAreaIndex } from './area-index';
import { classifyArea } from './base-map-tags';
import { getCenter, simplifyArea } from './geometry';
import { parseCountTag, type OsmFeature } from './osm-feature';

const COUNTRY_ADMIN_LEVEL = '2';
const SETTLEMENT_ADMIN_LEVEL = '8';
/** About 20 m. */
const BOUNDARY_TOLERANCE_DEGREES = 0.0002;
/** About 100 m: the app reads the coverage at every launch. */
const COVERAGE_TOLERANCE_DEGREES = 0.001;
/** Land use is often mapped block by block, which leaves the streets between the blocks out. */
const BUILT_UP_MARGIN_METERS = 40;
const MARGIN_HEADINGS_DEGREES = [0, 90, 180, 270];

export const REGION_AREA_TAGS = [`admin_level=${COUNTRY_ADMIN_LEVEL},${SETTLEMENT_ADMIN_LEVEL}`];

/** Collects countries, settlements and built-up areas. */
export function createRegionCollector() {
  const countries: MultiPolygon[] = [];
  const builtUpAreas: MultiPolygon[] = [];
  const settlementAreas: { name: string; boundary: MultiPolygon }[] = [];
  const settlementCenters: Omit<SourceSettlement, 'boundary'>[] = [];

  function createSettlementIndex() {
    const findAreaIndex = createAreaIndex(settlementAreas.map(({ boundary }) => boundary));
    return (position: Coordinates) => settlementAreas[findAreaIndex(position) ?? -1];
  }

  return {
    addFeature({ tags, geometry }: OsmFeature): void {
      const { name } = tags;
      if (geometry.type === 'Point' && tags.place && name) {
        const population = parseCountTag(tags.population) ?? 0;
        settlementCenters.push({ name, ...getCenter(geometry), population });
      }
      if (geometry.type !== 'MultiPolygon') return;
      if (classifyArea(tags)?.kind === 'residential') builtUpAreas.push(geometry);
      if (tags.boundary !== 'administrative') return;
      if (tags.admin_level === COUNTRY_ADMIN_LEVEL) countries.push(geometry);
      if (tags.admin_level === SETTLEMENT_ADMIN_LEVEL && name) {
        settlementAreas.push({ name, boundary: geometry });
      }
    },

    createSettlementLookup(): SettlementLookup {
      const findSettlementArea = createSettlementIndex();
      const findBuiltUpAreaIndex = createAreaIndex(builtUpAreas);
      const isInBuiltUpArea = (position: Coordinates) =>
        findBuiltUpAreaIndex(position) !== undefined;
      return {
        findSettlementName: (position) => findSettlementArea(position)?.name,
        isBuiltUp: (position) =>
          isInBuiltUpArea(position) ||
          MARGIN_HEADINGS_DEGREES.some((heading) =>
            isInBuiltUpArea(offsetCoordinates(position, heading, BUILT_UP_MARGIN_METERS)),
          ),
      };
    },

    listSettlements(): SourceSettlement[] {
      const findSettlementArea = createSettlementIndex();
      const centerByArea = new Map(
        settlementCenters
          .map((center) => [findSettlementArea(center), center] as const)
          .filter(([area, center]) => area?.name === center.name),
      );
      return settlementAreas.map((area) => ({
        ...(centerByArea.get(area) ?? {
          name: area.name,
          ...getCenter(area.boundary),
          population: 0,
        }),
        boundary: simplifyArea(area.boundary, BOUNDARY_TOLERANCE_DEGREES),
      }));
    },

    /** Returns the countries whose whole border is in the source, or `null` if there is none. */
    findCoverage(): MultiPolygon | null {
      if (countries.length === 0) return null;
      const coordinates = countries.flatMap((country) => country.coordinates);
      return simplifyArea({ type: 'MultiPolygon', coordinates }, COVERAGE_TOLERANCE_DEGREES);
    },
  };
}
