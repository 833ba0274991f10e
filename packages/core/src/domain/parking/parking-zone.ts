import { z } from 'zod';
import { multiPolygonSchema } from '../../lib/geo';
import { DAY_MS } from '../../lib/time';
import { dayTypeSchema } from '../calendar';

export const MINUTES_PER_DAY = 1440;
const NATIONAL_CODE_PATTERN = /^\d{4}$/;
/** Councils revise their zones and tariffs about once a year. */
const MAX_DATA_AGE_MS = 366 * DAY_MS;

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

/** A daily interval in Europe/Budapest, from `startMinute` up to but excluding `endMinute`. */
export const paidPeriodSchema = z.object({
  dayType: dayTypeSchema,
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});
export type PaidPeriod = z.infer<typeof paidPeriodSchema>;

function formatMinuteOfDay(minuteOfDay: number): string {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

export function formatPaidPeriod({ startMinute, endMinute }: PaidPeriod): string {
  return `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
}

export const parkingZoneSchema = z.object({
  id: z.string(),
  /** As on the street sign, leading zeros included. */
  code: z.string(),
  city: z.string(),
  polygon: multiPolygonSchema,
  /** A literal number, or a template with `{carrier}` and `{code}`. */
  smsNumber: z.string(),
  /** Forints. */
  tariffPerHour: z.number().min(0),
  maxMinutes: z.int().positive().optional(),
  billingIncrementMinutes: z.int().positive().optional(),
  minimumMinutes: z.int().min(0).optional(),
  /** Absent when the hours of every day type are unknown. */
  paidPeriods: z.array(paidPeriodSchema).optional(),
  /** A day type that has no period is unknown if it is listed here, and otherwise unpaid. */
  unknownDayTypes: z.array(dayTypeSchema).optional(),
  /** The day that the imported file describes, or on which a moderator entered the tariff. */
  dataDate: z.iso.date().optional(),
  /** The properties that a moderator has set, which no parking rule overrides. */
  editedFields: z.array(z.string()).optional(),
  isSample: z.boolean().optional(),
});
export type ParkingZone = z.infer<typeof parkingZoneSchema>;

export const NATIONAL_SMS_NUMBER_TEMPLATE = '+36{carrier}763{code}';

export function isNationalZoneCode(code: string): boolean {
  return NATIONAL_CODE_PATTERN.test(code);
}

/** The properties of a zone that determine the cost and the end of a session. */
export const tariffSchema = parkingZoneSchema
  .pick({
    tariffPerHour: true,
    billingIncrementMinutes: true,
    minimumMinutes: true,
    paidPeriods: true,
    unknownDayTypes: true,
  })
  .extend({
    /** `null` when a rule states that there is no limit, and absent when that is unknown. */
    maxMinutes: parkingZoneSchema.shape.maxMinutes.unwrap().nullish(),
  });
export type Tariff = z.infer<typeof tariffSchema>;
export type PaidHours = Pick<Tariff, 'paidPeriods' | 'unknownDayTypes'>;

/** A zone on one day, with the parking rules applied. It may have no polygon. */
export type ZoneTerms = Tariff &
  Pick<ParkingZone, 'code' | 'city' | 'smsNumber' | 'dataDate' | 'isSample'>;

export function isDataDateCurrent(dataDate: string | undefined, timeMs: number): boolean {
  return dataDate !== undefined && timeMs - Date.parse(dataDate) <= MAX_DATA_AGE_MS;
}

export function isTariffCurrent({ dataDate, isSample }: ZoneTerms, timeMs: number): boolean {
  return isSample === true || isDataDateCurrent(dataDate, timeMs);
}
