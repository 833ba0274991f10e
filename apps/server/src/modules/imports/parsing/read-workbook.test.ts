import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parseCarParks } from './parse-places';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const WORKBOOK = await writeXlsxFile([
  ['Parkolók, 2027'],
  [],
  ['Név', 'Szélesség', 'Hosszúság', 'Óradíj', 'Kedvezmény'],
  ['Fűtőház', 47.5, 19.05, 1200, { value: 0.15, format: '0%' }],
]).toBuffer();

function replaceText(archive: Unzipped, entryName: string, text: string, replacement: string) {
  archive[entryName] = strToU8(
    strFromU8(archive[entryName] ?? new Uint8Array()).replace(text, replacement),
  );
}

describe('XLSX', () => {
  it('reads numbers and percentages below a title', async () => {
    expect(await parseCarParks({ bytes: WORKBOOK })).toMatchObject({
      entries: [
        {
          location: 'row 4',
          record: {
            name: 'Fűtőház',
            lat: 47.5,
            lon: 19.05,
            discountPercent: 15,
            carPark: { tariffPerHour: 1200 },
          },
        },
      ],
      issues: [],
    });
  });

  it('gives each row the value of a merged cell, and rejects a date', async () => {
    const bytes = await writeXlsxFile([
      ['Név', 'Szélesség', 'Hosszúság', 'Óradíj', 'Nyitvatartás'],
      ['A', 47.5, 19.05, { value: 400, rowSpan: 2 }],
      ['B', 47.6, 19.05, null],
      ['C', 47.7, 19.05, null],
      ['D', 47.8, 19.05, 600, { value: new Date('2027-08-18'), format: 'm-d' }],
    ]).toBuffer();
    const { entries, issues } = await parseCarParks({ bytes });
    expect(entries.map(({ record }) => record.carPark?.tariffPerHour)).toEqual([
      400,
      400,
      undefined,
    ]);
    expect(issues).toMatchObject([
      { location: 'row 5', message: expect.stringContaining('hours is a date') },
    ]);
  });

  it('reads each visible worksheet, and names the others', async () => {
    const createSheet = (sheet: string) => ({
      sheet,
      data: [
        ['név', 'lat', 'lon'],
        [sheet, 47.5, 19.05],
      ],
    });
    const sheets = ['Diagram', 'Régi', 'Győr', 'Pécs'].map(createSheet);
    const archive = unzipSync(
      await writeXlsxFile([...sheets, { sheet: 'Súgó', data: [['szöveg']] }]).toBuffer(),
    );
    replaceText(archive, 'xl/_rels/workbook.xml.rels', '/worksheet"', '/chartsheet"');
    replaceText(archive, 'xl/workbook.xml', 'name="Régi"', 'name="Régi" state="hidden"');

    const { entries, issues } = await parseCarParks({ bytes: zipSync(archive) });
    expect(entries.map(({ record }) => record.name)).toEqual(['Győr', 'Pécs']);
    expect(issues).toMatchObject([
      { location: 'sheet "Régi"', message: 'ignored: it is hidden' },
      { location: 'sheet "Súgó"', message: 'ignored: it lacks the required columns' },
    ]);
  });

  it('rejects a workbook that expands past the limit', async () => {
    const bytes = zipSync({ [SHEET_PATH]: new Uint8Array(65 * 1024 * 1024) }, { level: 1 });
    await expect(parseCarParks({ bytes })).rejects.toThrow('expands to more than');
  });

  it.each(['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', '<row r="4000000000"></row>'])(
    'rejects the sparse sheet %s',
    async (rowXml) => {
      const sheet = strToU8(`<worksheet><sheetData>${rowXml}</sheetData></worksheet>`);
      const bytes = zipSync({ ...unzipSync(WORKBOOK), [SHEET_PATH]: sheet });
      await expect(parseCarParks({ bytes })).rejects.toThrow('span more than');
    },
  );
});
