import { z } from 'zod';
import { multiPolygonSchema } from '../geo';
import { paidPeriodSchema } from './parking-zone';
import { resolveSmsNumber } from './sms-message';

export const MAX_ZONE_CODE_LENGTH = 12;
const MAX_POSITION_COUNT = 20_000;
const MINUTES_PER_DAY = 1440;
const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;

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
        ({ coordinates }) => coordinates.flat(2).length <= MAX_POSITION_COUNT,
        `polygon must have at most ${MAX_POSITION_COUNT} positions`,
      )
      .refine(
        ({ coordinates }) =>
          coordinates.flat().every((ring) => String(ring[0]) === String(ring.at(-1))),
        'each ring of polygon must end at its first position',
      ),
    smsNumber: z
      .string()
      .max(40)
      .overwrite((smsNumber) => smsNumber.replace(/[\s-]/g, '')),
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
  });
export type ParkingZoneInput = z.infer<typeof parkingZoneInputSchema>;
