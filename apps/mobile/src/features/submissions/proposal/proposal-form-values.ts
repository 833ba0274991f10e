import type { Coordinates } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import {
  eventProposalSchema,
  placeProposalSchema,
  type Submission,
  type SubmissionContent,
} from '@guide/core/submissions';
import { HOUR_MS } from '@guide/core/time';
import { z } from 'zod';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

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

/** Moving the start keeps the duration. The first start keeps an end that was chosen before it. */
export function getMovedEndMs(
  { startMs, endMs }: Record<'startMs' | 'endMs', number | null>,
  nextStartMs: number,
  timeMs: number,
): number {
  const durationMs = endMs === null ? 0 : endMs - (startMs ?? nextStartMs);
  return durationMs > 0
    ? nextStartMs + durationMs
    : Math.max(nextStartMs, timeMs) + DEFAULT_DURATION_MS;
}
