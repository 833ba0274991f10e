import {
  extractListing,
  isAdvertisingAllowed,
  listChangedFields,
  type Listing,
} from '@guide/core/places';
import { isPromotionActive } from '@guide/core/promotions';
import { applyRevision, type SubmissionContent } from '@guide/core/submissions';
import type { Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { createNotFoundError, ProblemError } from '../../infrastructure/http';
import { cardProgramView } from '../club';
import { photoView } from '../photos';
import { convertToPlace, findPlace } from '../places';

interface PhotoOwners {
  authorId: string;
  place?: { photos: string[] | null };
}

async function assertPhotoReferences(
  transaction: Transaction,
  photos: string[],
  { authorId, place }: PhotoOwners,
): Promise<void> {
  const newPhotoIds = photos.filter((id) => !place?.photos?.includes(id));
  const photoCount = await transaction.$count(
    photoView,
    and(isAnyOf(photoView.id, newPhotoIds), eq(photoView.authorId, authorId)),
  );
  if (photoCount !== newPhotoIds.length || new Set(photos).size !== photos.length) {
    throw new ProblemError(
      422,
      'unknown-photo',
      `photos must be distinct ids of the author's uploads, received ${photos.join(', ')}`,
    );
  }
}

/** Checks that each photo is the author's or already on `place`, and that each programme exists. */
export async function assertListingReferences(
  transaction: Transaction,
  listing: Listing,
  photoOwners: PhotoOwners,
): Promise<void> {
  await assertPhotoReferences(transaction, listing.photos, photoOwners);
  const programIds = listing.acceptedCardProgramIds;
  if (
    (await transaction.$count(cardProgramView, isAnyOf(cardProgramView.id, programIds))) !==
    programIds.length
  ) {
    throw new ProblemError(
      422,
      'unknown-card-program',
      `acceptedCardProgramIds must be distinct and exist, received ${programIds.join(', ')}`,
    );
  }
}

export function assertEventNotEnded({ endAt }: { endAt: string }, clock: Clock): void {
  if (Date.parse(endAt) <= clock.getTimeMs())
    throw new ProblemError(422, 'already-ended', `endAt ${endAt} is in the past`);
}

export async function getLivePlace(transaction: Transaction, id: string) {
  const place = await findPlace(transaction, id);
  if (place?.status !== 'live') throw createNotFoundError('Place', id);
  return place;
}

async function getOwnedPlace(transaction: Transaction, id: string, authorId: string) {
  const place = await getLivePlace(transaction, id);
  if (place.ownerId !== authorId)
    throw new ProblemError(403, 'not-owner', `The author does not own place ${id}`);
  return place;
}

/**
 * Rejects with a problem unless `content` can be published now, and resolves to its summary.
 * It runs on submission and again on approval, since the place may have changed in between.
 */
export async function checkContent(
  transaction: Transaction,
  { authorId, content }: { authorId: string; content: SubmissionContent },
  clock: Clock,
): Promise<{ title: string; changedFields?: (keyof Listing)[] }> {
  switch (content.type) {
    case 'place':
      return { title: content.place.name };
    case 'event':
      assertEventNotEnded(content.event, clock);
      return { title: content.event.name };
    case 'listing':
      await assertListingReferences(transaction, content.listing, { authorId });
      return { title: content.listing.name };
    case 'revision': {
      const place = await getOwnedPlace(transaction, content.placeId, authorId);
      const liveListing = extractListing(convertToPlace(place));
      const listing = applyRevision(liveListing, content);
      await assertListingReferences(transaction, listing, { authorId, place });
      return { title: listing.name, changedFields: listChangedFields(liveListing, listing) };
    }
    case 'claim': {
      const place = await getLivePlace(transaction, content.placeId);
      if (place.ownerId === authorId) {
        throw new ProblemError(409, 'already-owner', `The author already owns place ${place.id}`);
      }
      return { title: place.name };
    }
    case 'wrongInfo':
      return { title: (await getLivePlace(transaction, content.placeId)).name };
    case 'tariff': {
      const {
        placeId,
        tariff: { photoId },
      } = content;
      // Only the owner may omit the photo of the board.
      const place = await (photoId
        ? getLivePlace(transaction, placeId)
        : getOwnedPlace(transaction, placeId, authorId));
      if (place.category !== 'carpark') throw createNotFoundError('Car park', placeId);
      if (photoId) await assertPhotoReferences(transaction, [photoId], { authorId });
      return { title: place.name };
    }
    case 'promotion': {
      const { category } = await getOwnedPlace(transaction, content.placeId, authorId);
      if (!isAdvertisingAllowed(category)) {
        const detail = `category ${category} does not allow promotions`;
        throw new ProblemError(422, 'advertising-not-allowed', detail);
      }
      if (!isPromotionActive(content.promotion, clock.getTimeMs())) {
        throw new ProblemError(
          422,
          'already-ended',
          `validTo ${content.promotion.validTo} is in the past`,
        );
      }
      return { title: content.promotion.title };
    }
  }
}
