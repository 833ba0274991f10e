import type { SubmissionContent } from '@guide/core/submissions';
import type { Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import { users } from '../accounts/tables';
import { transferPlace } from './ownership';
import { createPlace, updatePlace } from './place-writes';

interface PlaceSubmission {
  id: string;
  authorId: string;
  content: Exclude<SubmissionContent, { type: 'promotion' | 'wrongInfo' }>;
}

async function grantBusinessRole(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({ role: 'business' })
    .where(and(eq(users.id, userId), eq(users.role, 'member')));
}

/** Publishes the content of an approved submission. */
export async function applyPlaceSubmission(
  transaction: Transaction,
  { id, authorId, content }: PlaceSubmission,
  clock: Clock,
): Promise<void> {
  switch (content.type) {
    case 'place':
      return createPlace(transaction, { ...content.place, id, source: 'user' }, clock);
    case 'event': {
      const { kind, startAt, endAt, ...venue } = content.event;
      const event = { kind, startAt, endAt };
      return createPlace(
        transaction,
        { ...venue, id, source: 'user', category: kind, event },
        clock,
      );
    }
    case 'listing':
      await createPlace(
        transaction,
        { ...content.listing, id, source: 'business', ownerId: authorId },
        clock,
      );
      return grantBusinessRole(transaction, authorId);
    case 'revision': {
      const { discountPercent = null, ...listing } = content.listing;
      return updatePlace(transaction, { ...listing, id: content.placeId, discountPercent }, clock);
    }
    case 'claim':
      await transferPlace(transaction, { id: content.placeId, ownerId: authorId }, clock);
      return grantBusinessRole(transaction, authorId);
  }
}
