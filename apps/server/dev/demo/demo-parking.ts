import { sourceParkingZoneSchema, type SourcePlace } from '@guide/core/dataset';
import { offsetCoordinates } from '@guide/core/geo';
import { formatTimestamp } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import sampleZones from '../../../../data/parking-zones.json' with { type: 'json' };
import positions from '../../../../data/positions.json' with { type: 'json' };
import type { Transaction } from '../../src/infrastructure/database';
import { baseMapFeatures, settlements } from '../../src/modules/dataset/tables';
import { placeImporter } from '../../src/modules/imports';
import { parkingZoneImporter } from '../../src/modules/parking';
import type { ServerContext } from '../../src/server-module';

const DEMO_SOURCE = { sourceName: 'demo', isSample: true };
const CAR_PARK_COUNT = 520;
const MAX_STREET_COUNT = 20_000;
const SITES_PER_STREET = 4;
const STREET_OFFSET_METERS = 20;
// The periods below are pairwise coprime, so that the attributes vary independently.
const NAME_SUFFIXES = ['Parkoló', 'Parkolóház', 'Mélygarázs'];
const OPENING_HOURS = ['24/7', 'Mo-Su 06:00-22:00', 'Mo-Fr 07:00-20:00; Sa 08:00-14:00', '24/7'];
const TARIFFS_PER_HOUR = [300, 450, 500, 600, 800, 1000, 1200];
const DISCOUNT_PERIOD = 5;
const DISCOUNT = { discountPercent: 15, discountText: 'Fizetéskor mutasd fel a klubkártyádat.' };

type Site = {
  lat: number;
  lon: number;
  heading: number;
  street: string;
  houseNumber: number;
  settlement: string | null;
};

/** Returns the same positions for the same dataset, along the streets around zone Z1. */
async function selectSites(transaction: Transaction): Promise<Site[]> {
  const { lat, lon } = positions.insideZoneZ1;
  const { rows } = await transaction.execute<Site>(sql`
    WITH street AS (
      SELECT name, ST_Transform(geometry, 4326) AS line FROM ${baseMapFeatures}
      WHERE kind = 'minor' AND name IS NOT NULL AND NOT ST_IsClosed(geometry)
      ORDER BY geometry <-> ST_Transform(ST_SetSRID(ST_MakePoint(${lon}, ${lat}), 4326), 3857)
      LIMIT ${MAX_STREET_COUNT}
    ), site AS (
      SELECT name, line, site_number * 10 - length(name) % 10 AS house_number,
        ST_LineInterpolatePoint(line, (site_number - 0.5) / ${SITES_PER_STREET}) AS point
      FROM street, generate_series(1, ${SITES_PER_STREET}) AS site_number
      ORDER BY md5(site_number || ST_AsText(line))
      LIMIT ${CAR_PARK_COUNT}
    )
    SELECT ST_Y(point) AS lat, ST_X(point) AS lon, name AS street, house_number AS "houseNumber",
      degrees(ST_Azimuth(ST_StartPoint(line)::geography, ST_EndPoint(line)::geography)) AS heading,
      (SELECT name FROM ${settlements} WHERE ST_Intersects(boundary, point) LIMIT 1) AS settlement
    FROM site`);
  return rows;
}

function createCarPark(site: Site, index: number): SourcePlace {
  const selectValue = <TValue>(values: TValue[]) => values[index % values.length];
  const streetAddress = `${site.street} ${site.houseNumber}.`;
  return {
    sourceId: `demo/${index}`,
    category: 'carpark',
    name: `${site.street.replace(/ utca$/, '')} ${site.houseNumber} ${selectValue(NAME_SUFFIXES)}`,
    ...offsetCoordinates(site, site.heading + 90, STREET_OFFSET_METERS),
    address: site.settlement ? `${site.settlement}, ${streetAddress}` : streetAddress,
    hours: selectValue(OPENING_HOURS),
    carPark: { tariffPerHour: selectValue(TARIFFS_PER_HOUR) },
    ...(index % DISCOUNT_PERIOD === 0 && DISCOUNT),
  };
}

/** Adds generated car parks, and zone Z1, which a real dataset lacks. */
export function seedDemoParking({ database, clock }: ServerContext): Promise<void> {
  const zone = sourceParkingZoneSchema.parse(sampleZones.find(({ code }) => code === 'Z1'));
  return database.transaction(async (transaction) => {
    const carParks = (await selectSites(transaction)).map(createCarPark);
    const timestamp = formatTimestamp(clock.getTimeMs());
    // Writing places locks the promotions, which precede the zones in the lock order.
    const placePlan = await placeImporter.planImport(transaction, carParks, DEMO_SOURCE);
    await placePlan.applyChanges(timestamp);
    const zonePlan = await parkingZoneImporter.planImport(transaction, [zone], DEMO_SOURCE);
    await zonePlan.applyChanges(timestamp);
  });
}
