import { createSearchKey } from '@guide/core/text';
import {
  DAY_MS,
  fromLocalTimeMs,
  MINUTE_MS,
  timestampSchema,
  toLocalTimeMs,
} from '@guide/core/time';
import { createCellParser } from '../parsing/cell-values';
import type { ImportFile } from '../parsing/decode-text';
import { createEmptyFieldError, InvalidRecordError } from '../parsing/errors';
import { parseTable } from '../parsing/parse-table';
import { isPositionField, parsePosition, POSITION_HEADERS } from '../parsing/positions';
import { defineTableFormat } from '../parsing/table-format';
import {
  createEventDraft,
  parseEventKind,
  type EventContext,
  type EventDraft,
} from './event-draft';

const MONTH_PREFIXES = 'jan feb mar apr maj jun jul aug sze okt nov dec'.split(' ');
/** The year comes first, since the order of `01/02/2027` is ambiguous. A weekday may follow. */
const DATE_PATTERN =
  /^(\d{4})[-./ ] ?(\d\d?|[a-z]+)[-./ ] ?(\d\d?)(?!\d)\.?(?:t|,? ?\(?[a-z]*\)?,? ?)/;
const TIME_PATTERN = /^([01]?\d|2[0-4])(?:[:.]([0-5]\d)(?::\d\d)?)?(?: ora)?$/;

const HEADERS = {
  ...POSITION_HEADERS,
  name: [
    'név',
    'megnevezés',
    'esemény',
    'esemény neve',
    'program',
    'program neve',
    'rendezvény',
    'rendezvény neve',
    'title',
    'event',
    'subject',
    'summary',
  ],
  kind: ['típus', 'kategória', 'category', 'type'],
  startDate: ['dátum', 'nap', 'kezdő dátum', 'kezdés dátuma', 'kezdés napja', 'date'],
  startAt: [
    'kezdés',
    'kezdet',
    'kezdete',
    'időpont',
    'kezdés időpontja',
    'kezdési idő',
    'mikor',
    'start',
    'start time',
  ],
  endDate: ['záró dátum', 'befejezés dátuma', 'befejezés napja', 'utolsó nap'],
  endAt: ['vége', 'befejezés', 'befejezés időpontja', 'befejezési idő', 'zárás', 'end', 'end time'],
  venue: ['helyszín', 'helyszín neve', 'találkozó', 'location'],
  city: ['település', 'város', 'settlement'],
  address: ['cím', 'helyszín címe'],
  description: ['leírás'],
  website: ['honlap', 'weboldal', 'web', 'link', 'url'],
};
type Cells = Partial<Record<keyof typeof HEADERS, string>>;

/** A cell holds a date, a time or a range of times, or both. `dayMs` is in local time. */
interface Moment {
  dayMs?: number;
  timesOfDayMs: number[];
}

function convertDay([, year, month = '', day]: RegExpExecArray): number | undefined {
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_PREFIXES.indexOf(month.slice(0, 3));
  const dayMs = Date.UTC(Number(year), monthIndex, Number(day));
  return new Date(dayMs).getUTCMonth() === monthIndex ? dayMs : undefined;
}

function convertMoment(text: string): Moment | undefined {
  if (timestampSchema.safeParse(text).success) {
    const localTimeMs = toLocalTimeMs(Date.parse(text));
    return { dayMs: localTimeMs - (localTimeMs % DAY_MS), timesOfDayMs: [localTimeMs % DAY_MS] };
  }
  const key = createSearchKey(text);
  const dateMatch = DATE_PATTERN.exec(key);
  const dayMs = dateMatch ? convertDay(dateMatch) : undefined;
  const timeText = key.slice(dateMatch?.[0].length);
  const timesOfDayMs = (timeText ? timeText.split(/ ?[-–] ?/) : []).map((part) => {
    const [, hours, minutes = 0] = TIME_PATTERN.exec(part) ?? [];
    return (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  });
  const isInvalid =
    (dateMatch && dayMs === undefined) ||
    timesOfDayMs.length > 2 ||
    timesOfDayMs.some(Number.isNaN);
  return isInvalid ? undefined : { dayMs, timesOfDayMs };
}

const parseMoment = createCellParser(
  'a date or a time such as 2027-05-01 18:00 or 2027. május 1. 18:00',
  convertMoment,
);

function readMoment(cells: Cells, dateField: keyof Cells, timeField: keyof Cells): Moment {
  const [date, time] = [dateField, timeField].map((field) => parseMoment(field, cells[field]));
  return {
    dayMs: time?.dayMs ?? date?.dayMs,
    timesOfDayMs: (time?.timesOfDayMs.length ? time : date)?.timesOfDayMs ?? [],
  };
}

function parsePeriod(cells: Cells): { startMs: number; endMs: number } {
  const {
    dayMs,
    timesOfDayMs: [startTimeMs = 0, rangeEndTimeMs],
  } = readMoment(cells, 'startDate', 'startAt');
  if (dayMs === undefined) throw new InvalidRecordError('the start has no date');
  const end = readMoment(cells, 'endDate', 'endAt');
  // A last day is included, and an earlier time without a date is on the next day.
  const endTimeMs = end.timesOfDayMs[0] ?? rangeEndTimeMs ?? DAY_MS;
  const endDayMs = end.dayMs ?? dayMs + (endTimeMs < startTimeMs ? DAY_MS : 0);
  return {
    startMs: fromLocalTimeMs(dayMs + startTimeMs),
    endMs: fromLocalTimeMs(endDayMs + endTimeMs),
  };
}

function parseEventRow(cells: Cells, context: EventContext): EventDraft {
  const { venue, city, address, website } = cells;
  if (Boolean(cells.lat) !== Boolean(cells.lon))
    throw createEmptyFieldError(cells.lat ? 'lon' : 'lat');
  return createEventDraft({
    kind: parseEventKind('kind', cells.kind) ?? context.kind,
    name: cells.name,
    address: [venue, city && !address?.includes(`${city},`) && city, address]
      .filter(Boolean)
      .join(', '),
    description: cells.description,
    website: website && !website.includes(':') ? `https://${website}` : website,
    position: Object.keys(cells).some(isPositionField) ? parsePosition(cells) : undefined,
    ...parsePeriod(cells),
  });
}

/** The file's defaults are left out, because its default position applies only after the address search. */
export function parseEventTable({ bytes, encoding }: ImportFile, context: EventContext) {
  const format = defineTableFormat({
    headers: HEADERS,
    requiredFieldSets: [
      ['name', 'startDate'],
      ['name', 'startAt'],
    ],
    dateFields: ['startDate', 'startAt', 'endDate', 'endAt'],
    parseRow: (cells) => parseEventRow(cells, context),
  });
  return parseTable({ bytes, encoding }, [format]);
}
