import { z } from 'zod';

/** A day that a decree turns into a working day or a rest day. */
export const swappedDaySchema = z.object({
  /** The date in Europe/Budapest. */
  id: z.iso.date(),
  isWorkingDay: z.boolean(),
});

/** States that every swapped day of the year `id` has been entered. The year may have none. */
export const completeYearSchema = z.object({
  id: z.string().regex(/^20\d\d$/, 'id must be a year from 2000 to 2099'),
});

export const calendarEntrySchema = z.union([swappedDaySchema, completeYearSchema]);
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** The swapped days that moderators have entered, and the years for which that list is complete. */
export type SwappedDays = readonly CalendarEntry[];

/**
 * Decree 10/2025 (IV. 30.) NGM, without the December swap that decree 4/2026 (XI. 13.) SZCSM repealed.
 * Moderators enter later years, and can override these dates.
 */
const BUILT_IN_SWAPPED_DAYS: SwappedDays = [
  { id: '2026' },
  ...['2026-01-10', '2026-08-08'].map((id) => ({ id, isWorkingDay: true })),
  ...['2026-01-02', '2026-08-21'].map((id) => ({ id, isWorkingDay: false })),
];

/** Returns the entered or built-in entry for a date (YYYY-MM-DD) or a year (YYYY). */
export function findCalendarEntry(id: string, swappedDays: SwappedDays): CalendarEntry | undefined {
  const hasId = (entry: CalendarEntry) => entry.id === id;
  return swappedDays.find(hasId) ?? BUILT_IN_SWAPPED_DAYS.find(hasId);
}
