import { isDeepStrictEqual } from 'node:util';
import {
  extractListing,
  isAdvertisingAllowed,
  NO_ADVERTISING,
  type Place,
} from '@guide/core/places';
import type { Submission } from '@guide/core/submissions';
import type { submissionView } from '../submissions';

/** An absent field equals an `undefined` one. */
export function listChangedFields<TValues extends object>(
  previousValues: TValues,
  values: TValues,
): (keyof TValues)[] {
  const fields = Object.keys({ ...previousValues, ...values }) as (keyof TValues)[];
  return fields.filter((field) => !isDeepStrictEqual(previousValues[field], values[field]));
}

/**
 * Returns what an approval would publish now. A revision keeps the current value of each field that
 * its author did not change, so it undoes no later correction. Deleted card programmes are left out,
 * as are the offers of what has become a tobacco shop.
 */
export function rebaseContent(
  { content, changedFields }: typeof submissionView.$inferSelect,
  place: Place | undefined,
  cardProgramIds: string[],
): Submission['content'] {
  if (!('listing' in content)) return content;
  const listing =
    place && changedFields
      ? {
          ...extractListing(place),
          ...Object.fromEntries(changedFields.map((field) => [field, content.listing[field]])),
        }
      : content.listing;
  const acceptedCardProgramIds = listing.acceptedCardProgramIds.filter((id) =>
    cardProgramIds.includes(id),
  );
  const offers = isAdvertisingAllowed(listing.category)
    ? { acceptedCardProgramIds }
    : NO_ADVERTISING;
  return { ...content, listing: { ...listing, ...offers } };
}
