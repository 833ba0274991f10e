import { isAscii, isUtf8 } from 'node:buffer';
import { ImportFileError, quoteValue } from './errors';

export interface ImportFile {
  bytes: Uint8Array;
  /** A WHATWG encoding label. Omitted: UTF-8. */
  encoding?: string;
  /** The day that the file describes, as YYYY-MM-DD. */
  dataDate?: string;
  /** The text of each field for the records that lack it. See `resolveDefaults`. */
  defaults?: Record<string, string>;
}

const HUNGARIAN_ENCODINGS = ['utf-8', 'utf-16le', 'utf-16be', 'windows-1250', 'iso-8859-2'];
/** NUL, a C1 control or one of these signs inside a word is a byte of UTF-16 or of code page 852. */
const MISDECODED_PATTERN = /[\0\x80-\x9f]|[a-z][‚‹ˇ˘][a-z]/i;
const ENCODING_HINT =
  'Name its encoding with --encoding. Hungarian Excel saves CSV as windows-1250, and "Unicode text" as utf-16le.';

/** Composes accents, and turns each run of white space or control characters into one space. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

function createEncodingError(problem: string, cause?: unknown): ImportFileError {
  return new ImportFileError(`${problem} ${ENCODING_HINT}`, { code: 'wrong-encoding', cause });
}

function createDecoder(encoding: string) {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch (cause) {
    throw createEncodingError(`The encoding ${quoteValue(encoding)} is unknown.`, cause);
  }
}

export function decodeText({ bytes, encoding = 'utf-8' }: ImportFile): string {
  const decoder = createDecoder(encoding);
  if (!HUNGARIAN_ENCODINGS.includes(decoder.encoding)) {
    throw createEncodingError(`The encoding ${quoteValue(encoding)} has no ő or ű.`);
  }
  // A single-byte decoder accepts any input, so it would read UTF-8's ő as two other characters.
  if (decoder.encoding !== 'utf-8' && isUtf8(bytes) && !isAscii(bytes)) {
    throw new ImportFileError(
      `The file is UTF-8, not ${encoding}. Omit --encoding, which is for files such as Hungarian Excel's windows-1250 CSV.`,
      { code: 'wrong-encoding' },
    );
  }

  const mismatch = `The file is not valid ${encoding} text.`;
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch (cause) {
    throw createEncodingError(mismatch, cause);
  }
  if (MISDECODED_PATTERN.test(text)) throw createEncodingError(mismatch);
  return text;
}
