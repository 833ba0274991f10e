import { describe, expect, it } from 'vitest';
import { parseCarParks, parsePlaces } from './parse-places';
import type { ParseResult } from './parse-result';
import { parseSpeedCameras } from './parse-speed-cameras';

const PHARMACY_LINES = [
  'Név;Cím;Szélesség;Hosszúság',
  'Pinty Patika;Pinty utca 3.;47,1012;19,5034',
  'Cinke Patika;Cinke tér 1.;47,1112;19,5134',
];

function createFile(lines: string[], defaults?: Record<string, string>) {
  return { bytes: Buffer.from(lines.join('\r\n')), defaults };
}

async function listRecords<TRecord>(parsing: Promise<ParseResult<TRecord>>) {
  const { entries, issues } = await parsing;
  expect(issues).toEqual([]);
  return entries.map(({ record }) => record);
}

async function parseCarPark(labels: string, values: string) {
  const lines = [`név;lat;lon;${labels}`, `Pinty P+R;47,1;19,5;${values}`];
  return (await listRecords(parseCarParks(createFile(lines))))[0];
}

describe('a price', () => {
  it.each([
    ['Napijegy', 'Név;Szélesség;Hosszúság;Napijegy;', ';;;Ár;Megjegyzés'],
    ['Rendezvény idején', 'Név;lat;lon;Rendezvény idején;', 'Név;lat;lon;Díj;Megjegyzés'],
    ['Autóbusz', 'Név;lat;lon;Autóbusz;', ';;;Óradíj;Megjegyzés'],
    ['Havi bérlet', ';;;Havi bérlet;', 'Név;lat;lon;Ár;Megjegyzés'],
    ['napi', 'Név;lat;lon;Díj;Megjegyzés', ';;;napi;'],
    ['30 perc', 'Név;lat;lon;Díj;Megjegyzés', ';;;30 perc;'],
  ])('qualified by "%s" is not an hourly tariff', async (qualifier, ...header) => {
    const { entries, issues } = await parseCarParks(
      createFile([...header, 'Pinty P+R;47,1;19,5;2500;zárásig érvényes']),
    );
    expect(entries.map(({ record }) => record.carPark?.tariffPerHour)).toEqual([undefined]);
    expect(issues).toMatchObject([
      { severity: 'warning', message: expect.stringContaining(qualifier) },
    ]);
  });

  it.each([
    ['Név;lat;lon;Óradíj;;Napijegy', ';;;Ár;Megjegyzés;Ár'],
    ['Készült:;január 5.;;;;', 'Név;lat;lon;Ár;Megjegyzés;Napijegy'],
    ['Napi jelentés;;;;;', 'Név;lat;lon;Díj (Ft/megkezdett óra);Megjegyzés;Napijegy'],
  ])('is read below "%s"', async (...header) => {
    const { entries } = await parseCarParks(createFile([...header, 'Pinty;47,1;19,5;400;;2500']));
    expect(entries).toMatchObject([{ record: { carPark: { tariffPerHour: 400 } } }]);
  });

  it.each([
    ['capacity;fee', '120;no', { tariffPerHour: 0, capacity: 120 }, undefined],
    ['capacity;fee', '300;yes', { capacity: 300 }, true],
    ['fee;charge', 'yes;400 HUF/hour', { tariffPerHour: 400 }, undefined],
    ['Fizetős;Óradíj', 'nem;', { tariffPerHour: 0 }, undefined],
    ['Díj;Férőhely', 'díjköteles;75 db', { capacity: 75 }, true],
    [
      'Díj;Férőhely',
      '450 Ft/megkezdett óra;1.200 férőhely',
      { tariffPerHour: 450, capacity: 1200 },
      undefined,
    ],
    ['Díj', '450,- Ft óránként', { tariffPerHour: 450 }, undefined],
    ['Ár;Egység', '450;Ft/óra', { tariffPerHour: 450 }, undefined],
    ['Ár;Egység', '2500;Ft/nap', { tariffNote: '2500 Ft/nap' }, true],
    ['Ár;Pénznem', '12;EUR', { tariffNote: '12 EUR' }, true],
  ])('is read from %s with %s', async (labels, values, expectedCarPark, expectedHasFee) => {
    const { hasFee, ...carPark } = (await parseCarPark(labels, values))?.carPark ?? {};
    expect([carPark, hasFee]).toEqual([expectedCarPark, expectedHasFee]);
  });
});

it.each([
  ['Település;Cím;Házszám', 'Pintyfalva;Pinty utca;14.', 'Pintyfalva, Pinty utca 14.'],
  ['Cím;Házszám', 'Pinty utca;14.0', 'Pinty utca 14'],
  ['Cím;Házszám', 'Pinty utca 14.;14', 'Pinty utca 14.'],
  ['Cím;Házszám', 'Október 6. utca;6.', 'Október 6. utca 6.'],
  ['Cím;Utca;Hsz.', 'Pintyfalva;Pinty utca;14/A', 'Pintyfalva, Pinty utca 14/A'],
  ['Közterület neve;Közterület jellege;Házszám', 'Pinty;tér;1', 'Pinty tér 1'],
])('joins the address columns %s', async (labels, values, expected) => {
  expect((await parseCarPark(labels, values))?.address).toBe(expected);
});

it('names the car park columns of a list without car parks', async () => {
  const { issues } = await parsePlaces(
    createFile(['kategória;lat;lon;megjegyzés', 'bolt;47;19;udvarban']),
  );
  expect(issues).toMatchObject([{ message: 'ignored columns: "megjegyzés"' }]);
});

it.each([', ', ' ;  ', '\t ', ' | '])(
  'reads quoted values after the separator %j',
  async (separator) => {
    const rows = [
      ['lon', '"lat"', 'speed', 'street'],
      ['19.5034', '47.1012', '50', '"Pinty út"'],
      ['19.5134', '47.1112', '40', '"Pinty út, ""B"" kapu; iskola" '],
      ['19.5234', '47.1212', '40', '"Cinke" köz'],
    ];
    const cameras = await listRecords(
      parseSpeedCameras(createFile(rows.map((row) => row.join(separator)))),
    );
    expect(cameras.map(({ street }) => street)).toEqual([
      'Pinty út',
      'Pinty út, "B" kapu; iskola',
      '"Cinke" köz',
    ]);
  },
);

describe('defaults', () => {
  it('give a list its category', async () => {
    await expect(parsePlaces(createFile(PHARMACY_LINES))).rejects.toThrow('--default category=');
    const places = await listRecords(
      parsePlaces(createFile(PHARMACY_LINES, { category: 'pharmacy' })),
    );
    expect(places.map(({ category }) => category)).toEqual(['pharmacy', 'pharmacy']);
  });

  it('fill only what a row lacks, and never half a position', async () => {
    const lines = ['név;kategória;lat;lon', 'A;atm;47,5;19,5', 'B;;;', 'C;;47,5;'];
    const { entries, issues } = await parsePlaces(
      createFile(lines, { kategória: 'bolt', lat: '47', lon: '19' }),
    );
    expect(entries.map(({ record }) => record)).toMatchObject([
      { category: 'atm', lat: 47.5, lon: 19.5 },
      { category: 'shop', lat: 47, lon: 19 },
    ]);
    expect(issues).toMatchObject([{ location: 'row 4', message: 'lon is empty' }]);
  });

  it.each([
    [{ colour: 'red' }, 'received "colour"'],
    [{ lat: '47' }, 'both lat and lon'],
  ])('reject %j', async (defaults, expectedMessage) => {
    await expect(parsePlaces(createFile(PHARMACY_LINES, defaults))).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('a camera list', () => {
  it('needs a column or a default that identifies cameras', async () => {
    await expect(parseSpeedCameras(createFile(PHARMACY_LINES))).rejects.toThrow(
      'No column identifies a camera',
    );
    const { entries } = await parseSpeedCameras(
      createFile(PHARMACY_LINES, { type: 'superSpeedcam' }),
    );
    expect(entries.map(({ record }) => record.type)).toEqual(['superSpeedcam', 'superSpeedcam']);
  });

  it.each(['// Pinty lista, 2027-01-05', '# 2027', '; Pinty'])(
    'may have the comment "%s" on its header',
    async (comment) => {
      const lines = [
        `IDX,X,Y,TYPE,SPEED,DIRTYPE,DIRECTION ${comment}`,
        '1,19.5034,47.1012,1,50,1,90',
        '2,19.5134,47.1112,1,70,0,0',
      ];
      const cameras = await listRecords(parseSpeedCameras(createFile(lines)));
      expect(cameras.map(({ speedLimit, heading }) => [speedLimit, heading])).toEqual([
        [50, 90],
        [70, undefined],
      ]);
    },
  );

  it.each([
    ['traffibox', 'speedcam', undefined],
    ['Fix telepítésű trafipax', 'speedcam', undefined],
    ['speedcam', 'speedcam', undefined],
    ['VÉDA-kapu', 'superSpeedcam', undefined],
    ['Komplex Közúti Ellenőrző Pont (KKEP)', 'superSpeedcam', undefined],
    ['super speed camera', 'superSpeedcam', undefined],
    ['átlagsebesség-mérő', 'speedcam', 'averageSpeed'],
    ['piroslámpás kamera', 'speedcam', 'redLight'],
    ['sebességmérő és piros lámpa', 'speedcam', 'speedAndRedLight'],
  ])('reads the type "%s"', async (text, ...expected) => {
    const [camera] = await listRecords(
      parseSpeedCameras(createFile(['lat;lon;Típus', `47;19;${text}`])),
    );
    expect([camera?.type, camera?.subtype]).toEqual(expected);
  });

  it.each([
    ['mobil traffipax', 'skipped'],
    ['térfigyelő kamera', 'error'],
    ['nem VÉDA', 'error'],
  ])('does not import the type "%s"', async (text, severity) => {
    expect(await parseSpeedCameras(createFile(['lat;lon;Típus', `47;19;${text}`]))).toMatchObject({
      entries: [],
      issues: [{ severity, problem: { value: text } }],
    });
  });
});
