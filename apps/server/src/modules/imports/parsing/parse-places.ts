import type { SourcePlace } from '@guide/core/dataset';
import { extractListing, placeContentSchema, type PlaceCategory } from '@guide/core/places';
import { createSearchKey } from '@guide/core/text';
import { getPlaceKey } from '@guide/dataset';
import {
  createEnumParser,
  parseCapacity,
  parsePercent,
  parseTariff,
  parseYesOrNo,
  TARIFF_LABELS,
  TARIFF_UNITS,
} from './cell-values';
import type { ImportFile } from './decode-text';
import {
  createEmptyFieldError,
  ImportFileError,
  InvalidRecordError,
  UnsupportedRecordError,
} from './errors';
import { removeDuplicates, type ParseResult } from './parse-result';
import { parseTable } from './parse-table';
import { parsePosition, POSITION_FIELD_SETS, POSITION_HEADERS } from './positions';
import { addUnits, createFieldIndex, createLabelKey, defineTableFormat } from './table-format';

const HEADERS = {
  ...POSITION_HEADERS,
  category: ['kategória'],
  name: [
    'név',
    'megnevezés',
    'elnevezés',
    'parkoló',
    'parkoló neve',
    'parkoló megnevezése',
    'létesítmény neve',
    'üzlet neve',
    'car park',
  ],
  address: ['cím', 'parkoló címe'],
  street: ['utca', 'utca, házszám', 'közterület', 'közterület neve', 'utcanév', 'addr:street'],
  streetType: ['közterület jellege', 'közterület típusa'],
  houseNumber: ['házszám', 'hsz.', 'addr:housenumber'],
  city: ['település', 'település neve', 'város', 'helység', 'settlement', 'addr:city'],
  brand: ['márka'],
  description: ['leírás'],
  phone: ['telefon', 'telefonszám', 'tel.', 'telephone', 'phone number'],
  website: ['honlap', 'weboldal', 'web', 'url'],
  email: ['e-mail cím'],
  hours: ['nyitvatartás', 'nyitvatartási idő', 'üzemidő', 'opening hours'],
  discountPercent: addUnits(['kedvezmény', 'kedvezmény mértéke', 'discount'], ['%']),
  discountText: ['kedvezmény leírása'],
  tariffPerHour: TARIFF_LABELS,
  // Yes or no, as in OpenStreetMap, or the tariff itself.
  fee: ['fizetős', 'díjköteles', 'paid'],
  tariffUnit: ['egység', 'mértékegység', 'díj egysége', 'unit'],
  currency: ['pénznem'],
  tariffNote: ['díj megjegyzés', 'megjegyzés', 'note'],
  capacity: addUnits(
    ['férőhely', 'férőhelyek', 'férőhelyek száma', 'férőhelyszám', 'kapacitás', 'spaces'],
    ['db'],
  ),
  parkAndRide: ['P+R'],
};
type Cells = Partial<Record<keyof typeof HEADERS, string>>;

const CAR_PARK_FIELDS = [
  'tariffPerHour',
  'fee',
  'tariffUnit',
  'currency',
  'tariffNote',
  'capacity',
  'parkAndRide',
] as const;
const TARIFF_UNIT_KEYS = TARIFF_UNITS.map(createLabelKey);
const FEE_STATE_BY_KEY = createFieldIndex({
  yes: ['igen', 'i', 'y', 'x', 'true', 'igaz', 'van', 'fizetős', 'díjköteles', 'paid'],
  no: ['nem', 'n', 'false', 'hamis'],
});

const parseCategory = createEnumParser<PlaceCategory>({
  atm: ['bankautomata', 'bankjegyautomata', 'pénzkiadó automata', 'bankomat', 'cash machine'],
  tobacco: ['dohánybolt', 'nemzeti dohánybolt', 'trafik', 'tobacco shop'],
  pharmacy: ['gyógyszertár', 'patika', 'fiókgyógyszertár', 'közforgalmú gyógyszertár'],
  police: ['rendőrség', 'rendőrkapitányság', 'rendőrőrs', 'police station'],
  shop: ['bolt', 'üzlet'],
  carpark: ['parkoló', 'parkolóház', 'mélygarázs', 'P+R', 'P+R parkoló', 'parking'],
  fuel: ['benzinkút', 'töltőállomás', 'üzemanyag', 'fuel station', 'petrol station'],
  attraction: ['látnivaló', 'látványosság'],
  cycling: ['kerékpár', 'kerékpáros'],
});

/** Joins the columns of an address, leaving out each that the earlier ones already contain. */
function formatAddress({ city, address = '', street, streetType, ...cells }: Cells): string {
  // A data frame writes the whole numbers of a column with gaps as 14.0.
  const houseNumber = cells.houseNumber?.replace(/\.0+$/, '');
  const getWords = (text: string) => ` ${createSearchKey(text).replace(/\W+/g, ' ').trim()} `;
  let text = address;
  if (street && !getWords(text).includes(getWords(street)))
    text = text ? `${text}, ${street}` : street;
  if (streetType && !getWords(text).includes(getWords(streetType))) text += ` ${streetType}`;
  // A number elsewhere is part of the street's name, as in "Október 6. utca".
  if (houseNumber && !getWords(text).endsWith(getWords(houseNumber))) text += ` ${houseNumber}`;
  text = text.trim();
  return city && !text.includes(`${city},`) ? [city, text].filter(Boolean).join(', ') : text;
}

function findFeeState(text: string | undefined) {
  return text === undefined ? undefined : FEE_STATE_BY_KEY.get(createLabelKey(text));
}

/** A price in another unit or currency is kept as text. */
function parsePrice({ tariffPerHour, fee, tariffUnit, currency, tariffNote }: Cells) {
  const texts = [tariffPerHour, fee === '1' ? 'yes' : fee];
  const amount = texts.find((text) => text && !findFeeState(text));
  if (!amount) {
    const feeState = texts.map(findFeeState).find(Boolean);
    return {
      hasFee: feeState === 'yes' || undefined,
      tariffPerHour: feeState === 'no' ? 0 : undefined,
      tariffNote,
    };
  }
  const units = [currency, tariffUnit].flatMap((unit) => unit ?? []);
  if (units.every((unit) => TARIFF_UNIT_KEYS.includes(createLabelKey(unit)))) {
    const field = amount === tariffPerHour ? 'tariffPerHour' : 'fee';
    return { tariffPerHour: parseTariff(field, amount), tariffNote };
  }
  const price = `${amount} ${units.join(' / ')}`;
  return {
    hasFee: amount !== '0' || undefined,
    tariffNote: tariffNote ? `${price}; ${tariffNote}` : price,
  };
}

function parsePlace(cells: Cells, category: PlaceCategory): SourcePlace {
  const { name = '', website } = cells;
  const place: SourcePlace = {
    category,
    name,
    ...parsePosition(cells),
    address: formatAddress(cells),
    brand: cells.brand,
    description: cells.description,
    phone: cells.phone,
    website: website && !website.includes(':') ? `https://${website}` : website,
    email: cells.email,
    hours: cells.hours,
    discountPercent: parsePercent('discountPercent', cells.discountPercent) || undefined,
    discountText: cells.discountText,
  };
  if (category === 'carpark') {
    place.carPark = {
      ...parsePrice(cells),
      isParkAndRide: parseYesOrNo('parkAndRide', cells.parkAndRide) === 'yes' || undefined,
      capacity: parseCapacity('capacity', cells.capacity),
    };
  }
  // An imported place passes the same validation as one that a moderator enters.
  placeContentSchema.parse({ ...extractListing(place), carPark: place.carPark });
  return place;
}

const SHARED_FORMAT = {
  headers: HEADERS,
  requiredFieldSets: POSITION_FIELD_SETS,
  quantityFields: ['tariffPerHour', 'fee', 'capacity', 'discountPercent'] as const,
};

const PLACE_FORMAT = defineTableFormat({
  ...SHARED_FORMAT,
  checkFields: (fields) =>
    fields.includes('category')
      ? undefined
      : new ImportFileError(
          'The file has no category (kategória) column. For a list of one category, pass it as in --default category=pharmacy.',
          { code: 'missing-category' },
        ),
  listUnusedFields: (places: SourcePlace[]) =>
    places.some(({ carPark }) => carPark) ? [] : CAR_PARK_FIELDS,
  parseRow(cells) {
    const category = parseCategory('category', cells.category);
    if (!category) throw createEmptyFieldError('category');
    return parsePlace(cells, category);
  },
});

const CAR_PARK_FORMAT = defineTableFormat({
  ...SHARED_FORMAT,
  parseRow(cells) {
    const category = parseCategory('category', cells.category) ?? 'carpark';
    if (category !== 'carpark')
      throw new UnsupportedRecordError(`category ${category} is not a car park`, {
        code: 'unsupported-type',
        value: cells.category,
      });
    // Otherwise any list of coordinates would be accepted as car parks.
    if (!cells.name && !cells.address && !cells.street)
      throw new InvalidRecordError('name and address are both empty', { code: 'missing-name' });
    return parsePlace(cells, category);
  },
});

export async function parsePlaces(file: ImportFile): Promise<ParseResult<SourcePlace>> {
  return removeDuplicates(await parseTable(file, [PLACE_FORMAT]), getPlaceKey);
}

export async function parseCarParks(file: ImportFile): Promise<ParseResult<SourcePlace>> {
  return removeDuplicates(await parseTable(file, [CAR_PARK_FORMAT]), getPlaceKey);
}
