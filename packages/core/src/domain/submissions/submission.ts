import { z } from 'zod';
import { coordinatesSchema } from '../../lib/geo';
import { uuidSchema } from '../../lib/schemas';
import { timestampSchema } from '../../lib/time';
import {
  addressSchema,
  carParkTariffShape,
  checkEventPeriod,
  descriptionSchema,
  listingFieldSchema,
  listingSchema,
  placeIdSchema,
  placeCategorySchema,
  placeNameSchema,
  type Listing,
} from '../places';
import { promotionContentSchema } from '../promotions';

const proposalShape = {
  name: placeNameSchema.min(1),
  ...coordinatesSchema.shape,
  address: addressSchema,
  description: descriptionSchema,
};

export const placeProposalSchema = z.object({ ...proposalShape, category: placeCategorySchema });

/** Organisation notices are not proposed: moderators publish them. */
export const eventProposalSchema = z
  .object({
    ...proposalShape,
    kind: z.enum(['attraction', 'cycling']),
    startAt: timestampSchema,
    endAt: timestampSchema,
  })
  .superRefine(checkEventPeriod);

export const claimSchema = z.object({ evidence: z.string().trim().min(10).max(2000) });
export const wrongInfoSchema = z.object({ message: z.string().trim().min(3).max(1000) });

/** The tariff of a car park. The photo of its board is evidence for the moderator, and never public. */
export const tariffProposalSchema = z
  .object({ ...carParkTariffShape, photoId: uuidSchema.optional() })
  .refine(({ tariffPerHour, tariffNote }) => tariffPerHour !== undefined || tariffNote, {
    path: ['tariffPerHour'],
    error: 'tariffPerHour or tariffNote is required',
  });

const revisionSchema = z.object({
  type: z.literal('revision'),
  placeId: placeIdSchema,
  listing: listingSchema,
  /** The fields that the author edited; the others may be outdated. Omitted: all of them. */
  changedFields: z.array(listingFieldSchema).max(listingFieldSchema.options.length).optional(),
});

/** Returns `liveListing` with the author's edits, so that a revision undoes no later correction. */
export function applyRevision(
  liveListing: Listing,
  { listing, changedFields = listingFieldSchema.options }: z.infer<typeof revisionSchema>,
): Listing {
  return {
    ...liveListing,
    ...Object.fromEntries(changedFields.map((field) => [field, listing[field]])),
  };
}

/** The content that a member submits for moderation. */
export const submissionContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('place'), place: placeProposalSchema }),
  z.object({ type: z.literal('event'), event: eventProposalSchema }),
  z.object({ type: z.literal('listing'), listing: listingSchema }),
  revisionSchema,
  z.object({ type: z.literal('claim'), placeId: placeIdSchema, ...claimSchema.shape }),
  z.object({ type: z.literal('wrongInfo'), placeId: placeIdSchema, ...wrongInfoSchema.shape }),
  z.object({ type: z.literal('tariff'), placeId: placeIdSchema, tariff: tariffProposalSchema }),
  z.object({
    type: z.literal('promotion'),
    placeId: placeIdSchema,
    promotion: promotionContentSchema,
  }),
]);
export type SubmissionContent = z.infer<typeof submissionContentSchema>;

/** The server creates these. */
export const ROAD_REVIEW_TYPES = ['fixedCamera', 'goneCamera', 'goneEvent', 'longClosure'] as const;

/** Whether `type` reviews a majority of "gone" votes on an event that votes cannot end. */
export function isGoneReview(type: string): type is 'goneCamera' | 'goneEvent' {
  return type === 'goneCamera' || type === 'goneEvent';
}

const roadReviewContentSchema = z.object({
  type: z.enum(ROAD_REVIEW_TYPES),
  roadEventId: z.string(),
});
export type RoadReviewContent = z.infer<typeof roadReviewContentSchema>;

/** Immutable, so that a moderator approves exactly what they saw. An edit is a new submission. */
export const submissionSchema = z.object({
  /** Also the id of the place or promotion that its approval creates. */
  id: z.string(),
  content: z.discriminatedUnion('type', [submissionContentSchema, roadReviewContentSchema]),
  /** The name of the place, event, promotion or street. It may be empty. */
  title: z.string(),
  /** `removed`: published, then removed by a moderator. */
  status: z.enum(['pending', 'approved', 'rejected', 'removed']),
  /** Present when rejected or removed. */
  reason: z.string().optional(),
  createdAt: timestampSchema,
});
export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionType = Submission['content']['type'];

export const SUBMISSION_TYPES = [
  'listing',
  'revision',
  'claim',
  'promotion',
  'place',
  'event',
  'tariff',
  'wrongInfo',
  ...ROAD_REVIEW_TYPES,
] as const satisfies SubmissionType[];
