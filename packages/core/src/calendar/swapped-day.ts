import { z } from 'zod';

/** A day that a decree turns into a working day or a rest day. */
export const swappedDaySchema = z.object({
  /** The date in Europe/Budapest. */
  id: z.iso.date(),
  isWorkingDay: z.boolean(),
});
export type SwappedDay = z.infer<typeof swappedDaySchema>;
