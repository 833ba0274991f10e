import {
  checkPhone,
  isAdvertisingAllowed,
  listingSchema,
  NO_ADVERTISING,
  type Listing,
} from '@guide/core/places';
import { z } from 'zod';
import { parsePercentText, type WithPercentText } from '../percent-text';

export type ListingFormValues = WithPercentText<Listing>;

/** Owners usually type a website without its scheme. */
function addDefaultScheme(website: string): string {
  return /^[^\s:/]+\.[^\s:]+$/.test(website) ? `https://${website}` : website;
}

/** The form state retains the fields that `category` hides, so changing it back restores them. */
export const listingFormSchema = z
  .transform((values: ListingFormValues): Listing => ({
    ...values,
    website: addDefaultScheme(values.website.trim()),
    discountPercent: parsePercentText(values.discountPercent),
    ...(!isAdvertisingAllowed(values.category) && NO_ADVERTISING),
  }))
  .pipe(listingSchema.superRefine(checkPhone));
