import { runStepsInSlices } from '@guide/core/async';
import { getErrorMessage } from '@guide/core/text';
import { extractZip } from '@guide/core/zip';
import { zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ImportFileError } from './errors';
import type { Sheet } from './sheet';
import { fillMergedCells, parseColumnNumber, readSheetLayouts } from './sheet-layout';

const EXTRACT_OPTIONS = {
  pathPattern: /\.(xml|rels)$/,
  maxEntryCount: 10_000,
  maxExpandedBytes: 64 * 1024 * 1024,
};
const MAX_CELL_COUNT = 5_000_000;
/** The address of each row, and of each cell that has content. */
const ADDRESS_PATTERN = /<(?:\w+:)?(?:row|c(?![^<>]*\/>))\s[^<>]*?\br=["']([A-Z]*)(\d+)["']/g;

/** The reader allocates the whole rectangle up to a sheet's last cell, however sparse it is. */
function countAllocatedCells(xmlBytes: Uint8Array): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of Buffer.from(xmlBytes)
    .toString()
    .matchAll(ADDRESS_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (!letters) continue;
    filledRowCount = Math.max(filledRowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return rowCount + filledRowCount * columnCount;
}

async function expandArchive(bytes: Uint8Array): Promise<Unzipped> {
  const entries = Object.fromEntries(await runStepsInSlices(extractZip(bytes, EXTRACT_OPTIONS)));
  const cellCount = Object.values(entries).reduce((sum, xml) => sum + countAllocatedCells(xml), 0);
  if (cellCount > MAX_CELL_COUNT) {
    throw new RangeError(`its sheets span more than ${MAX_CELL_COUNT} cells`);
  }
  return entries;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const entries = await expandArchive(bytes);
    const layouts = readSheetLayouts(entries);
    if (layouts.length === 0) throw new RangeError('the archive has no worksheet');
    // An uncompressed copy gives the reader exactly the bytes that were measured.
    const allSheets = await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
    // Despite its type, `data` is undefined for a chart sheet.
    const sheets = allSheets.filter(({ data }) => Array.isArray(data));
    return sheets.map(({ sheet, data }, index) => {
      const rows = data.map((cells) =>
        cells.map((cell) => (cell instanceof Date ? cell : String(cell ?? ''))),
      );
      fillMergedCells(rows, layouts[index]?.mergedRanges ?? []);
      return {
        name: sheets.length > 1 ? sheet : undefined,
        isHidden: layouts[index]?.isHidden,
        rows,
      };
    });
  } catch (cause) {
    // The reader fails with a TypeError where an expected part or attribute is absent.
    const reason =
      cause instanceof TypeError ? 'a part is missing or damaged' : getErrorMessage(cause);
    throw new ImportFileError(`Cannot read the file as XLSX: ${reason}`, {
      code: 'unreadable-workbook',
      cause,
    });
  }
}
