import { ImportFileError, quoteValue } from './errors';
import type { Cell } from './sheet';
import { createFieldIndex, createLabelKey, type TableFormat } from './table-format';

/** Title rows and empty rows may precede the header. */
export const MAX_HEADER_ROW_NUMBER = 50;
const MAX_HEADER_COLUMN_COUNT = 1024;
/** One label alone is a title. */
const MIN_LABEL_COUNT = 2;
/** The units on which the meaning of a column depends. */
const UNIT_PATTERN = /^[([]?(€|(ft|huf|eur|km\/h|mph)\b)/i;

interface Heading {
  label: string;
  /** The label in the row above that spans this column and others. */
  groupLabel?: string;
}

export interface TableHeader<TRecord> {
  format: TableFormat<TRecord>;
  requiredFields: readonly string[];
  /** Of the header's last row. */
  rowIndex: number;
  columns: { label: string; field: string | undefined }[];
}

function assertUniqueFields({ columns }: TableHeader<unknown>): void {
  const labelByField = new Map<string, string>();
  for (const { label, field } of columns) {
    if (!field) continue;
    const firstLabel = labelByField.get(field);
    if (firstLabel) {
      throw new ImportFileError(
        `The columns ${quoteValue(firstLabel)} and ${quoteValue(label)} both give ${field}. Remove or rename one.`,
      );
    }
    labelByField.set(field, label);
  }
}

function hasNumber(labels: string[]): boolean {
  return labels.some((label) => /^\d/.test(label));
}

/** Returns the headings with the units from the row below, or `null` if that row has none. */
function appendUnitRow(labels: string[], units: string[]): Heading[] | null {
  if (hasNumber(units) || !units.some((unit) => UNIT_PATTERN.test(unit))) return null;
  return labels.map((label, index) => {
    const unit = units[index] ?? '';
    return { label: UNIT_PATTERN.test(unit) ? `${label} ${unit}` : label };
  });
}

/** Returns the headings of a two-row header, or `null` unless an upper cell spans several lower. */
function combineRows(upperLabels: string[], lowerLabels: string[]): Heading[] | null {
  const isTwoRowHeader =
    upperLabels.filter(Boolean).length >= MIN_LABEL_COUNT &&
    lowerLabels.some((label, index) => label && !upperLabels[index]) &&
    !hasNumber(lowerLabels);
  if (!isTwoRowHeader) return null;

  let groupLabel = '';
  const columnCount = Math.max(upperLabels.length, lowerLabels.length);
  return Array.from({ length: columnCount }, (_, index) => {
    groupLabel = upperLabels[index] || groupLabel;
    const label = lowerLabels[index];
    return label ? { label, groupLabel } : { label: upperLabels[index] ?? '' };
  });
}

function listCandidates(rows: readonly Cell[][]): { rowIndex: number; headings: Heading[] }[] {
  const labelRows = rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((row) => row.slice(0, MAX_HEADER_COLUMN_COUNT).map((cell) => String(cell).trim()));
  return labelRows.flatMap((labels, rowIndex) => {
    const singleRow = { rowIndex, headings: labels.map((label) => ({ label })) };
    const lowerLabels = labelRows[rowIndex + 1] ?? [];
    const headings = combineRows(labels, lowerLabels) ?? appendUnitRow(labels, lowerLabels);
    return headings ? [{ rowIndex: rowIndex + 1, headings }, singleRow] : [singleRow];
  });
}

/** Returns the first header that names the required fields of one of `formats`. */
export function findHeader<TRecord>(
  rows: readonly Cell[][],
  formats: readonly TableFormat<TRecord>[],
): TableHeader<TRecord> | undefined {
  const candidates = listCandidates(rows);
  for (const format of formats) {
    const fieldByKey = createFieldIndex(format.headers);
    const findField = (label: string) => fieldByKey.get(createLabelKey(label));
    const headers = candidates.map(({ rowIndex, headings }) => ({
      rowIndex,
      columns: headings.map(({ label, groupLabel = '' }) => ({
        label,
        field: findField(groupLabel + label) ?? findField(label),
      })),
    }));
    for (const requiredFields of format.requiredFieldSets) {
      const match = headers.find(({ columns }) => {
        const fields = columns.flatMap(({ field }) => field ?? []);
        return (
          fields.length >= MIN_LABEL_COUNT &&
          requiredFields.every((field) => fields.includes(field))
        );
      });
      if (!match) continue;
      const header = { ...match, format, requiredFields };
      assertUniqueFields(header);
      return header;
    }
  }
  return undefined;
}
