import { DAY_MS, fromLocalTimeMs, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import ICAL from 'ical.js';
import { InvalidRecordError, quoteValue } from '../parsing/errors';

const offsetFormatByZone = new Map<string, Intl.DateTimeFormat | undefined>();

/** Returns `undefined` unless `timeZone` is an IANA name. */
function findOffsetFormat(timeZone: string): Intl.DateTimeFormat | undefined {
  if (!offsetFormatByZone.has(timeZone)) {
    try {
      offsetFormatByZone.set(
        timeZone,
        new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
      );
    } catch {
      offsetFormatByZone.set(timeZone, undefined);
    }
  }
  return offsetFormatByZone.get(timeZone);
}

function getOffsetMs(format: Intl.DateTimeFormat, timeMs: number): number {
  const [, sign = '+', hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(format.format(timeMs)) ?? [];
  return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** Returns a value whose UTC fields are those of `time`, whatever its zone. */
export function getWallTimeMs({ year, month, day, hour, minute, second }: ICAL.Time): number {
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

/** Returns the instant of `time`, in the zone of `property`. Dates and floating times are Hungarian. */
export function getInstantMs(time: ICAL.Time, property: ICAL.Property): number {
  const wallTimeMs = getWallTimeMs(time);
  if (!time.isDate && time.zone === ICAL.Timezone.utcTimezone) return wallTimeMs;
  const zoneName = property.getFirstParameter('tzid');
  if (time.isDate || !zoneName) return fromLocalTimeMs(wallTimeMs);

  // Calendars often omit the VTIMEZONE of an IANA zone, or list only one year's transitions.
  const format = findOffsetFormat(zoneName);
  if (!format) {
    if (time.zone !== ICAL.Timezone.localTimezone) return time.toUnixTime() * SECOND_MS;
    throw new InvalidRecordError(
      `the calendar does not define the time zone ${quoteValue(zoneName)}`,
    );
  }
  // As RFC 5545 requires, a repeated or skipped time takes the offset before the transition.
  const earlierMs = wallTimeMs - getOffsetMs(format, wallTimeMs - DAY_MS);
  const laterMs = wallTimeMs - getOffsetMs(format, wallTimeMs + DAY_MS);
  return (
    [earlierMs, laterMs].find((timeMs) => timeMs + getOffsetMs(format, timeMs) === wallTimeMs) ??
    earlierMs
  );
}

/** Lists the values of the date properties `name`. A period counts as its start. */
export function listTimes(component: ICAL.Component, name: string) {
  return component.getAllProperties(name).flatMap((property) =>
    (property.getValues() as unknown[]).map((value) => {
      const time = value instanceof ICAL.Period ? value.start : value;
      if (!(time instanceof ICAL.Time))
        throw new InvalidRecordError(`${name.toUpperCase()} is not a date`);
      const endMs =
        value instanceof ICAL.Period ? getInstantMs(value.getEnd(), property) : undefined;
      return { time, property, timeMs: getInstantMs(time, property), endMs };
    }),
  );
}

export type CalendarTime = ReturnType<typeof listTimes>[number];
