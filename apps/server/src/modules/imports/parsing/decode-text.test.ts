import { expect, it } from 'vitest';
import { decodeText } from './decode-text';

const TEXT = 'Fűtőház, 8–18';
const BYTES_BY_ENCODING = {
  'utf-8': Buffer.from(TEXT),
  'utf-16le': Buffer.from(`\uFEFF${TEXT}`, 'utf16le'),
  'windows-1250': Buffer.from('F\xFBt\xF5h\xE1z, 8\x9618', 'latin1'),
  cp852: Buffer.from('F\xFBt\x8Bh\xA0z', 'latin1'),
};

it.each(['utf-8', 'utf-16le', 'windows-1250'] as const)('decodes %s', (encoding) => {
  expect(decodeText({ bytes: BYTES_BY_ENCODING[encoding], encoding })).toBe(TEXT);
});

it.each([
  ['windows-1250', undefined],
  ['windows-1250', 'latin1'],
  ['windows-1250', 'iso-8859-2'],
  ['windows-1250', 'hungarian'],
  ['utf-8', 'windows-1250'],
  ['utf-8', 'utf-16le'],
  ['utf-16le', 'windows-1250'],
  ['cp852', 'windows-1250'],
] as const)('rejects %s text with the encoding %s', (actualEncoding, encoding) => {
  expect(() => decodeText({ bytes: BYTES_BY_ENCODING[actualEncoding], encoding })).toThrow(
    /--encoding.*windows-1250/,
  );
});
