import type { Coordinates } from '@guide/core/geo';
import { placeContentSchema, type EventItem, type Place } from '@guide/core/places';
import {
  DAY_MS,
  formatTimestamp,
  fromLocalTimeMs,
  getDayStartMs,
  toLocalTimeMs,
} from '@guide/core/time';
import { compile } from 'html-to-text';
import { createEnumParser } from '../parsing/cell-values';
import { normalizeText } from '../parsing/decode-text';
import { createEmptyFieldError, InvalidRecordError } from '../parsing/errors';

const MAX_HTML_LENGTH = 20_000;
const HTML_PATTERN = /<\/\w+>|<(br|img|p)\b|&#?\w+;/i;

/** An event whose position is absent until its address has been looked up. */
export type EventDraft = Pick<Place, 'category' | 'name' | 'address' | 'description' | 'website'> &
  Partial<Coordinates> & { event: EventItem };

/** What a file's records inherit. */
export interface EventContext {
  kind?: EventItem['kind'];
  /** The start of the data date. */
  dataTimeMs: number;
}

interface EventFields {
  kind?: EventItem['kind'];
  name?: string;
  address?: string;
  description?: string;
  website?: string;
  position?: Coordinates;
  startMs: number;
  endMs?: number;
}

export const parseEventKind = createEnumParser<EventItem['kind']>({
  attraction: ['látnivaló', 'program', 'rendezvény', 'esemény'],
  cycling: ['kerékpár', 'kerékpáros', 'kerékpáros program', 'bringa'],
  org_notice: ['notice', 'közlemény', 'kerékpáros közlemény'],
});

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Calendars and feeds put HTML into plain text fields. Line breaks are kept. */
function convertToText(content: string, maxLength: number | null): string {
  const start = content.slice(0, MAX_HTML_LENGTH);
  const lines = (HTML_PATTERN.test(start) ? convertHtml(start) : start).split('\n');
  const text = lines.map(normalizeText).filter(Boolean).join('\n');
  if (maxLength === null || text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

export function createEventDraft({
  kind = 'attraction',
  startMs,
  endMs,
  position,
  ...texts
}: EventFields): EventDraft {
  const { shape } = placeContentSchema;
  const name = convertToText(texts.name ?? '', shape.name.maxLength).replaceAll('\n', ' ');
  if (!name) throw createEmptyFieldError('name');
  if (endMs !== undefined && endMs < startMs)
    throw new InvalidRecordError('the end precedes the start');
  // Without an end, an event is listed for the rest of its day.
  const dayEndMs = fromLocalTimeMs(getDayStartMs(toLocalTimeMs(startMs)) + DAY_MS);
  const event = {
    kind,
    startAt: formatTimestamp(startMs),
    endAt: formatTimestamp(endMs === undefined || endMs === startMs ? dayEndMs : endMs),
  };
  shape.event.parse(event);
  return {
    category: kind === 'attraction' ? 'attraction' : 'cycling',
    name,
    ...position,
    address: convertToText(
      texts.address?.trim().replace(/,? *\n/g, ', ') ?? '',
      shape.address.maxLength,
    ),
    description: convertToText(texts.description ?? '', shape.description.maxLength) || undefined,
    website: shape.website.safeParse(texts.website).data || undefined,
    event,
  };
}
