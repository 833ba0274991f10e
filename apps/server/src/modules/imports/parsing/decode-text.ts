import { ImportFileError, quoteValue } from './errors';

export interface ImportFile {
  bytes: Uint8Array;
  /** A WHATWG encoding label. Omitted: UTF-8. */
  encoding?: string;
}

const ENCODING_REMEDY =
  'Name its encoding with --encoding. Hungarian Excel saves CSV as windows-1250, and "Unicode text" as utf-16le.';

/** Composes accents, and turns each run of white space or control characters into one space. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function decodeText({ bytes, encoding = 'utf-8' }: ImportFile): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    const problem =
      cause instanceof RangeError
        ? `The encoding ${quoteValue(encoding)} is unknown.`
        : `The file is not valid ${encoding} text.`;
    throw new ImportFileError(`${problem} ${ENCODING_REMEDY}`, { cause });
  }
}
