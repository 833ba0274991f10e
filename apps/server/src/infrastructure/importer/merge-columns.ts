import { isDeepStrictEqual } from 'node:util';
import type { StorageTarget, Row } from './import-target';

type MergeRules = Pick<StorageTarget, 'nestedColumns' | 'columnGroups'>;

/** Sources and forms have several spellings of "not stated". */
export function isEmptyValue(value: unknown): boolean {
  return value === undefined || value === null || value === '' || value === false;
}

function isSameValue(first: unknown, second: unknown): boolean {
  return (isEmptyValue(first) && isEmptyValue(second)) || isDeepStrictEqual(first, second);
}

function listNames(...rows: Row[]): string[] {
  return [...new Set(rows.flatMap(Object.keys))];
}

function getGroup(name: string, { columnGroups }: MergeRules): readonly string[] {
  return columnGroups?.find((group) => group.includes(name)) ?? [name];
}

function getNestedRow(row: Row, name: string): Row {
  return (row[name] ?? {}) as Row;
}

/** Takes each column from the first of `contents` that states it. */
export function mergeContents(contents: Row[], rules: MergeRules = {}): Row {
  if (contents.length <= 1) return contents[0] ?? {};
  const getValue = (name: string) => {
    const statingContents = contents.filter((content) =>
      getGroup(name, rules).some((groupName) => !isEmptyValue(content[groupName])),
    );
    if (rules.nestedColumns?.includes(name) && statingContents.length > 0)
      return mergeContents(statingContents.map((content) => getNestedRow(content, name)));
    return (statingContents[0] ?? contents.find((content) => name in content))?.[name] ?? null;
  };
  return Object.fromEntries(listNames(...contents).map((name) => [name, getValue(name)]));
}

/**
 * A three-way merge: returns `next`, except where `row` differs from `previous`. Such a value is a
 * user's, so no writer has to record which fields it changed.
 */
export function keepEdits(row: Row, previous: Row, next: Row, rules: MergeRules = {}): Row {
  const getValue = (name: string) => {
    if (rules.nestedColumns?.includes(name) && (row[name] ?? next[name])) {
      const nestedRow = getNestedRow(row, name);
      const values = keepEdits(nestedRow, getNestedRow(previous, name), getNestedRow(next, name));
      return Object.fromEntries(
        Object.entries({ ...nestedRow, ...values }).filter(([, value]) => value !== null),
      );
    }
    const isEdited = getGroup(name, rules).some(
      (groupName) => !isSameValue(row[groupName], previous[groupName]),
    );
    return (isEdited ? row : next)[name] ?? null;
  };
  return Object.fromEntries(listNames(previous, next).map((name) => [name, getValue(name)]));
}

/** Returns each column of `columns`, or property of a nested one, that has another value in `row`. */
export function listDifferences(
  row: Row,
  columns: Row,
  rules: MergeRules = {},
): { field: string; value: unknown }[] {
  return Object.entries(columns).flatMap(([name, value]) => {
    if (!rules.nestedColumns?.includes(name))
      return isSameValue(row[name], value) ? [] : { field: name, value };
    const [stored, nested] = [getNestedRow(row, name), getNestedRow(columns, name)];
    return listDifferences(
      stored,
      Object.fromEntries(listNames(stored, nested).map((field) => [field, nested[field]])),
    );
  });
}
