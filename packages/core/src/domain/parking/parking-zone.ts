import { z } from 'zod';
import { multiPolygonSchema } from '../../lib/geo';
import { dayTypeSchema } from '../calendar';

const minuteOfDaySchema = z.int().min(0).max(1440);

/** A daily interval in Europe/Budapest, from `startMinute` up to but excluding `endMinute`. */
export const paidPeriodSchema = z.object({
  dayType: dayTypeSchema,
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});
export type PaidPeriod = z.infer<typeof paidPeriodSchema>;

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
  /** Absent when unknown. */
  paidPeriods: z.array(paidPeriodSchema).optional(),
  /** The day on which the record was imported or edited. */
  dataDate: z.iso.date().optional(),
  isSample: z.boolean().optional(),
});
export type ParkingZone = z.infer<typeof parkingZoneSchema>;

export const NATIONAL_SMS_NUMBER_TEMPLATE = '+36{carrier}763{code}';

/** The properties of a zone that determine the cost and the end of a session. */
export const tariffSchema = parkingZoneSchema.pick({
  tariffPerHour: true,
  maxMinutes: true,
  billingIncrementMinutes: true,
  minimumMinutes: true,
  paidPeriods: true,
});
export type Tariff = z.infer<typeof tariffSchema>;
