import { createSearchKey } from '@guide/core/text';
import { ImportFileError, quoteValue } from './errors';
import { isPositionField } from './positions';
import { removeComment, type Cell } from './sheet';
import {
  createFieldIndex,
  createLabelKey,
  MAX_LABEL_LENGTH,
  type TableFormat,
} from './table-format';

/** Title rows and empty rows may precede the header. */
export const MAX_HEADER_ROW_NUMBER = 50;
const MAX_HEADER_COLUMN_COUNT = 1024;
/** One label alone is a title. */
const MIN_LABEL_COUNT = 2;
/** The units on which the meaning of a column depends. */
const UNIT_PATTERN =
  /^[([]?(€|(ft|huf|eur|km\/h|mph)\b)|^[([/]? ?(nap(i|ijegy|onta)?|heti|hó(nap)?|havi|éves|bérlet|\d+ perc|day|daily|month(ly)?)[)\]]?$/i;
/** Matches the search key of an upper label that names another period, vehicle or party. */
const QUALIFIER_PATTERN =
  /^(napi|heti|havi|eves|berlet|ejszaka|hetveg|potdij|(auto)?busz|teher|motor|lakossagi|mozgas|elektromos|uzemelteto|tulajdonos|szekhely|da(y|ily)|week|month|annual|night|operator|owner)[a-z]*( [a-z]+)?$/;

interface Heading {
  label: string;
  /** The label in the row above that spans this column and others. */
  groupLabel?: string;
  /** The row above may be a title instead, since the lower row labels every column itself. */
  mayBeTitled?: boolean;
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
        { code: 'duplicate-columns', value: [firstLabel, label].map(quoteValue).join(', ') },
      );
    }
    labelByField.set(field, label);
  }
}

function hasNumber(labels: string[]): boolean {
  return labels.some((label) => /^\d/.test(label) && !UNIT_PATTERN.test(label));
}

/** Returns the headings with the units from the row below, or `null` if that row has none. */
function appendUnitRow(labels: string[], units: string[]): Heading[] | null {
  if (hasNumber(units) || !units.some((unit) => UNIT_PATTERN.test(unit))) return null;
  return labels.map((label, index) => {
    const unit = units[index] ?? '';
    return { label: UNIT_PATTERN.test(unit) ? `${label} ${unit}` : label };
  });
}

function isQualifier(label: string): boolean {
  return QUALIFIER_PATTERN.test(createSearchKey(label.slice(0, MAX_LABEL_LENGTH)));
}

/** Returns the headings of a two-row header, or `null` unless an upper cell qualifies a lower one. */
function combineRows(upperLabels: string[], lowerLabels: string[]): Heading[] | null {
  const hasSpanningLabel =
    upperLabels.filter(Boolean).length >= MIN_LABEL_COUNT &&
    lowerLabels.some((label, index) => label && !upperLabels[index]);
  // The first cell of a row is where a title stands.
  const hasQualifier = upperLabels.some(
    (label, index) => index > 0 && lowerLabels[index] && isQualifier(label),
  );
  if (!(hasSpanningLabel || hasQualifier) || hasNumber(lowerLabels)) return null;

  const mayBeTitled = upperLabels.every(
    (label, index) => !label || (lowerLabels[index] && lowerLabels[index] !== label),
  );
  let groupLabel = '';
  const columnCount = Math.max(upperLabels.length, lowerLabels.length);
  return Array.from({ length: columnCount }, (_, index) => {
    groupLabel = upperLabels[index] || groupLabel;
    const label = lowerLabels[index];
    return label ? { label, groupLabel, mayBeTitled } : { label: upperLabels[index] ?? '' };
  });
}

function listCandidates(
  rows: readonly Cell[][],
  { commentPattern }: TableFormat<unknown>,
): { rowIndex: number; headings: Heading[] }[] {
  const labelRows = rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((row) => removeComment(row.slice(0, MAX_HEADER_COLUMN_COUNT), commentPattern))
    .map((row) => row.map((cell) => String(cell).trim()));
  return labelRows.flatMap((labels, rowIndex) => {
    const singleRow = { rowIndex, headings: labels.map((label) => ({ label })) };
    const lowerLabels = labelRows[rowIndex + 1] ?? [];
    const headings = combineRows(labels, lowerLabels) ?? appendUnitRow(labels, lowerLabels);
    return headings ? [{ rowIndex: rowIndex + 1, headings }, singleRow] : [singleRow];
  });
}

/** A lower label gives its field only if the upper label leaves its meaning unchanged. */
function createColumnReader({ headers, quantityFields = [] }: TableFormat<unknown>) {
  const fieldByKey = createFieldIndex(headers);
  const findField = (label: string) => fieldByKey.get(createLabelKey(label));
  return ({ label, groupLabel = '', mayBeTitled }: Heading) => {
    const combinedField = findField(groupLabel + label);
    const field = combinedField ?? findField(label);
    if (combinedField || !field || isPositionField(field)) return { label, field };
    const groupField = findField(groupLabel);
    const isOtherQuantity = groupField
      ? groupField !== field && quantityFields.includes(groupField)
      : !mayBeTitled;
    return isQualifier(groupLabel) || (quantityFields.includes(field) && isOtherQuantity)
      ? { label: `${groupLabel} / ${label}`, field: undefined }
      : { label, field };
  };
}

/** Returns the first header that names the required fields of one of `formats`. */
export function findHeader<TRecord>(
  rows: readonly Cell[][],
  formats: readonly TableFormat<TRecord>[],
): TableHeader<TRecord> | undefined {
  for (const format of formats) {
    const readColumn = createColumnReader(format);
    const headers = listCandidates(rows, format).map(({ rowIndex, headings }) => ({
      rowIndex,
      columns: headings.map(readColumn),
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
