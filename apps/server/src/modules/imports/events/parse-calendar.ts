import ICAL from 'ical.js';
import {
  ImportFileError,
  InvalidRecordError,
  quoteValue,
  UnsupportedRecordError,
} from '../parsing/errors';
import { collectRecord, MAX_RECORD_COUNT, type ParseResult } from '../parsing/parse-result';
import { validatePosition } from '../parsing/positions';
import { listOccurrences, type Occurrence } from './calendar-occurrences';
import { createEventDraft, type EventContext, type EventDraft } from './event-draft';

/** A date without `VALUE=DATE` is invalid, but common. */
const UNTYPED_DATE_PATTERN =
  /^(DTSTART|DTEND|EXDATE|RECURRENCE-ID)(?=(;TZID=[^:;]+)?:\d{8}(,|\s*$))/gm;

function readComponents(text: string): ICAL.Component[] {
  // The library would read "VEVENT " as an unknown component, and the calendar as an empty one.
  const lines = text.split(/\r\n?|\n/).map((line) => line.trimEnd());
  try {
    const data = ICAL.parse(
      lines.join('\n').replace(UNTYPED_DATE_PATTERN, '$1;VALUE=DATE'),
    ) as unknown[];
    const calendars = (typeof data[0] === 'string' ? [data] : data) as unknown[][];
    return calendars.flatMap((calendar) =>
      new ICAL.Component(calendar).getAllSubcomponents('vevent'),
    );
  } catch (cause) {
    throw new ImportFileError('The iCalendar file is incomplete or malformed.', { cause });
  }
}

function getText(component: ICAL.Component, name: string): string | undefined {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? value.trim() : undefined;
}

function convertOccurrence(
  { component, startMs, endMs }: Occurrence,
  { kind }: EventContext,
): EventDraft {
  if (/^cancelled$/i.test(getText(component, 'status') ?? ''))
    throw new UnsupportedRecordError('is cancelled');
  if (!/^public$/i.test(getText(component, 'class') || 'public'))
    throw new UnsupportedRecordError('is not public');
  const [lat, lon] = (component.getFirstPropertyValue('geo') ?? []) as unknown as number[];
  return createEventDraft({
    kind,
    name: getText(component, 'summary'),
    address: getText(component, 'location'),
    description: getText(component, 'description'),
    website: getText(component, 'url'),
    // Calendar plugins write 0;0 for an unknown position.
    position: lat ? validatePosition({ lat, lon }) : undefined,
    startMs,
    endMs,
  });
}

export function parseCalendar(text: string, context: EventContext): ParseResult<EventDraft> {
  const groupByUid = new Map<string | number, { location: string; components: ICAL.Component[] }>();
  for (const [index, component] of readComponents(text).entries()) {
    const key = getText(component, 'uid') || index;
    const location = `event ${index + 1} ${quoteValue(getText(component, 'summary') ?? '')}`;
    const group = groupByUid.get(key) ?? { location, components: [] };
    group.components.push(component);
    groupByUid.set(key, group);
  }

  const result: ParseResult<EventDraft> = { entries: [], issues: [] };
  for (const { location, components } of groupByUid.values()) {
    const series: ParseResult<Occurrence[]> = { entries: [], issues: result.issues };
    collectRecord(series, location, () => {
      try {
        return listOccurrences(components, context.dataTimeMs);
      } catch (cause) {
        // The library decodes a value when it is first read, and throws plain errors.
        throw cause instanceof InvalidRecordError
          ? cause
          : new InvalidRecordError('a date or RRULE is malformed', { cause });
      }
    });
    for (const occurrence of series.entries[0]?.record ?? [])
      collectRecord(result, location, () => convertOccurrence(occurrence, context));
    if (result.entries.length > MAX_RECORD_COUNT)
      throw new ImportFileError(`The calendar has more than ${MAX_RECORD_COUNT} events.`);
  }
  return result;
}
