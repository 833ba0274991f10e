import type { ImportProblem } from '@guide/core/contracts/import-issues';

const problems: Record<ImportProblem['code'], string> = {
  'duplicate-columns': 'Two columns hold the same data: {{value}}. Remove or rename one.',
  'file-too-large': 'The file has too many rows. Split it, and give each part its own source name.',
  'missing-category': 'The file has no category column. Choose the category of its rows above.',
  'missing-columns':
    'No header with the required columns was found. Check that the file has the chosen content. A list of places needs Latitude and Longitude.',
  'no-records': 'The file has no row that can be imported.',
  'not-cameras':
    'This does not look like a camera list: it has no type, speed limit, direction, road number or kilometre column. If every row is a camera, choose the type above.',
  'outdated-preview': 'The data has changed since the preview. Preview the file again.',
  'server-error': 'The server could not finish. Import the file again to add the remaining rows.',
  'unmatched-quote': 'A quotation mark is not closed ({{otherLocation}}).',
  'unreadable-workbook': 'The workbook cannot be opened. Save it as XLSX, without a password.',
  'wrong-encoding':
    'The file does not have the chosen text encoding. Choose another above: Hungarian Excel saves CSV as Windows-1250.',
  'wrong-format': 'The file is not in a format of the chosen content.',
  'conflicting-record': 'It contradicts {{otherLocation}}.',
  'date-cell':
    '{{field}}: the spreadsheet made this a date. Format the cell as text and type it again.',
  'duplicate-record': 'It repeats {{otherLocation}}.',
  'empty-value': '{{field}}: the value is missing.',
  'excess-columns':
    'It has more cells than the header. Put a value that contains the separator in quotation marks.',
  'invalid-geometry': 'The boundary is missing, too large or not a polygon.',
  'invalid-heading':
    '{{field}}: give degrees or a compass point, or leave it empty for both directions.',
  'invalid-number': '{{field}}: give a number without a thousands separator.',
  'invalid-position': '{{field}}: give degrees, such as 47.4979.',
  'invalid-tariff': '{{field}}: give forints per hour, such as 1200 or 1 200 Ft.',
  'invalid-value': '{{field}}: this value cannot be used.',
  'invalid-zone-code':
    'A national zone code has four digits. Format it as text to keep a leading zero.',
  'missing-rule': 'It has no tariff, hours or time limit.',
  'missing-name': 'It has neither a name nor an address.',
  'out-of-range': '{{field}}: the value is outside the allowed range.',
  'outside-coverage': 'The position is outside the map.',
  'projected-position': 'The coordinates are not degrees. Export them as WGS 84 instead of EOV.',
  'swapped-position': 'The latitude and the longitude are swapped.',
  'too-long': '{{field}}: the text is too long.',
  'unsupported-type': 'Rows of the kind “{{value}}” are not imported here.',
  'doubtful-match':
    'Merged with “{{value}}”, {{distanceMeters}} m away. Check that they are the same.',
  'edit-kept': '{{field}} of “{{value}}” stays as a moderator or owner edited it.',
  'hidden-sheet': 'The sheet is hidden, so it is not read.',
  'ignored-columns': 'Not imported: {{value}}.',
  'ignored-sheet': 'The sheet lacks the required columns, so it is not read.',
  'possible-duplicate':
    'Kept apart from “{{value}}”, {{distanceMeters}} m away. Check that they differ.',
  'removal-kept': 'A moderator removed “{{value}}”, so it stays off the map.',
  'undated-timetable':
    'The paid hours are given for “today”. Enter the date of the data above to import them.',
  'unlisted-record-kept':
    '“{{value}}” is no longer in the file. It stays, since a moderator or owner edited it.',
};

export const importIssues = {
  problems,
  locations: {
    file: 'Whole file',
    sheet: 'sheet “{{sheetName}}”',
    row: 'row {{number}}',
    record: 'record {{number}}',
  },
  fieldValue: '{{field}} (“{{value}}”)',
  merge: 'Merge',
  keepApart: 'Keep apart',
  invalidFile: 'This file cannot be imported.',
};
