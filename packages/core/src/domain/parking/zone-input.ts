import { z } from 'zod';
import { multiPolygonSchema } from '../../lib/geo';
import { NATIONAL_SMS_NUMBER_TEMPLATE, paidPeriodSchema } from './parking-zone';
import { resolveSmsNumber } from './sms-message';

export const MAX_ZONE_CODE_LENGTH = 12;
export const MAX_ZONE_POSITION_COUNT = 20_000;
const MINUTES_PER_DAY = 1440;
const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;
const NATIONAL_CODE_PATTERN = /^\d{4}$/;
/** Matches any notation of a national parking number. The capture group is the zone code. */
const NATIONAL_NUMBER_PATTERN = /^(?:\+?36|0036|06)?(?:[237]0|\{carrier\})?763(\d{4}|\{code\})$/;

/** One carrier's national number does not work from another's SIM, so it becomes a template. */
function normalizeSmsNumber(input: string): string {
  return input.replace(/[\s/()-]/g, '').replace(NATIONAL_NUMBER_PATTERN, '+36{carrier}763$1');
}

/** The rules for a zone that a moderator or an import supplies. */
export const parkingZoneInputSchema = z
  .object({
    code: z
      .string()
      .trim()
      .max(MAX_ZONE_CODE_LENGTH)
      .regex(/^[A-Za-z0-9]+$/, 'code must consist of letters and digits'),
    city: z.string().trim().min(1).max(100),
    polygon: multiPolygonSchema
      .refine(
        ({ coordinates }) => coordinates.flat(2).length <= MAX_ZONE_POSITION_COUNT,
        `polygon must have at most ${MAX_ZONE_POSITION_COUNT} positions`,
      )
      .refine(
        ({ coordinates }) =>
          coordinates.flat().every((ring) => String(ring[0]) === String(ring.at(-1))),
        'each ring of polygon must end at its first position',
      ),
    smsNumber: z.string().max(40).overwrite(normalizeSmsNumber),
    tariffPerHour: z.number().min(0).max(100_000),
    maxMinutes: z
      .int()
      .positive()
      .max(7 * MINUTES_PER_DAY)
      .optional(),
    billingIncrementMinutes: z.int().positive().max(MINUTES_PER_DAY).optional(),
    minimumMinutes: z.int().min(0).max(MINUTES_PER_DAY).optional(),
    paidPeriods: z
      .array(
        paidPeriodSchema.refine(
          ({ startMinute, endMinute }) => startMinute < endMinute,
          'startMinute must be less than endMinute',
        ),
      )
      .min(1)
      .max(12)
      .optional(),
  })
  .refine((zone) => PHONE_NUMBER_PATTERN.test(resolveSmsNumber(zone, '30') ?? ''), {
    path: ['smsNumber'],
    error: 'smsNumber must be a phone number once {carrier} and {code} are substituted',
  })
  // The code is part of the number, so a lost leading zero would send the SMS elsewhere.
  .refine(
    ({ code, smsNumber }) =>
      smsNumber !== NATIONAL_SMS_NUMBER_TEMPLATE || NATIONAL_CODE_PATTERN.test(code),
    {
      path: ['code'],
      error:
        'code must have four digits, leading zeros included, unless the zone has its own smsNumber',
    },
  )
  .refine(
    ({ code, smsNumber }) =>
      !NATIONAL_CODE_PATTERN.test(code) ||
      [undefined, '{code}', code].includes(NATIONAL_NUMBER_PATTERN.exec(smsNumber)?.[1]),
    { path: ['smsNumber'], error: 'a national smsNumber must end with code' },
  );
export type ParkingZoneInput = z.infer<typeof parkingZoneInputSchema>;
