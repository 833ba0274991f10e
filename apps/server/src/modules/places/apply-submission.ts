import type { SubmissionContent } from '@guide/core/moderation';
import type { Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database';
import { users } from '../accounts/tables';
import { deletePromotions } from '../promotions';
import { promotions } from '../promotions/tables';
import { createPlace, updatePlace } from './place-writes';

interface PlaceSubmission {
  id: string;
  authorId: string;
  content: Exclude<SubmissionContent, { type: 'promotion' }>;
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
    case 'revision':
      return updatePlace(
        transaction,
        { id: content.placeId, discountPercent: null, ...content.listing },
        clock,
      );
    case 'claim':
      await updatePlace(transaction, { id: content.placeId, ownerId: authorId }, clock);
      // The offers of a previous owner do not bind the new one.
      await deletePromotions(transaction, eq(promotions.placeId, content.placeId));
      return grantBusinessRole(transaction, authorId);
    case 'wrongInfo':
      // The moderator makes the correction in the place editor.
      return;
  }
}
