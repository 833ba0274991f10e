import type { Coordinates } from '@guide/core/geo';
import { getErrorMessage } from '@guide/core/text';
import { fromLocalTimeMs } from '@guide/core/time';
import { decodeText, type ImportFile } from '../parsing/decode-text';
import { resolveDefaults } from '../parsing/defaults';
import { ImportFileError } from '../parsing/errors';
import { removeDuplicates, type ParseResult } from '../parsing/parse-result';
import { parsePosition } from '../parsing/positions';
import { createFieldIndex } from '../parsing/table-format';
import { parseEventKind, type EventContext, type EventDraft } from './event-draft';
import { getEventKey } from './event-key';
import { parseCalendar } from './parse-calendar';
import { parseEventTable } from './parse-event-table';
import { parseNewsFeed } from './parse-news-feed';

const DEFAULT_FIELD_BY_KEY = createFieldIndex({
  kind: ['category'],
  lat: [],
  lon: [],
  address: [],
});
const SIGNATURE_BYTES = 256;

export type EventFile = ImportFile & { dataDate: string };

export interface ParsedEvents extends ParseResult<EventDraft> {
  defaultPosition?: Coordinates;
}

function parseDefaults(file: ImportFile) {
  const defaults = resolveDefaults(file, DEFAULT_FIELD_BY_KEY);
  try {
    const position = defaults.lat ? parsePosition(defaults) : undefined;
    return {
      kind: parseEventKind('kind', defaults.kind),
      position,
      address: defaults.address ?? '',
    };
  } catch (cause) {
    throw new ImportFileError(`--default is invalid: ${getErrorMessage(cause)}.`, { cause });
  }
}

async function parseByFormat(
  file: ImportFile,
  context: EventContext,
): Promise<ParseResult<EventDraft>> {
  // Without other bytes, the signature is the same in every encoding.
  const signature = Buffer.from(file.bytes.subarray(0, SIGNATURE_BYTES))
    .toString('latin1')
    .replace(/[^!-~]/g, '');
  if (/^BEGIN:VCALENDAR/i.test(signature))
    return parseCalendar(decodeText(unfoldLines(file)).trim(), context);
  return signature.startsWith('<') ? parseNewsFeed(file, context) : parseEventTable(file, context);
}

/** RFC 5545 folds lines by bytes, which can split a character. */
function unfoldLines(file: ImportFile): ImportFile {
  const text = Buffer.from(file.bytes)
    .toString('latin1')
    .replace(/\r?\n[ \t]/g, '');
  return { ...file, bytes: Buffer.from(text, 'latin1') };
}

/** Parses iCalendar, RSS, Atom, CSV or XLSX. Rejects with `ImportFileError` if the file as a whole is unreadable. */
export async function parseEvents(file: EventFile): Promise<ParsedEvents> {
  const { kind, position, address } = parseDefaults(file);
  const result = await parseByFormat(file, {
    kind,
    dataTimeMs: fromLocalTimeMs(Date.parse(file.dataDate)),
  });
  for (const { record } of result.entries) if (record.lat === undefined) record.address ||= address;
  return { ...removeDuplicates(result, getEventKey), defaultPosition: position };
}

/** The task of the worker thread, across which an error would lose its class. */
export function tryParseEvents(file: EventFile): Promise<ParsedEvents | { errorMessage: string }> {
  return parseEvents(file).catch((error: unknown) => {
    if (error instanceof ImportFileError) return { errorMessage: error.message };
    throw error;
  });
}
