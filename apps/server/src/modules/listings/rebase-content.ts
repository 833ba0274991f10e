import {
  extractListing,
  isAdvertisingAllowed,
  NO_ADVERTISING,
  type Place,
} from '@guide/core/places';
import { applyRevision, type Submission } from '@guide/core/submissions';

/**
 * Returns what an approval would publish now. A revision keeps the current value of each field that
 * its author did not change, so it undoes no later correction. Deleted card programmes are left out,
 * as are the offers of what has become a tobacco shop.
 */
export function rebaseContent(
  { content }: Pick<Submission, 'content'>,
  place: Place | undefined,
  cardProgramIds: string[],
): Submission['content'] {
  if (!('listing' in content)) return content;
  const listing =
    place && content.type === 'revision'
      ? applyRevision(extractListing(place), content)
      : content.listing;
  const acceptedCardProgramIds = listing.acceptedCardProgramIds.filter((id) =>
    cardProgramIds.includes(id),
  );
  const offers = isAdvertisingAllowed(listing.category)
    ? { acceptedCardProgramIds }
    : NO_ADVERTISING;
  return { ...content, listing: { ...listing, ...offers } };
}
