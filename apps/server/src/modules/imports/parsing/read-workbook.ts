import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ImportFileError } from './errors';

const MAX_EXPANDED_BYTES = 64 * 1024 * 1024;
const MAX_CELL_COUNT = 5_000_000;
/** The address of each row, and of each cell that has content. */
const ADDRESS_PATTERN = /<(?:\w+:)?(?:row|c(?![^<>]*\/>))\s[^<>]*?\br=["']([A-Z]*)(\d+)["']/g;

export interface Sheet {
  /** Absent for a text file, and for a workbook's only sheet. */
  name?: string;
  rows: string[][];
}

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
    const columnNumber = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount + filledRowCount * columnCount;
}

/** Returns an uncompressed copy, so that the reader gets exactly the bytes that were measured. */
function expandArchive(bytes: Uint8Array): Uint8Array {
  let expandedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      expandedBytes += Math.max(size, originalSize);
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw new RangeError(`it expands to more than ${MAX_EXPANDED_BYTES} bytes`);
      }
      return true;
    },
  });
  const cellCount = Object.values(entries).reduce((sum, xml) => sum + countAllocatedCells(xml), 0);
  if (cellCount > MAX_CELL_COUNT) {
    throw new RangeError(`its sheets span more than ${MAX_CELL_COUNT} cells`);
  }
  return zipSync(entries, { level: 0 });
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(Buffer.from(expandArchive(bytes)));
    return sheets.map(({ sheet, data }) => ({
      name: sheets.length > 1 ? sheet : undefined,
      rows: data.map((cells) => cells.map((cell) => String(cell ?? ''))),
    }));
  } catch (cause) {
    throw new ImportFileError(`Cannot read the file as XLSX: ${(cause as Error).message}`, {
      cause,
    });
  }
}
