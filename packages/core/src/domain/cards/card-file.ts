import { runSteps, scaleProgress, type Steps } from '../../lib/async';
import type { Language } from '../../lib/text';
import { extractZip, isZipArchive, ZipError } from '../../lib/zip';
import { CARD_LIMITS, type CardContent } from './card';
import {
  CSV_FILE_NAME,
  parseCatimaFiles,
  PHOTO_PROGRESS_SHARE,
  type ImportedCard,
} from './catima/archive';
import { CardImportError } from './import-error';
import { parsePass, PASS_FILE_NAME } from './pkpass/parse-pass';

type Files = Map<string, Uint8Array>;

const PASS_PATH_PATTERN = /(^|\/)pass\.(json|strings)$/;
const CARD_PATH_PATTERN =
  /(^|\/)(catima\.csv|card_\d+_(front|back|icon)\.png|pass\.(json|strings))$/;

function* extractFiles(archive: Uint8Array, pathPattern: RegExp): Steps<Files> {
  try {
    return yield* extractZip(archive, {
      pathPattern,
      maxEntryCount: 10 * CARD_LIMITS.maxCardCount,
      maxExpandedBytes: CARD_LIMITS.maxArchiveBytes,
    });
  } catch (cause) {
    if (!(cause instanceof ZipError)) throw cause;
    throw new CardImportError(cause.code, cause.message, { cause });
  }
}

/** An archive that was packed again can have a directory. */
function indexByBaseName(files: Files): Files {
  return new Map([...files].map(([path, bytes]) => [path.slice(path.lastIndexOf('/') + 1), bytes]));
}

function findPass(files: Files, language: Language): CardContent | undefined {
  const passJson = indexByBaseName(files).get(PASS_FILE_NAME);
  return passJson && parsePass(passJson, files, language);
}

/** Parses a `.pkpass` file with its texts in `language`, or throws `CardImportError`. */
export function* parsePassFile(bytes: Uint8Array, language: Language): Steps<CardContent> {
  const content =
    isZipArchive(bytes) && findPass(yield* extractFiles(bytes, PASS_PATH_PATTERN), language);
  if (!content) throw new CardImportError('invalidPass', `The file has no ${PASS_FILE_NAME}`);
  return content;
}

/** Parses a whole Catima ZIP or CSV export or a `.pkpass` file, or throws `CardImportError`. */
export function* parseCardFile(bytes: Uint8Array, language: Language): Steps<ImportedCard[]> {
  const files = isZipArchive(bytes)
    ? yield* scaleProgress(extractFiles(bytes, CARD_PATH_PATTERN), 0, PHOTO_PROGRESS_SHARE)
    : new Map([[CSV_FILE_NAME, bytes]]);
  const content = findPass(files, language);
  if (content) {
    return [{ content, isBarcodeUnsupported: content.barcodeFormat === 'other' }];
  }
  return yield* scaleProgress(parseCatimaFiles(indexByBaseName(files)), PHOTO_PROGRESS_SHARE, 1);
}

/** Blocks the thread, so the app uses `parseCardFile`. */
export function parseCatimaExport(bytes: Uint8Array): ImportedCard[] {
  return runSteps(parseCardFile(bytes, 'en'));
}
