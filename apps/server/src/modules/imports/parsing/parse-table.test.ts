import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parseTariff } from './cell-values';
import { parseCarParks, parsePlaces } from './parse-places';
import { parseSpeedCameras } from './parse-speed-cameras';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const CAR_PARK = {
  category: 'carpark',
  name: 'Fűtőház',
  lat: 47.5,
  lon: 19.05,
  address: '',
  discountPercent: 15,
  carPark: { tariffPerHour: 1200 },
};
const WORKBOOK = await writeXlsxFile([
  ['Parkolók, 2027'],
  [],
  ['Név', 'Szélesség', 'Hosszúság', 'Óradíj', 'Kedvezmény'],
  ['Fűtőház', 47.5, 19.05, 1200, { value: 0.15, format: '0%' }],
]).toBuffer();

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
  ])('reads %s', async (_description, lines) => {
    const { entries, issues } = await parseCarParks(createFile(...lines));
    expect(entries.map(({ record }) => record)).toEqual([CAR_PARK]);
    expect(issues).toEqual([]);
  });

  it('decodes windows-1250 only when it is named', async () => {
    const bytes = Buffer.from('name;lat;lon\nF\xFBt\xF5h\xE1z;47,5;19,05', 'latin1');
    await expect(parseCarParks({ bytes })).rejects.toThrow(/--encoding.*windows-1250/);
    await expect(parseCarParks({ bytes, encoding: 'hungarian' })).rejects.toThrow('is unknown');
    const { entries } = await parseCarParks({ bytes, encoding: 'windows-1250' });
    expect(entries[0]?.record.name).toBe('Fűtőház');
  });

  it('does not read a bare list of coordinates as car parks', async () => {
    const { issues } = await parseCarParks(createFile('lat,lon', '47.5,19.05'));
    expect(issues).toMatchObject([{ message: 'name and address are both empty' }]);
  });

  it('names each bad row with its cause and keeps the others', async () => {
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
        'row 3 error lat must be decimal degrees, received "north"',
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
  ])('refuses the file %j', async (lines, expectedMessage) => {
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
    ['262,5', 262.5],
    ['Ingyenes', 0],
    ['1.2E+03', 1200],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTariff('tariff', text)).toBe(expected);
  });

  it.each(['1.200', '1,200', '500 Ft/nap', '3 EUR', '400-600', '4 60'])('refuses %s', (text) => {
    expect(() => parseTariff('tariff', text)).toThrow(text);
  });
});

describe('XLSX', () => {
  it('reads numbers and percentages below a title', async () => {
    expect(await parseCarParks({ bytes: WORKBOOK })).toEqual({
      entries: [{ location: 'row 4', record: CAR_PARK }],
      issues: [],
    });
  });

  it('refuses a workbook that expands past the limit', async () => {
    const bytes = zipSync({ [SHEET_PATH]: new Uint8Array(65 * 1024 * 1024) }, { level: 1 });
    await expect(parseCarParks({ bytes })).rejects.toThrow('expands to more than');
  });

  it.each(['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', '<row r="4000000000"></row>'])(
    'refuses the sparse sheet %s',
    async (rowXml) => {
      const sheet = strToU8(`<worksheet><sheetData>${rowXml}</sheetData></worksheet>`);
      const bytes = zipSync({ ...unzipSync(WORKBOOK), [SHEET_PATH]: sheet });
      await expect(parseCarParks({ bytes })).rejects.toThrow('span more than');
    },
  );
});

it('reads iGO directions, and names the unsupported types', async () => {
  const { entries, issues } = await parseSpeedCameras(
    createFile(
      'X,Y,TYPE,SPEED,DirType,Direction',
      '19.1,47.5,1,50,1,360 // comment',
      '19.2,47.5,1,0,2,90',
      '19.3,47.5,4,130,0,0',
      '19.4,47.5,5,50,0,0',
    ),
  );
  const camera = { type: 'speedcam', lat: 47.5, street: '' };
  expect(entries.map(({ record }) => record)).toEqual([
    { ...camera, lon: 19.1, speedLimit: 50, heading: 0 },
    { ...camera, lon: 19.2 },
    { ...camera, lon: 19.3, speedLimit: 130 },
  ]);
  expect(issues).toEqual([
    { severity: 'skipped', location: 'row 5', message: expect.stringContaining('mobile camera') },
  ]);
});
