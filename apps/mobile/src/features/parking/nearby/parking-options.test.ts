import { compileOpeningHours } from '@guide/core/opening-hours';
import type { Place } from '@guide/core/places';
import { createTestZone, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import { HOUR_MS } from '@guide/core/time';
import { expect, it } from 'vitest';
import { findCheapestOption, listParkingOptions, type ParkingOption } from './parking-options';

const STREET = {
  distanceMeters: 0,
  zone: createTestZone({
    maxMinutes: 180,
    paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1080 }],
  }),
};

function createCarPark(name: string, distanceMeters: number, fields: Partial<Place> = {}) {
  const place = { ...ZONE_CENTER, id: name, name, address: '', ...fields };
  return { distanceMeters, place: { ...place, category: 'carpark', source: 'provider' } as const };
}

function compareAt(time: string, hourCount: number, carParks: ReturnType<typeof createCarPark>[]) {
  const startMs = Date.parse(`2027-01-06T${time}+01:00`);
  const stay = { startMs, endMs: startMs + hourCount * HOUR_MS };
  return listParkingOptions({ street: STREET, carParks }, stay, []);
}

function formatOption(option: ParkingOption): string {
  const name = 'zone' in option ? option.zone.code : option.place.name;
  return `${name} ${option.restriction ?? option.quote?.cost ?? '?'} ${option.distanceMeters}`;
}

const CAR_PARKS = [
  createCarPark('Far', 700, { carPark: { tariffPerHour: 300 } }),
  createCarPark('Club', 100, { carPark: { tariffPerHour: 500 }, discountPercent: 15 }),
  createCarPark('Unpriced', 50),
];

it('orders by the cost of the stay and the walk, and finds the cheapest', () => {
  const options = compareAt('10:00', 2, CAR_PARKS);
  expect(options.map(formatOption)).toEqual([
    'Club 850 100',
    'Z1 1200 0',
    'Far 600 700',
    'Unpriced ? 50',
  ]);
  expect(findCheapestOption(options)).toBe(options[2]);
});

it.each([
  ['2026-07-01', true],
  ['2017-12-08', false],
  [undefined, false],
])('calls a street tariff dated %s the cheapest: %s', (dataDate, isCheapest) => {
  const startMs = Date.parse('2027-01-06T19:00+01:00');
  const street = { ...STREET, zone: { ...STREET.zone, dataDate } };
  const stay = { startMs, endMs: startMs + HOUR_MS };
  const options = listParkingOptions({ street, carParks: CAR_PARKS }, stay, []);
  expect(formatOption(options[0])).toBe('Z1 0 0');
  expect(findCheapestOption(options)).toBe(isCheapest ? options[0] : null);
});

it("applies the street's limit only to its paid hours", () => {
  expect(compareAt('10:00', 4, CAR_PARKS).map(formatOption).at(-1)).toBe('Z1 timeLimit 0');
  expect(compareAt('17:00', 4, CAR_PARKS).map(formatOption)[0]).toBe('Z1 600 0');
});

it('does not recommend a car park that closes during the stay', () => {
  const compiledHours = compileOpeningHours('Mo-Su 06:00-11:00')!;
  const carPark = createCarPark('Market', 50, { carPark: { tariffPerHour: 0 }, compiledHours });
  const options = compareAt('10:00', 2, [carPark]);
  expect(options.map(formatOption)).toEqual(['Z1 1200 0', 'Market closed 50']);
  expect(findCheapestOption(options)).toBeNull();
});

it('keeps the nearest car park among many priced ones', () => {
  const pricedCarParks = [1, 2, 3, 4, 5].map((index) =>
    createCarPark(`P${index}`, 100 * index, { carPark: { tariffPerHour: 100 } }),
  );
  const options = compareAt('10:00', 1, [...pricedCarParks, createCarPark('', 20)]);
  expect(options.map(formatOption)).toEqual([
    'P1 100 100',
    'P2 100 200',
    'P3 100 300',
    'Z1 600 0',
    ' ? 20',
  ]);
});

it('lists only the nearest of the unnamed car parks with the same terms', () => {
  const options = compareAt('10:00', 1, [
    ...[300, 100, 200].map((distanceMeters) => createCarPark('', distanceMeters)),
    createCarPark('', 400, { carPark: { tariffPerHour: 0 } }),
  ]);
  expect(options.map(formatOption)).toEqual([' 0 400', 'Z1 600 0', ' ? 100']);
});
