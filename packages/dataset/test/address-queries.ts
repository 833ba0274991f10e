import { createReadStream } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { offsetCoordinates, type Coordinates, type MultiPolygon } from '@guide/core/geo';
import { getTestDataPath } from '@guide/core/test/test-data';
import { createSearchKey } from '@guide/core/text';
import { ROMAN_NUMERALS, type AddressIndex, type AddressMatch } from '@guide/streets/addresses';
import { execa } from 'execa';
import fc from 'fast-check';
import { createAreaIndex } from '../src/build/area-index';
import type { OsmFeature, Position } from '../src/build/osm-feature';
import { openOsmSource } from '../src/build/osm-source';
import { DATASET_FILE_NAMES, type SourceSettlement } from '../src/dataset-files';
import { readLines } from '../src/read-lines';
import { getDatasetDirectory } from './cached-datasets';

const GIVEN_NAME_PATTERN =
  /(?<!Szent) (Lajos|Sándor|György|Ferenc|Endre|János|István|József|Mór|Mihály|Béla|Miklós|Gábor|László|Imre|Pál|Károly|Gyula|Zsigmond|Géza|Zoltán|András|Péter)(?= \S+$)/;
const ABBREVIATIONS: Record<string, string> = {
  utca: 'u.',
  körút: 'krt.',
  sugárút: 'sgt.',
  rakpart: 'rkp.',
  sétány: 'stny.',
  lakótelep: 'ltp.',
  Szent: 'Szt.',
};
const KEYBOARD_ROWS = ['qwertzuiop', 'asdfghjkl', 'yxcvbnm'];

/** A named road of the base map, located without the search index. */
interface RealStreet extends Coordinates {
  name: string;
  settlement: string;
  /** A Roman numeral. */
  district?: string;
}

export interface StreetQuery {
  text: string;
  /** `text` with one typing error. */
  mistypedText: string;
  origin: Coordinates;
  expectedName: string;
  expectedArea: string;
}

/** Returns an integer below `count`. */
type DrawInteger = (count: number) => number;

async function readDistricts(): Promise<OsmFeature[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'districts-'));
  const osmFile = path.join(directory, 'districts.osm.pbf');
  try {
    await execa`osmium tags-filter --output=${osmFile} ${getTestDataPath('osm/hungary.osm.pbf')} r/admin_level=9`;
    const source = await openOsmSource(osmFile, ['admin_level=9'], directory);
    const districts: OsmFeature[] = [];
    for await (const feature of source.readFeatures()) districts.push(feature);
    return districts.filter(({ geometry }) => geometry.type === 'MultiPolygon');
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function drawStreets(count: number, drawInteger: DrawInteger): Promise<RealStreet[]> {
  const directory = await getDatasetDirectory('hungary');
  const settlementsJson = await readFile(
    path.join(directory, DATASET_FILE_NAMES.settlements),
    'utf8',
  );
  const settlements = JSON.parse(settlementsJson) as SourceSettlement[];
  const districts = await readDistricts();
  const findSettlementIndex = createAreaIndex(settlements.map(({ boundary }) => boundary));
  const findDistrictIndex = createAreaIndex(districts.map((row) => row.geometry as MultiPolygon));
  const roadLines: string[] = [];
  for await (const line of readLines(
    createReadStream(path.join(directory, DATASET_FILE_NAMES.baseMap)),
  )) {
    if (/"layer":"roads","kind":"(?!motorway)\w+","name"/.test(line)) roadLines.push(line);
  }

  const streetByKey = new Map<string, RealStreet>();
  while (streetByKey.size < count) {
    const { name, geometry } = JSON.parse(roadLines[drawInteger(roadLines.length)]!) as {
      name: string;
      geometry: { coordinates: Position[] };
    };
    const [lon, lat] = geometry.coordinates[geometry.coordinates.length >> 1]!;
    const settlement = settlements[findSettlementIndex({ lat, lon }) ?? -1]?.name;
    const district = districts[findDistrictIndex({ lat, lon }) ?? -1]?.tags.name?.split('.')[0];
    if (!settlement) continue;
    streetByKey.set([name, settlement, district].join(), { name, settlement, district, lat, lon });
  }
  return [...streetByKey.values()];
}

/** Omits, doubles or transposes a character other than a digit, or hits the key beside it. */
function addTypingError(text: string, drawInteger: DrawInteger): string {
  const index = drawInteger(text.length);
  const [head, character, tail] = [text.slice(0, index), text[index]!, text.slice(index + 1)];
  const key = createSearchKey(character);
  const row = KEYBOARD_ROWS.find((keys) => key !== '' && keys.includes(key));
  const neighbourKey = row ? (row[row.indexOf(key) + 1] ?? row.at(-2)!) : character;
  const mistypedText = [
    head + tail,
    head + character + character + tail,
    head + tail.slice(0, 1) + character + tail.slice(1),
    head + neighbourKey + tail,
  ][drawInteger(4)]!;
  const getWords = (value: string) => createSearchKey(value).match(/\w+/g)?.join();
  return /\d/.test(character) || getWords(mistypedText) === getWords(text)
    ? addTypingError(text, drawInteger)
    : mistypedText;
}

function createQuery(
  street: RealStreet,
  distantOrigin: Coordinates,
  drawInteger: DrawInteger,
): StreetQuery {
  const drawItem = <TItem>(...items: TItem[]) => items[drawInteger(items.length)]!;
  const { settlement, district } = street;

  let name = drawItem(street.name, street.name.replace(GIVEN_NAME_PATTERN, ''));
  name = drawItem(
    name,
    name.replace(/\S+/g, (word) => ABBREVIATIONS[word] ?? word),
  );
  const number = 1 + drawInteger(80);
  name += drawItem('', '', ` ${number}`, ` ${number}.`, ` ${number}/A`);

  let locality = drawItem(
    settlement,
    settlement,
    settlement,
    `${2000 + drawInteger(8000)} ${settlement}`,
  );
  let expectedArea = settlement;
  if (district) {
    const districtNumber = ROMAN_NUMERALS.indexOf(district.toLowerCase()) + 1;
    const postcode = 1000 + 10 * districtNumber + 1 + drawInteger(8);
    locality = drawItem(
      settlement,
      `${postcode} Budapest`,
      `${postcode}`,
      `Budapest ${district}.`,
      `Bp. ${district}. ker.`,
      `${districtNumber}. kerület`,
    );
    if (locality !== settlement) expectedArea = `Budapest, ${district}. kerület`;
  }

  let text = drawItem(
    `${locality}, ${name}`,
    `${locality} ${name}`,
    `${name}, ${locality}`,
    `${name} ${locality}`,
  );
  let origin = { lat: distantOrigin.lat, lon: distantOrigin.lon };
  // Someone in the neighbourhood types no settlement.
  if (drawInteger(10) === 0) {
    [text, expectedArea] = [name, settlement];
    origin = offsetCoordinates(street, drawInteger(360), drawInteger(1500));
  }
  text = drawItem(
    text,
    text.toLowerCase(),
    createSearchKey(text),
    createSearchKey(text).replace(/[.,]/g, ''),
  );
  const mistypedText = addTypingError(text, drawInteger);
  return { text, mistypedText, origin, expectedName: street.name, expectedArea };
}

/**
 * Returns queries for `count` different streets of the national extract, as people type them. The
 * extract has postcodes only in Budapest, so those of other settlements are invented.
 */
export async function createStreetQueries(count: number, seed: number): Promise<StreetQuery[]> {
  const integers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 40 * count });
  const drawInteger: DrawInteger = (limit) => integers.pop()! % limit;
  const streets = await drawStreets(count, drawInteger);
  return streets.map((street) => createQuery(street, streets[drawInteger(count)]!, drawInteger));
}

function isExpectedMatch(
  { expectedName, expectedArea }: StreetQuery,
  match: AddressMatch,
): boolean {
  const streetName = match.kind === 'house' ? match.name.replace(/ \d\S*$/, '') : match.name;
  return streetName === expectedName && `${match.area}, `.startsWith(`${expectedArea}, `);
}

/** Returns the share of `queries` whose street is among the first `limit` matches of their `field`. */
export function getFoundShare(
  index: AddressIndex,
  queries: readonly StreetQuery[],
  field: 'text' | 'mistypedText',
  limit: number,
): number {
  const foundQueries = queries.filter((query) =>
    index
      .searchAddresses(query[field], { origin: query.origin, limit })
      .some((match) => isExpectedMatch(query, match)),
  );
  return foundQueries.length / queries.length;
}
