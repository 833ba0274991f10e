import { getDistanceMeters, type Coordinates, type MultiPolygon } from '@guide/core/geo';
import { ROMAN_NUMERALS, splitAddressWords, type Locality } from '@guide/streets/addresses';
import type { SourceSettlement } from '../dataset-files';
import { createAreaIndex } from './area-index';
import { getCenter } from './geometry';
import { extractAliases, parseCountTag, type OsmFeature } from './osm-feature';

const DISTRICT_ADMIN_LEVEL = '9';
const SETTLEMENT_PLACES = ['city', 'town', 'village'];
const QUARTER_PLACES = ['borough', 'suburb', 'quarter', 'neighbourhood', 'hamlet'];
/** An extract that cuts a settlement has only its centre. Streets this close to it belong to it. */
const UNBOUNDED_SETTLEMENT_RADIUS_METERS = 5000;
/** Buda and Pest are no administrative units. Each is located at its central district. */
const CITY_SIDE_BY_DISTRICT = new Map([
  [1, 'Buda'],
  [5, 'Pest'],
]);

export const DISTRICT_AREA_TAGS = [`admin_level=${DISTRICT_ADMIN_LEVEL}`];

/** Returns 0 unless `name` is that of a district of Budapest, such as "XI. kerület". */
function parseDistrictNumber(name: string): number {
  const [numeral = '', noun] = splitAddressWords(name);
  return noun === 'kerulet' ? ROMAN_NUMERALS.indexOf(numeral) + 1 : 0;
}

/** The two middle digits of a Budapest postcode are the number of its district. */
function listDistrictPostcodes(name: string): number[] {
  return Array.from({ length: 10 }, (_, digit) => 1000 + 10 * parseDistrictNumber(name) + digit);
}

export function createSettlementLocality({
  name,
  lat,
  lon,
  population,
  aliases,
}: Omit<SourceSettlement, 'boundary'> & Pick<Locality, 'aliases'>): Locality {
  return { name, lat, lon, population, aliases, kind: 'settlement', postcodes: [] };
}

/** Collects the districts and quarters that an address can name besides its settlement. */
export function createLocalityCollector() {
  const districtAreas: { name: string; boundary: MultiPolygon }[] = [];
  const points: (Omit<SourceSettlement, 'boundary'> & { place: string; aliases: string[] })[] = [];

  return {
    addFeature({ tags, geometry }: OsmFeature): void {
      const { name, place = '' } = tags;
      if (!name) return;
      if (geometry.type === 'Point') {
        if (!SETTLEMENT_PLACES.includes(place) && !QUARTER_PLACES.includes(place)) return;
        const population = parseCountTag(tags.population) ?? 0;
        points.push({
          name,
          place,
          population,
          aliases: extractAliases(tags),
          ...getCenter(geometry),
        });
      } else if (geometry.type === 'MultiPolygon' && tags.admin_level === DISTRICT_ADMIN_LEVEL) {
        if (parseDistrictNumber(name) > 0) districtAreas.push({ name, boundary: geometry });
      }
    },

    createIndex(sourceSettlements: readonly SourceSettlement[]) {
      const findSettlementIndex = createAreaIndex(sourceSettlements.map((row) => row.boundary));
      const findDistrictIndex = createAreaIndex(districtAreas.map((row) => row.boundary));
      const settlements = sourceSettlements.map(createSettlementLocality);
      const unboundedSettlements = points
        .filter((point) => SETTLEMENT_PLACES.includes(point.place))
        .filter((point) => findSettlementIndex(point) === undefined)
        .map(createSettlementLocality);
      const unnamedSettlement = createSettlementLocality({
        name: '',
        lat: 0,
        lon: 0,
        population: 0,
      });

      function findUnboundedSettlement(position: Coordinates): Locality {
        let nearest = unnamedSettlement;
        let nearestMeters = UNBOUNDED_SETTLEMENT_RADIUS_METERS;
        for (const settlement of unboundedSettlements) {
          const distanceMeters = getDistanceMeters(position, settlement);
          if (distanceMeters < nearestMeters)
            [nearest, nearestMeters] = [settlement, distanceMeters];
        }
        return nearest;
      }
      const findSettlement = (position: Coordinates) =>
        settlements[findSettlementIndex(position) ?? -1] ?? findUnboundedSettlement(position);

      const districts = districtAreas.map(({ name, boundary }): Locality => {
        const center = getCenter(boundary);
        const parent = findSettlement(center);
        const { population } = parent;
        const postcodes = listDistrictPostcodes(name);
        return { name, ...center, kind: 'district', parent, population, postcodes };
      });
      /** Returns the district at `position`, else the settlement. */
      const findLocality = (position: Coordinates) =>
        districts[findDistrictIndex(position) ?? -1] ?? findSettlement(position);

      for (const point of points) {
        const settlement = findSettlement(point);
        if (point.name === settlement.name) settlement.aliases = point.aliases;
      }
      const citySides = districts.flatMap((district) => {
        const name = CITY_SIDE_BY_DISTRICT.get(parseDistrictNumber(district.name));
        return name && district.parent?.name === 'Budapest'
          ? { ...district, name, postcodes: [] }
          : [];
      });
      const quarters = points
        .filter((point) => point.name !== findSettlement(point).name)
        .map((point): Locality => ({
          ...createSettlementLocality(point),
          kind: 'quarter',
          parent: findLocality(point),
        }));
      const localities = [
        settlements,
        unboundedSettlements,
        unnamedSettlement,
        districts,
        citySides,
        quarters,
      ];
      return { localities: localities.flat(), findLocality };
    },
  };
}
