import { z } from 'zod';
import { multiPolygonSchema } from '../../lib/geo';
import { dayTypeSchema } from '../calendar';
import { isPlausibleTariff } from '../text-values';
import {
  isNationalZoneCode,
  MINUTES_PER_DAY,
  NATIONAL_SMS_NUMBER_TEMPLATE,
  paidPeriodSchema,
} from './parking-zone';
import { resolveSmsNumber } from './sms-message';

export const MAX_ZONE_CODE_LENGTH = 12;
export const MAX_ZONE_POSITION_COUNT = 20_000;
const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;
/** A Hungarian number has at most nine digits after its prefix, so this is several numbers in one. */
const CONCATENATED_NUMBERS_PATTERN = /^(?:\+36|0036|06)\d{10}/;
/**
 * Matches any notation of a national parking number, also one that lists the carriers as signs do.
 * The capture group is the zone code.
 */
const NATIONAL_NUMBER_PATTERN =
  /^(?:\+?36|0036|06)?(?:(?:[237]0,?){0,3}|\{carrier\})763(\d{4}|\{code\})$/;

/** One carrier's national number does not work from another's SIM, so it becomes a template. */
function normalizeSmsNumber(input: string): string {
  return input.replace(/[\s/()-]/g, '').replace(NATIONAL_NUMBER_PATTERN, '+36{carrier}763$1');
}

function isPhoneNumber(text: string): boolean {
  return PHONE_NUMBER_PATTERN.test(text) && !CONCATENATED_NUMBERS_PATTERN.test(text);
}

const paidPeriodsSchema = z
  .array(
    paidPeriodSchema.refine(
      ({ startMinute, endMinute }) => startMinute < endMinute,
      'startMinute must be less than endMinute',
    ),
  )
  .max(12);

const termsSchema = z.object({
  code: z
    .string()
    .trim()
    .max(MAX_ZONE_CODE_LENGTH)
    .regex(/^[A-Za-z0-9]+$/, 'code must consist of letters and digits'),
  city: z.string().trim().min(1).max(100),
  tariffPerHour: z
    .number()
    .min(0)
    .max(100_000)
    .refine(isPlausibleTariff, 'tariffPerHour must be 0 or at least 10'),
  maxMinutes: z
    .int()
    .positive()
    .max(7 * MINUTES_PER_DAY)
    .optional(),
  billingIncrementMinutes: z.int().positive().max(MINUTES_PER_DAY).optional(),
  minimumMinutes: z.int().min(0).max(MINUTES_PER_DAY).optional(),
  paidPeriods: paidPeriodsSchema.optional(),
  unknownDayTypes: z.array(dayTypeSchema).max(dayTypeSchema.options.length).optional(),
});

/** Validates a rule that an import supplies. */
export const parkingRuleInputSchema = termsSchema
  .extend({
    maxMinutes: termsSchema.shape.maxMinutes.nullable(),
    startDate: z.iso.date(),
    dataDate: z.iso.date(),
  })
  .partial()
  .refine(({ code, city }) => code ?? city, 'code and city are both empty');

/** Validates a zone that a moderator or an import supplies. */
export const parkingZoneInputSchema = termsSchema
  .extend({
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
    paidPeriods: paidPeriodsSchema.min(1).optional(),
  })
  .refine((zone) => isPhoneNumber(resolveSmsNumber(zone, '30') ?? ''), {
    path: ['smsNumber'],
    error: 'smsNumber must be one phone number once {carrier} and {code} are substituted',
  })
  // The code is part of the number, so a lost leading zero would send the SMS elsewhere.
  .refine(
    ({ code, smsNumber }) => smsNumber !== NATIONAL_SMS_NUMBER_TEMPLATE || isNationalZoneCode(code),
    {
      path: ['code'],
      error:
        'code must have four digits, leading zeros included, unless the zone has its own smsNumber',
    },
  )
  .refine(
    ({ code, smsNumber }) =>
      !isNationalZoneCode(code) ||
      [undefined, '{code}', code].includes(NATIONAL_NUMBER_PATTERN.exec(smsNumber)?.[1]),
    { path: ['smsNumber'], error: 'a national smsNumber must end with code' },
  );
export type ParkingZoneInput = z.infer<typeof parkingZoneInputSchema>;
