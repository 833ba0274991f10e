import type { SourcePlace } from '@guide/core/dataset';
import { extractListing, placeContentSchema, type PlaceCategory } from '@guide/core/places';
import { getPlaceKey } from '@guide/dataset';
import {
  createEnumParser,
  parsePercent,
  parseQuantity,
  parseTariff,
  parseYesOrNo,
  TARIFF_LABELS,
} from './cell-values';
import type { ImportFile } from './decode-text';
import { InvalidRecordError, UnsupportedRecordError } from './errors';
import { removeDuplicates, type ParseResult } from './parse-result';
import { parseTable } from './parse-table';
import { parsePosition, POSITION_FIELD_SETS, POSITION_HEADERS } from './positions';
import { addUnits, defineTableFormat } from './table-format';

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
  street: ['utca', 'utca, házszám', 'közterület'],
  houseNumber: ['házszám'],
  city: ['település', 'település neve', 'város', 'helység', 'settlement'],
  brand: ['márka'],
  description: ['leírás'],
  phone: ['telefon', 'telefonszám', 'tel.', 'telephone', 'phone number'],
  website: ['honlap', 'weboldal', 'web', 'url'],
  email: ['e-mail cím'],
  hours: ['nyitvatartás', 'nyitvatartási idő', 'üzemidő', 'opening hours'],
  discountPercent: addUnits(['kedvezmény', 'kedvezmény mértéke', 'discount'], ['%']),
  discountText: ['kedvezmény leírása'],
  tariffPerHour: TARIFF_LABELS,
  tariffNote: ['díj megjegyzés', 'megjegyzés', 'note'],
  capacity: addUnits(
    ['férőhely', 'férőhelyek', 'férőhelyek száma', 'férőhelyszám', 'kapacitás', 'spaces'],
    ['db'],
  ),
  parkAndRide: ['P+R'],
};
type Cells = Partial<Record<keyof typeof HEADERS, string>>;

const parseCategory = createEnumParser<PlaceCategory>({
  atm: ['bankautomata', 'bankjegyautomata', 'cash machine'],
  tobacco: ['dohánybolt', 'nemzeti dohánybolt', 'trafik', 'tobacco shop'],
  pharmacy: ['gyógyszertár', 'patika'],
  police: ['rendőrség', 'police station'],
  shop: ['bolt', 'üzlet'],
  carpark: ['parkoló', 'parkolóház', 'mélygarázs', 'parking'],
  fuel: ['benzinkút', 'töltőállomás', 'üzemanyag', 'fuel station', 'petrol station'],
  attraction: ['látnivaló', 'látványosság'],
  cycling: ['kerékpár', 'kerékpáros'],
});

function formatAddress({ city, address, street, houseNumber }: Cells): string {
  const text = address ?? [street, houseNumber].filter(Boolean).join(' ');
  return city && !text.includes(`${city},`) ? [city, text].filter(Boolean).join(', ') : text;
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
      tariffPerHour: parseTariff('tariffPerHour', cells.tariffPerHour),
      tariffNote: cells.tariffNote,
      isParkAndRide: parseYesOrNo('parkAndRide', cells.parkAndRide) === 'yes' || undefined,
      capacity: parseQuantity('capacity', cells.capacity),
    };
  }
  // An imported place passes the same validation as one that a moderator enters.
  placeContentSchema.parse({ ...extractListing(place), carPark: place.carPark });
  return place;
}

const PLACE_FORMAT = defineTableFormat({
  headers: HEADERS,
  requiredFieldSets: POSITION_FIELD_SETS.map((fields) => ['category', ...fields] as const),
  parseRow: (cells) =>
    parsePlace(
      cells,
      placeContentSchema.shape.category.parse(parseCategory('category', cells.category)),
    ),
});

const CAR_PARK_FORMAT = defineTableFormat({
  headers: HEADERS,
  requiredFieldSets: POSITION_FIELD_SETS,
  parseRow(cells) {
    const category = parseCategory('category', cells.category) ?? 'carpark';
    if (category !== 'carpark')
      throw new UnsupportedRecordError(`category ${category} is not a car park`);
    // Otherwise any list of coordinates would be accepted as car parks.
    if (!cells.name && !cells.address && !cells.street)
      throw new InvalidRecordError('name and address are both empty');
    return parsePlace(cells, category);
  },
});

export async function parsePlaces(file: ImportFile): Promise<ParseResult<SourcePlace>> {
  return removeDuplicates(await parseTable(file, [PLACE_FORMAT]), getPlaceKey);
}

export async function parseCarParks(file: ImportFile): Promise<ParseResult<SourcePlace>> {
  return removeDuplicates(await parseTable(file, [CAR_PARK_FORMAT]), getPlaceKey);
}
