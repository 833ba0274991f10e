import { formatUtcDate, formatUtcTime, MINUTE_MS } from '@guide/core/time';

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

/** Returns YYYY-MM-DD, HH:MM or both. A cell that holds only a time has a date before 1905. */
export function formatDateCell(cell: Date): string {
  const timeMs = Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS;
  const [date, time] = [formatUtcDate(timeMs), formatUtcTime(timeMs)];
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}
