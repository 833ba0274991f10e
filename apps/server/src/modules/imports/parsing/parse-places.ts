import { getPlaceKey, type SourcePlace } from '@guide/core/dataset';
import { extractListing, placeContentSchema, type PlaceCategory } from '@guide/core/places';
import { coordinatesSchema } from '@guide/core/geo';
import {
  COORDINATE_HEADERS,
  createEnumParser,
  parseCoordinates,
  parsePercent,
  parseQuantity,
  parseTariff,
  parseYesOrNo,
} from './cell-values';
import type { ImportFile } from './decode-text';
import { InvalidRecordError, UnsupportedRecordError } from './errors';
import { removeDuplicates, type ParseResult } from './parse-result';
import { parseTable } from './parse-table';
import { defineTableFormat } from './table-format';

const HEADERS = {
  ...COORDINATE_HEADERS,
  category: ['kategória'],
  name: ['név', 'megnevezés', 'parkoló', 'parkoló neve', 'car park'],
  address: ['cím'],
  city: ['település', 'település neve', 'város', 'settlement'],
  brand: ['márka'],
  description: ['leírás'],
  phone: ['telefon', 'telefonszám', 'telephone', 'phone number'],
  website: ['honlap', 'weboldal', 'web', 'url'],
  email: ['e-mail cím'],
  hours: ['nyitvatartás', 'nyitvatartási idő', 'opening hours'],
  discountPercent: ['kedvezmény', 'kedvezmény %', 'discount', 'discount %'],
  discountText: ['kedvezmény leírása'],
  tariffPerHour: [
    'óradíj',
    'díj',
    'parkolási díj',
    'tarifa',
    'ár',
    'tariff',
    'hourly rate',
    'price per hour',
    'price',
    'fee',
  ],
  tariffNote: ['díj megjegyzés', 'megjegyzés', 'note'],
  capacity: ['férőhely', 'férőhelyek', 'férőhelyek száma', 'kapacitás', 'spaces'],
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
  attraction: ['látnivaló', 'látványosság'],
  cycling: ['kerékpár', 'kerékpáros'],
});

function parsePlace(cells: Cells, category: PlaceCategory): SourcePlace {
  const { name = '', city, address = '', website } = cells;
  const place: SourcePlace = {
    category,
    name,
    ...coordinatesSchema.parse(parseCoordinates(cells)),
    address:
      city && !address.includes(`${city},`) ? [city, address].filter(Boolean).join(', ') : address,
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
  // An imported place obeys the same rules as one that a moderator enters.
  placeContentSchema.parse({ ...extractListing(place), carPark: place.carPark });
  return place;
}

const PLACE_FORMAT = defineTableFormat({
  headers: HEADERS,
  requiredFields: ['category', 'lat', 'lon'],
  parseRow: (cells) =>
    parsePlace(
      cells,
      placeContentSchema.shape.category.parse(parseCategory('category', cells.category)),
    ),
});

const CAR_PARK_FORMAT = defineTableFormat({
  headers: HEADERS,
  requiredFields: ['lat', 'lon'],
  parseRow(cells) {
    const category = parseCategory('category', cells.category) ?? 'carpark';
    if (category !== 'carpark')
      throw new UnsupportedRecordError(`category ${category} is not a car park`);
    // Otherwise any list of coordinates would pass as car parks.
    if (!cells.name && !cells.address)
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
