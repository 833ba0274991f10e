import { z } from 'zod';
import { coordinatesSchema, headingSchema } from '../../lib/geo';
import { timestampSchema } from '../../lib/time';
import { roadEventTypeSchema } from './road-event-types';
import { roadEventSubtypeSchema } from './subtypes';

export const roadEventIdSchema = z.string().min(1).max(200);

const eventFieldsSchema = z.object({
  id: z.string(),
  type: roadEventTypeSchema,
  /** A value from a newer server is dropped, so that the event still alerts as its type. */
  subtype: roadEventSubtypeSchema.optional().catch(undefined),
  ...coordinatesSchema.shape,
  /** Empty when no named road is near. */
  street: z.string(),
  settlement: z.string().optional(),
  /** The direction of the affected traffic. Absent means both directions. */
  heading: headingSchema.optional(),
  /** km/h. */
  speedLimit: z.int().positive().optional(),
  note: z.string().optional(),
  /** The publisher of an official event. */
  source: z.string().optional(),
  /** The length of road that the event's parts cover. It alerts once along all of it. */
  extentMeters: z.int().positive().optional(),
  /** The source gave only a nearby kilometre post. */
  isApproximate: z.boolean().optional(),
  /** A permanently installed camera. */
  isFixed: z.boolean(),
  /** Imported, or created or approved by a moderator. */
  isReviewed: z.boolean(),
  createdAt: timestampSchema,
  validFrom: timestampSchema,
  /** When the event expires unless it is confirmed again. Absent if no end is known. */
  validTo: timestampSchema.optional(),
  /** The reported end, later than `validTo`, while it awaits an approval or a confirmation. */
  pendingValidTo: timestampSchema.optional(),
  /** Another member's confirmation would extend the event toward `pendingValidTo`. */
  needsConfirmation: z.boolean().optional(),
  lastConfirmedAt: timestampSchema.optional(),
  confirmations: z.int().min(0),
  goneVotes: z.int().min(0),
  status: z.enum(['active', 'expired', 'removed']),
});

/** One position, direction and period at which an event alerts. */
const roadEventPartSchema = eventFieldsSchema.pick({
  subtype: true,
  lat: true,
  lon: true,
  street: true,
  heading: true,
  speedLimit: true,
  note: true,
  isApproximate: true,
  isFixed: true,
  isReviewed: true,
  createdAt: true,
  validFrom: true,
  validTo: true,
});
export type RoadEventPart = z.infer<typeof roadEventPartSchema>;

/** The public representation of a road event, which never includes a reporter. */
export const roadEventSchema = eventFieldsSchema.extend({
  /**
   * Present when the event's reports differ. The first is the pin, whose values the event repeats,
   * except that its `validFrom` and `validTo` span all parts.
   */
  parts: z.array(roadEventPartSchema).optional(),
});
export type RoadEvent = z.infer<typeof roadEventSchema>;
