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
