import { createSearchKey } from '@guide/core/text';
import { ImportFileError, quoteValue } from './errors';

/** Title rows and empty rows may precede the header. */
export const MAX_HEADER_ROW_NUMBER = 50;
const UNIT_SUFFIX_PATTERN = /(ft|huf)(ora|h|hour)?$|kmh$|wgs84$/;

export interface TableFormat<TRecord, TField extends string = string> {
  /** The accepted headers of each field, besides the field's own name. */
  headers: Record<TField, readonly string[]>;
  requiredFields: readonly NoInfer<TField>[];
  /** An empty cell is absent from `cells`. */
  parseRow(cells: Partial<Record<NoInfer<TField>, string>>): TRecord;
}

export function defineTableFormat<TRecord, TField extends string>(
  format: TableFormat<TRecord, TField>,
): TableFormat<TRecord> {
  return format;
}

export interface TableHeader<TRecord> {
  format: TableFormat<TRecord>;
  rowIndex: number;
  columns: { label: string; field: string | undefined }[];
}

/** Removes case, accents, spaces and punctuation. */
export function createLabelKey(label: string): string {
  return createSearchKey(label).replace(/[^a-z0-9%]/g, '');
}

function createFieldIndex({ headers }: TableFormat<unknown>): Map<string, string> {
  return new Map(
    Object.entries(headers).flatMap(([field, labels]) =>
      [field, ...labels].map((label) => [createLabelKey(label), field] as const),
    ),
  );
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

/** Returns the first row that names every required field of one of `formats`. */
export function findHeader<TRecord>(
  rows: readonly string[][],
  formats: readonly TableFormat<TRecord>[],
): TableHeader<TRecord> | undefined {
  for (const format of formats) {
    const fieldByKey = createFieldIndex(format);
    for (const [rowIndex, labels] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
      const columns = labels.map((label) => ({
        label,
        field: fieldByKey.get(createLabelKey(label).replace(UNIT_SUFFIX_PATTERN, '')),
      }));
      if (
        format.requiredFields.every((field) => columns.some((column) => column.field === field))
      ) {
        const header = { format, rowIndex, columns };
        assertUniqueFields(header);
        return header;
      }
    }
  }
  return undefined;
}

export function describeRequiredColumns({ headers, requiredFields }: TableFormat<unknown>): string {
  return requiredFields
    .map((field) => [field, ...(headers[field] ?? []).slice(0, 1)].join(' or '))
    .join(', ');
}
