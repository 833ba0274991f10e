import { z } from 'zod';

/** A day that a decree turns into a working day or a rest day. */
export const swappedDaySchema = z.object({
  /** The date in Europe/Budapest. */
  id: z.iso.date(),
  isWorkingDay: z.boolean(),
});
export type SwappedDay = z.infer<typeof swappedDaySchema>;

/** Decree 10/2025 (IV. 30.) NGM. Moderators enter later years, and can override these dates. */
const BUILT_IN_SWAPPED_DAYS: SwappedDay[] = [
  ...['2026-01-10', '2026-08-08', '2026-12-12'].map((id) => ({ id, isWorkingDay: true })),
  ...['2026-01-02', '2026-08-21', '2026-12-24'].map((id) => ({ id, isWorkingDay: false })),
];

/** Returns the first entered or built-in day whose date starts with `datePrefix`. */
export function findSwappedDay(
  datePrefix: string,
  swappedDays: readonly SwappedDay[],
): SwappedDay | undefined {
  return [...swappedDays, ...BUILT_IN_SWAPPED_DAYS].find(({ id }) => id.startsWith(datePrefix));
}
