import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { formatCsv } from './format-csv';

function parseFirstRow(csv: string): string[] | undefined {
  return Papa.parse<string[]>(csv, { delimiter: ',' }).data[0];
}

describe('formatCsv', () => {
  it('writes a byte order mark and the delimiter of Hungarian Excel', () => {
    expect(formatCsv([['Győr', 600, null]], 'hu')).toBe('\uFEFF"Győr";600;\r\n');
  });

  it('keeps delimiters, quotes and line breaks inside a value', () => {
    expect(parseFirstRow(formatCsv([['a,"b"\nc', -5]], 'en'))).toEqual(['a,"b"\nc', '-5']);
  });

  it('marks digits with a leading zero as text', () => {
    expect(parseFirstRow(formatCsv([['0601', '3061', '0', 0]], 'en'))).toEqual([
      "'0601",
      '3061',
      '0',
      '0',
    ]);
  });

  it.each(['=1+1', '+36', '-1+1', '@SUM(A1)', '\t=1', '  =1', '=1\n+2'])(
    'escapes the formula %j',
    (value) => {
      expect(parseFirstRow(formatCsv([[value]], 'en'))).toEqual([`'${value}`]);
    },
  );
});
