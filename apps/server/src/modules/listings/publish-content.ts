import type { SubmissionContent } from '@guide/core/submissions';
import type { Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import { grantBusinessRole } from '../accounts';
import { createPlace, recordCorrection, recordOwnerEdit, updatePlace } from '../places';
import { createPromotion, republishPromotions } from '../promotions';
import { checkContent, getLivePlace } from './check-content';
import { applyClaim } from './transfer-listing';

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
      const row = await getLivePlace(transaction, content.placeId);
      const changes = {
        ...content.listing,
        discountPercent: content.listing.discountPercent ?? null,
      };
      const claims = recordOwnerEdit(row, changes);
      return editPlace(transaction, { ...changes, id: row.id, claims }, clock);
    }
    case 'claim': {
      const row = await getLivePlace(transaction, content.placeId);
      return applyClaim(transaction, row, authorId, clock);
    }
    case 'tariff': {
      const row = await getLivePlace(transaction, content.placeId);
      const { tariffPerHour, tariffNote } = content.tariff;
      const { hasFee, ...previous } = row.carPark ?? {};
      const carPark = { ...previous, tariffPerHour, tariffNote: tariffNote || undefined };
      // The moderator has checked another member's tariff against the photo of the board.
      const origin =
        row.ownerId === authorId
          ? { claims: recordOwnerEdit(row, { carPark }) }
          : { claims: recordCorrection(row, { carPark }), isEditedByModerator: true };
      return editPlace(transaction, { id: row.id, carPark, ...origin }, clock);
    }
    case 'promotion': {
      const { promotion, placeId } = content;
      return createPromotion(transaction, { ...promotion, id, authorId, placeId }, clock);
    }
  }
}
