import { createSearchKey } from '@guide/core/text';
import type { ImportFileError } from './errors';

/** Exceeds every known label, and bounds the work on a huge cell. */
export const MAX_LABEL_LENGTH = 200;

export interface TableFormat<TRecord, TField extends string = string> {
  /** The accepted headers of each field, besides the field's own name. */
  headers: Record<TField, readonly string[]>;
  /** A table needs every field of one of these sets. The first that it has must not be empty. */
  requiredFieldSets: readonly (readonly NoInfer<TField>[])[];
  /** Makes `requiredFieldSets` apply to the header only, so that `parseRow` checks each row. */
  allowsEmptyFields?: boolean;
  /** A workbook's date cell in one of these fields is passed as `formatDateCell` gives it. In any other it is an error. */
  dateFields?: readonly NoInfer<TField>[];
  /** The text of each field for the rows that lack it. `parseTable` sets it from the file. */
  defaults?: Partial<Record<NoInfer<TField>, string>>;
  /** Starts a comment that runs to the end of the row. */
  commentPattern?: RegExp;
  /** Under an unknown upper label, as "Ár" under "Napijegy", their column means something else. */
  quantityFields?: readonly NoInfer<TField>[];
  /** Returns why a table whose columns and defaults give only `fields` is not of this format. */
  checkFields?(fields: readonly NoInfer<TField>[]): ImportFileError | undefined;
  /** Returns the fields that none of a table's `records` has a use for. */
  listUnusedFields?(records: TRecord[]): readonly NoInfer<TField>[];
  /** An empty cell is absent from `cells`. */
  parseRow(cells: Partial<Record<NoInfer<TField>, string>>): TRecord;
}

export function defineTableFormat<TRecord, TField extends string>(
  format: TableFormat<TRecord, TField>,
): TableFormat<TRecord> {
  return format;
}

/** Removes case, accents, spaces and punctuation. */
export function createLabelKey(label: string): string {
  return createSearchKey(label.trim().slice(0, MAX_LABEL_LENGTH)).replace(/[^a-z0-9%€]/g, '');
}

/** Maps the key of each field's name, and of each of its labels, to that field. */
export function createFieldIndex<TField extends string>(
  labelsByField: Record<TField, readonly string[]>,
): Map<string, TField> {
  return new Map(
    (Object.keys(labelsByField) as TField[]).flatMap((field) =>
      [field, ...labelsByField[field]].map((label) => [createLabelKey(label), field] as const),
    ),
  );
}

/** Returns each label alone and with each unit. A header with any other unit is not recognized. */
export function addUnits(labels: readonly string[], units: readonly string[]): string[] {
  return labels.flatMap((label) => [label, ...units.map((unit) => `${label} ${unit}`)]);
}

export function describeRequiredColumns({
  headers,
  requiredFieldSets,
}: TableFormat<unknown>): string {
  return (requiredFieldSets[0] ?? [])
    .map((field) => [field, ...(headers[field] ?? []).slice(0, 1)].join(' or '))
    .join(', ');
}
