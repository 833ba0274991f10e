import type { SubmissionContent } from '@guide/core/submissions';
import type { Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import { grantBusinessRole } from '../accounts';
import { createPlace, findPlace, transferPlace, updatePlace } from '../places';
import { createPromotion, endPromotions, republishPromotions } from '../promotions';
import { checkContent } from './check-content';

/** A promotion is public only while its place may advertise, so both feeds change together. */
export const editPlace: typeof updatePlace = async (transaction, changes, clock) => {
  await updatePlace(transaction, changes, clock);
  await republishPromotions(transaction, [changes.id]);
};

/** Publishes the content of an approved submission. */
export async function publishContent(
  transaction: Transaction,
  { id, authorId, content }: { id: string; authorId: string; content: SubmissionContent },
  clock: Clock,
): Promise<void> {
  // A report publishes nothing: the moderator has corrected or removed its place.
  if (content.type === 'wrongInfo') return;
  await checkContent(transaction, { authorId, content }, clock);
  switch (content.type) {
    case 'place':
      return createPlace(transaction, { ...content.place, id, source: 'user' }, clock);
    case 'event': {
      const { kind, startAt, endAt, ...venue } = content.event;
      const event = { kind, startAt, endAt };
      const place = { ...venue, id, category: kind, event };
      return createPlace(transaction, { ...place, source: 'user' }, clock);
    }
    case 'listing': {
      const place = { ...content.listing, id, ownerId: authorId };
      await createPlace(transaction, { ...place, source: 'business' }, clock);
      return grantBusinessRole(transaction, authorId);
    }
    case 'revision': {
      const { discountPercent = null, ...listing } = content.listing;
      return editPlace(transaction, { ...listing, id: content.placeId, discountPercent }, clock);
    }
    case 'claim':
      await transferPlace(transaction, { id: content.placeId, ownerId: authorId }, clock);
      await endPromotions(transaction, 'placeId', content.placeId);
      return grantBusinessRole(transaction, authorId);
    case 'tariff': {
      const {
        placeId,
        tariff: { tariffPerHour, tariffNote },
      } = content;
      const { hasFee, ...previous } = (await findPlace(transaction, placeId))?.carPark ?? {};
      const carPark = { ...previous, tariffPerHour, tariffNote: tariffNote || undefined };
      return editPlace(transaction, { id: placeId, carPark }, clock);
    }
    case 'promotion': {
      const { promotion, placeId } = content;
      return createPromotion(transaction, { ...promotion, id, authorId, placeId }, clock);
    }
  }
}
