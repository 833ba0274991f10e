import { describe, expect, it } from 'vitest';
import { parseTariff } from './cell-values';
import { parseCarParks, parsePlaces } from './parse-places';
import { parseSpeedCameras } from './parse-speed-cameras';

const CAR_PARK = {
  category: 'carpark',
  name: 'Fűtőház',
  lat: 47.5,
  lon: 19.05,
  address: '',
  discountPercent: 15,
  carPark: { tariffPerHour: 1200 },
};

function createFile(...lines: string[]) {
  return { bytes: Buffer.from(lines.join('\r\n')) };
}

describe('delimited text', () => {
  it.each([
    [
      'placeholders',
      ['name,lat,lon,fee,discount,email,capacity', 'Fűtőház,47.5,19.05,1200,15,-,n/a'],
    ],
    ['plain CSV', ['name,lat,lon,tariffPerHour,discountPercent', 'Fűtőház,47.5,19.05,1200,15']],
    [
      'Hungarian Excel',
      [
        '\uFEFFParkolók, 2027;;;;',
        ';;;;',
        'Név;Szélesség;Hosszúság;Díj (Ft/óra);Kedvezmény (%)',
        'Fűtőház;47,5;19,05;1\u00A0200 Ft;15%',
        ';;;;',
        '',
      ],
    ],
    [
      'tabs and padding',
      [' LON \tLAT\tNAME\tTARIFF_PER_HOUR\tDISCOUNT', '', '19.05\t 47.5\tFűtőház \t1200\t15'],
    ],
    [
      'decomposed accents',
      ['sep=|', 'név|lat|lon|ár|kedvezmény', '"Fűtőház"|47.5|19.05|1200|15'].map((line) =>
        line.normalize('NFD'),
      ),
    ],
    [
      'a two-row header',
      [
        'Név;GPS koordináták;;Díj;Kedvezmény',
        ';Szélesség;Hosszúság;Ft/óra;',
        'Fűtőház;47,5;19,05;1200;15',
      ],
    ],
    [
      'X and Y, with a repeated header',
      ['X,Y,név,díj,kedvezmény', '19.05,47.5,Fűtőház,1200,15', 'X,Y,név,díj,kedvezmény'],
    ],
  ])('reads %s', async (_description, lines) => {
    const { entries, issues } = await parseCarParks(createFile(...lines));
    expect(entries.map(({ record }) => record)).toEqual([CAR_PARK]);
    expect(issues).toEqual([]);
  });

  it.each([
    '47.5, 19.05',
    '47.5,19.05',
    '47,5 19,05',
    `47°30'00.0"N 19°03'00.0"E`,
    `É 47° 30,0' K 019° 3'`,
  ])('reads the position %s', async (text) => {
    const { entries } = await parseCarParks(createFile('név;GPS', `Fűtőház;${text}`));
    expect(entries).toMatchObject([{ record: { lat: 47.5, lon: 19.05 } }]);
  });

  it.each([
    ['lat;lon', '19,05;47,5', 'swapped'],
    ['EOV Y;EOV X', '650123;239876', 'EOV'],
    ['GPS', '47,5', 'a latitude and a longitude'],
  ])('rejects %s with %s', async (labels, values, expectedCause) => {
    const { issues } = await parseCarParks(createFile(`név;${labels}`, `Fűtőház;${values}`));
    expect(issues).toMatchObject([
      { severity: 'error', message: expect.stringContaining(expectedCause) },
    ]);
  });

  it('lists the columns that have another unit or no header, and reads none of them', async () => {
    const { entries, issues } = await parseCarParks(
      createFile('név;lat;lon;Díj (Ft/nap);Kedvezmény (Ft);', 'Fűtőház;47,5;19,05;5000;50;400'),
    );
    expect(entries[0]?.record).toEqual({ ...CAR_PARK, discountPercent: undefined, carPark: {} });
    expect(issues).toMatchObject([
      { message: 'ignored columns: "Díj (Ft/nap)", "Kedvezmény (Ft)", 6 (no header)' },
    ]);
  });

  it.each([
    ['(Ft/óra)', 5000],
    ['Ft/nap', undefined],
  ])('applies the unit %s from the row below the header', async (unit, tariffPerHour) => {
    const { entries } = await parseCarParks(
      createFile('név;lat;lon;díj', `;fok;fok;${unit}`, 'Fűtőház;47,5;19,05;5000'),
    );
    expect(entries.map(({ record }) => record.carPark)).toEqual([{ tariffPerHour }]);
  });

  it.each([
    ['rows', 'A,47,19\n'.repeat(100_001), 'more than 100000 rows'],
    ['lines', '\r'.repeat(2_000_000), 'more than 1048576 lines'],
    ['characters in a line', ','.repeat(20_001), 'Line 2 has more than'],
  ])('rejects too many %s', async (_description, text, expectedMessage) => {
    await expect(parseCarParks(createFile('name,lat,lon', text))).rejects.toThrow(expectedMessage);
  });

  it('does not read a table of only coordinates as car parks', async () => {
    const { issues } = await parseCarParks(createFile('lat,lon', '47.5,19.05'));
    expect(issues).toMatchObject([{ message: 'name and address are both empty' }]);
  });

  it('reports each invalid row with its cause and keeps the others', async () => {
    const { entries, issues } = await parsePlaces(
      createFile(
        'kategória,lat,lon,honlap,kedvezmény,szín',
        'Gyógyszertár,47.5,19.05,example.com',
        'atm,north,19.05',
        'atm,47.5,',
        'zoo,47.5,19.05',
        'shop,47.5,19.05,javascript:alert(1)',
        'dohánybolt,47.5,19.05,,10',
        'atm,47,5,19,05,,,',
        'pharmacy,47.5,19.05',
      ),
    );
    expect(entries).toMatchObject([
      { record: { category: 'pharmacy', website: 'https://example.com' } },
    ]);
    expect(
      issues.map(({ location, severity, message }) => `${location} ${severity} ${message}`),
    ).toEqual(
      [
        'row 1 warning ignored columns: "szín"',
        'row 3 error lat must be WGS 84 degrees',
        'row 4 error lon is empty',
        'row 5 error category must be one of',
        'row 6 error website',
        'row 7 error discountPercent',
        'row 8 error has 8 columns',
        'row 9 skipped duplicate of row 2',
      ].map((text) => expect.stringContaining(text)),
    );
  });

  it.each([
    [[''], 'lat or szélesség, lon or hosszúság'],
    [['lat,lon,díj,ár'], '"díj" and "ár" both give tariffPerHour'],
    [['name,lat,lon', '"A,47,19', 'B,47,19'], 'row 2: Quoted field unterminated'],
  ])('rejects the file %j', async (lines, expectedMessage) => {
    await expect(parseCarParks(createFile(...lines))).rejects.toThrow(expectedMessage);
  });
});

describe('parseTariff', () => {
  it.each([
    ['1 200 Ft', 1200],
    ['1.200 Ft/óra', 1200],
    ['1 200,00 HUF', 1200],
    ['1,200.00', 1200],
    ['1200,-', 1200],
    ['1 200,- Ft / óra', 1200],
    ['262,5', 262.5],
    ['Ingyenes', 0],
    ['1.2E+03', 1200],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTariff('tariff', text)).toBe(expected);
  });

  it.each(['1.200', '1,200', '1.2', '500 Ft/nap', '3 EUR', '400-600', '4 60'])(
    'rejects %s',
    (text) => {
      expect(() => parseTariff('tariff', text)).toThrow(text);
    },
  );
});

it('reads iGO directions, and names the unsupported types', async () => {
  const { entries, issues } = await parseSpeedCameras(
    createFile(
      'X,Y,TYPE,SPEED,DirType,Direction',
      '19.1,47.5,1,50,1,360 // Váci út, befelé',
      '19.2,47.5,1,0,2,90',
      '19.3,47.5,4,130,0,0',
      '19.4,47.5,5,50,0,0',
      '19.5,47.5,2,50,0,0',
      '19.6,47.5,3,0,0,0',
    ),
  );
  const camera = { type: 'speedcam', lat: 47.5, street: '' };
  expect(entries.map(({ record }) => record)).toEqual([
    { ...camera, lon: 19.1, speedLimit: 50, heading: 0 },
    { ...camera, lon: 19.2 },
    { ...camera, lon: 19.3, speedLimit: 130, subtype: 'averageSpeed' },
    { ...camera, lon: 19.5, speedLimit: 50, subtype: 'speedAndRedLight' },
    { ...camera, lon: 19.6, subtype: 'redLight' },
  ]);
  expect(issues).toEqual([
    {
      severity: 'skipped',
      location: 'row 5',
      message: expect.stringContaining('mobile camera'),
      problem: { code: 'unsupported-type', value: 'TYPE 5' },
    },
  ]);
});

it('reads compass points as headings, and rejects a destination', async () => {
  const { entries, issues } = await parseSpeedCameras(
    createFile('lat;lon;irány', '47,5;19,1;ÉK', '47,5;19,2;mindkét irány', '47,5;19,3;Győr felé'),
  );
  expect(entries.map(({ record }) => record.heading)).toEqual([45, undefined]);
  expect(issues).toMatchObject([
    { location: 'row 4', message: expect.stringContaining('heading') },
  ]);
});
