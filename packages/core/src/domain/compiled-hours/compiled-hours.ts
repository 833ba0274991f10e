import { z } from 'zod';

export const MINUTES_PER_DAY = 24 * 60;
/** The bit of `days` that selects public holidays. Bits 0 to 6 are Monday to Sunday. */
export const HOLIDAY_BIT = 1 << 7;
/** A date is YYYYMMDD, or MMDD if it recurs every year. */
export const YEAR_FACTOR = 10_000;
export const MONTH_FACTOR = 100;

const pairsSchema = z.array(z.tuple([z.int(), z.int()]));

/** A rule applies on a day that matches its date, week and day selectors. An absent one matches. */
const hoursRuleSchema = z.strictObject({
  /** The first and last date of each range. */
  dates: pairsSchema.optional(),
  /** Further dates, in days after Easter Sunday. */
  easterOffsets: z.array(z.int()).optional(),
  /** The first and last ISO week of each range, and its step. */
  weeks: z.array(z.tuple([z.int(), z.int(), z.int()])).optional(),
  /** A bit mask of weekdays and `HOLIDAY_BIT`. */
  days: z.int().optional(),
  /** Further days: a weekday's index and its occurrence in the month, where -1 is the last. */
  nthWeekdays: pairsSchema.optional(),
  /** The start and end of each period, in minutes after midnight. A night ends after 1440. */
  times: pairsSchema,
  /** Absent means open. */
  state: z.enum(['closed', 'uncertain']).optional(),
  comment: z.string().optional(),
  /**
   * Absent: the rule replaces the earlier rules of its days. `overlay` replaces them during `times`
   * only, and `fallback` applies where they leave the place closed.
   */
  mode: z.enum(['overlay', 'fallback']).optional(),
});
export type HoursRule = z.infer<typeof hoursRuleSchema>;

/**
 * Opening hours in a form that needs no parser and does not expire. The objects are strict, because
 * an installed app that ignored a newer selector would show wrong hours.
 */
export const compiledHoursSchema = z.strictObject({
  rules: z.array(hoursRuleSchema),
  /** The text states the hours of public holidays too. */
  coversHolidays: z.literal(true).optional(),
});
export type CompiledHours = z.infer<typeof compiledHoursSchema>;
