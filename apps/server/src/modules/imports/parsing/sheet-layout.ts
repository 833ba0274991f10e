import path from 'node:path';
import { strFromU8, type Unzipped } from 'fflate';
import type { Cell } from './sheet';

const RANGE_PATTERN = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;

/** What read-excel-file does not report about a sheet. */
interface SheetLayout {
  isHidden: boolean;
  /** For example `A2:A5`. */
  mergedRanges: string[];
}

/** Converts `A` to 1 and `AA` to 27. */
export function parseColumnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

function listTags(xmlBytes: Uint8Array | undefined, tagName: string): string[] {
  const pattern = new RegExp(`<(?:\\w+:)?${tagName}\\s[^<]*`, 'g');
  return (xmlBytes && strFromU8(xmlBytes).match(pattern)) ?? [];
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

/** Returns the layout of each worksheet, in the workbook's order. */
export function readSheetLayouts(entries: Unzipped): SheetLayout[] {
  const targetById = new Map(
    listTags(entries['xl/_rels/workbook.xml.rels'], 'Relationship')
      .filter((tag) => getAttribute(tag, 'Type').endsWith('/worksheet'))
      .map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  const entryNames = new Set<string>();
  return listTags(entries['xl/workbook.xml'], 'sheet').flatMap((sheetTag) => {
    const target = targetById.get(getAttribute(sheetTag, 'id'));
    if (target === undefined) return [];
    const entryName = path.posix.resolve('/xl', target).slice(1);
    // The size limits count each entry once.
    if (entryNames.has(entryName)) throw new RangeError(`two sheets share ${entryName}`);
    entryNames.add(entryName);
    return {
      isHidden: /hidden/i.test(getAttribute(sheetTag, 'state')),
      mergedRanges: listTags(entries[entryName], 'mergeCell').map((tag) =>
        getAttribute(tag, 'ref'),
      ),
    };
  });
}

/** Only the first row of a merged cell stores its value, but the value applies to each. */
export function fillMergedCells(rows: Cell[][], mergedRanges: readonly string[]): void {
  let remainingCellCount = rows.length * (rows[0]?.length ?? 0);
  for (const range of mergedRanges) {
    const [, letters = '', firstRowNumber, lastRowNumber] = RANGE_PATTERN.exec(range) ?? [];
    const columnIndex = parseColumnNumber(letters) - 1;
    const value = rows[Number(firstRowNumber) - 1]?.[columnIndex];
    if (!value) continue;
    const coveredRows = rows.slice(Number(firstRowNumber), Number(lastRowNumber));
    remainingCellCount -= coveredRows.length;
    if (remainingCellCount < 0) throw new RangeError('its merged cells overlap');
    for (const row of coveredRows) row[columnIndex] = value;
  }
}
