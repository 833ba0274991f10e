import { z } from 'zod';
import { coordinatesSchema } from '../../lib/geo';
import { timestampSchema } from '../../lib/time';
import { compiledHoursSchema } from '../compiled-hours';
import { placeCategorySchema } from './place-categories';
import { sightSchema } from './sight';

const carParkSchema = z.object({
  /** Forints. 0 is free; absent is unknown. */
  tariffPerHour: z.number().min(0).optional(),
  tariffNote: z.string().optional(),
  /** It is not free, although `tariffPerHour` is unknown. */
  hasFee: z.boolean().optional(),
  isParkAndRide: z.boolean().optional(),
  capacity: z.int().min(0).optional(),
});
export type CarPark = z.infer<typeof carParkSchema>;

export const eventItemSchema = z.object({
  kind: z.enum(['attraction', 'cycling', 'org_notice']),
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** The venue in `address` was not found: the position is its street, its settlement or a default. */
  isPositionApproximate: z.boolean().optional(),
});
export type EventItem = z.infer<typeof eventItemSchema>;

/** The public representation of a live listing. An absent field is unknown. */
export const placeSchema = z.object({
  id: z.string(),
  category: placeCategorySchema,
  /** Empty for an unnamed place. */
  name: z.string(),
  ...coordinatesSchema.shape,
  /** Empty when the source has no address. */
  address: z.string(),
  source: z.enum(['provider', 'user', 'business']),
  brand: z.string().optional(),
  /** Additional index terms: other names, its street and its settlement. */
  searchTerms: z.string().optional(),
  description: z.string().optional(),
  phone: z.string().optional(),
  website: z.string().optional(),
  email: z.string().optional(),
  /** OpenStreetMap `opening_hours` syntax, or free text. */
  hours: z.string().optional(),
  /** Added by the feed. An app that cannot read the value shows `hours` as it is written. */
  compiledHours: compiledHoursSchema.optional().catch(undefined),
  /** Photo ids. */
  photos: z.array(z.string()).optional(),
  discountText: z.string().optional(),
  discountPercent: z.number().gt(0).max(100).optional(),
  acceptedCardProgramIds: z.array(z.string()).optional(),
  carPark: carParkSchema.optional(),
  sight: sightSchema.optional(),
  event: eventItemSchema.optional(),
  hasOwner: z.boolean().optional(),
  /** Fictional content, which screens label as such. */
  isSample: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeIdSchema = z.string().min(1).max(200);
