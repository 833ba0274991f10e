/** A spreadsheet turns entries such as `8-18` into dates, and their text is then lost. */
export type Cell = string | Date;

export interface Sheet {
  /** Absent for a text file, and for a workbook's only sheet. */
  name?: string;
  isHidden?: boolean;
  rows: Cell[][];
}

export function isBlankCell(cell: Cell = ''): boolean {
  return typeof cell === 'string' && !/[^\s\p{Cc}]/u.test(cell);
}

export function removeComment(row: Cell[], commentPattern: RegExp | undefined): Cell[] {
  if (!commentPattern) return row;
  const index = row.findIndex((cell) => commentPattern.test(String(cell)));
  if (index < 0) return row;
  const [text = ''] = String(row[index]).split(commentPattern, 1);
  return row.slice(0, index).concat(isBlankCell(text) ? [] : text.trimEnd());
}
