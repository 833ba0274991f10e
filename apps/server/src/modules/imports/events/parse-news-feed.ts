import { DAY_MS, fromLocalTimeMs } from '@guide/core/time';
import {
  findChild,
  findText,
  readXmlElements,
  XmlError,
  type XmlElement,
} from '../../../infrastructure/xml';
import type { ImportFile } from '../parsing/decode-text';
import { ImportFileError, InvalidRecordError, quoteValue } from '../parsing/errors';
import { collectRecord, MAX_RECORD_COUNT, type ParseResult } from '../parsing/parse-result';
import { parsePosition } from '../parsing/positions';
import { createEventDraft, type EventContext, type EventDraft } from './event-draft';

/** A news item has no end of its own. */
const NOTICE_LIFETIME_MS = 30 * DAY_MS;
const ROOT_NAMES = ['rss', 'RDF', 'feed'];
const ZONE_PATTERN = /(\dZ|\b[A-Z]{1,3}T|UTC|:\d\d(\.\d+)? ?[+-]\d\d:?\d\d)$/;

/** Returns the first of `names` that `item` has with text. */
function getText(item: XmlElement, ...names: string[]): string | undefined {
  return names
    .map((name) => item.children.find((child) => child.name === name && child.text)?.text)
    .find(Boolean);
}

/** Reads RFC 822 or ISO 8601. A time without a zone is Hungarian time. */
function parseDate(text: string): number {
  const standardText = text.replace(/CEST$/, '+0200').replace(/CET$/, '+0100');
  const hasZone = ZONE_PATTERN.test(standardText);
  const timeMs = Date.parse(
    hasZone ? standardText : `${standardText.replace(/(?<=\d)T/, ' ')} UTC`,
  );
  if (Number.isNaN(timeMs))
    throw new InvalidRecordError(`the date ${quoteValue(text)} is neither RFC 822 nor ISO 8601`);
  return hasZone ? timeMs : fromLocalTimeMs(timeMs);
}

function parseItem(item: XmlElement, { dataTimeMs }: EventContext): EventDraft {
  const date = getText(item, 'pubDate', 'published', 'date', 'updated');
  const startMs = date ? parseDate(date) : dataTimeMs;
  const geoTags = {
    coordinates: findChild(item, 'point')?.text,
    lat: findText(item, 'lat'),
    lon: findText(item, 'long'),
  };
  const atomLink = item.children.find(
    ({ name, attributes }) => name === 'link' && (attributes.rel ?? 'alternate') === 'alternate',
  );
  return createEventDraft({
    kind: 'org_notice',
    name: getText(item, 'title'),
    description: getText(item, 'description', 'summary', 'encoded', 'content'),
    website: getText(item, 'link') ?? atomLink?.attributes.href,
    position: geoTags.coordinates || geoTags.lat ? parsePosition(geoTags) : undefined,
    startMs,
    endMs: startMs + NOTICE_LIFETIME_MS,
  });
}

/** Reads each item of an RSS or Atom feed as a cycling notice. */
export async function parseNewsFeed(
  { bytes, encoding }: ImportFile,
  context: EventContext,
): Promise<ParseResult<EventDraft>> {
  const result: ParseResult<EventDraft> = { entries: [], issues: [] };
  let rootName: string | undefined;
  let itemCount = 0;
  const items = readXmlElements([bytes], {
    names: ['item', 'entry'],
    encoding,
    onOtherElement({ name }) {
      rootName ??= name;
      if (!ROOT_NAMES.includes(rootName))
        throw new ImportFileError('The file is HTML or XML, but not an RSS or Atom feed.');
    },
  });
  try {
    for await (const item of items) {
      if (++itemCount > MAX_RECORD_COUNT)
        throw new ImportFileError(`The feed has more than ${MAX_RECORD_COUNT} items.`);
      collectRecord(result, `item ${itemCount}`, () => parseItem(item, context));
    }
  } catch (cause) {
    throw cause instanceof XmlError ? new ImportFileError(cause.message, { cause }) : cause;
  }
  return result;
}
