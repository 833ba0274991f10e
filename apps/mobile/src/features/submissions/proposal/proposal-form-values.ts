import type { Coordinates } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import {
  eventProposalSchema,
  placeProposalSchema,
  type Submission,
  type SubmissionContent,
} from '@guide/core/submissions';
import { z } from 'zod';

/** Holds the fields of both types, so that switching between them loses nothing. */
export type ProposalFormValues = { type: 'place' | 'event' } & z.input<typeof placeProposalSchema> &
  z.input<typeof eventProposalSchema>;

export function createProposalFormSchema(timeMs: number) {
  const endAt = eventProposalSchema.shape.endAt.refine(
    (timestamp) => Date.parse(timestamp) > timeMs,
    'endAt must be in the future',
  );
  return z
    .transform((values: ProposalFormValues): unknown => values)
    .pipe(
      z.discriminatedUnion('type', [
        placeProposalSchema.extend({ type: z.literal('place') }),
        eventProposalSchema.safeExtend({ type: z.literal('event'), endAt }),
      ]),
    )
    .transform((proposal): SubmissionContent =>
      proposal.type === 'place'
        ? { type: 'place', place: placeProposalSchema.parse(proposal) }
        : { type: 'event', event: eventProposalSchema.parse(proposal) },
    );
}

export function createProposalFormValues(
  category: PlaceCategory,
  position: Coordinates,
  original?: Submission['content'],
): ProposalFormValues {
  return {
    type: 'place',
    category,
    kind: category === 'cycling' ? 'cycling' : 'attraction',
    name: '',
    address: '',
    description: '',
    startAt: '',
    endAt: '',
    ...position,
    ...(original?.type === 'place' && original.place),
    ...(original?.type === 'event' && { ...original.event, type: 'event' }),
  };
}
