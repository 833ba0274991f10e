import { z } from 'zod';
import { coordinatesSchema } from '../../lib/geo';
import { uuidSchema } from '../../lib/schemas';
import { checkPositionOrder, isPlausibleTariff } from '../text-values';
import { parsePhoneNumbers } from './phone-numbers';
import { eventItemSchema, type Place } from './place';
import { isAdvertisingAllowed, placeCategorySchema } from './place-categories';

export const MAX_LISTING_PHOTO_COUNT = 8;
const MAX_ACCEPTED_PROGRAM_COUNT = 30;

export const placeNameSchema = z.string().trim().max(200);
export const addressSchema = z.string().trim().max(300);
export const descriptionSchema = z.string().trim().max(2000);
export const discountPercentSchema = z.number().gt(0).max(100);

/** A text field that is either empty or valid by `formatSchema`. */
function createOptionalTextSchema(maxLength: number, formatSchema: z.ZodType<string>) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => text === '' || formatSchema.safeParse(text).success, 'Invalid format');
}

const listingShape = {
  category: placeCategorySchema,
  name: placeNameSchema.min(1),
  ...coordinatesSchema.shape,
  address: addressSchema.min(1),
  description: descriptionSchema,
  phone: createOptionalTextSchema(100, z.string().regex(/^[+(]*\d[\d ()/;,+-]+$/)),
  website: createOptionalTextSchema(500, z.url({ protocol: /^https?$/ })),
  email: createOptionalTextSchema(254, z.email()),
  hours: z.string().trim().max(500),
  photos: z.array(uuidSchema).max(MAX_LISTING_PHOTO_COUNT),
  discountText: z.string().trim().max(300),
  discountPercent: discountPercentSchema.optional(),
  acceptedCardProgramIds: z.array(uuidSchema).max(MAX_ACCEPTED_PROGRAM_COUNT),
};

/** The properties of a place that its owner edits. An empty text or list means "none". */
export type Listing = z.infer<z.ZodObject<typeof listingShape>>;

export const listingFieldSchema = z.object(listingShape).keyof();

export function listChangedFields(previous: Listing, listing: Listing): (keyof Listing)[] {
  return listingFieldSchema.options.filter(
    (field) => JSON.stringify(previous[field]) !== JSON.stringify(listing[field]),
  );
}

/** The offer fields of a listing whose category fails `isAdvertisingAllowed`. */
export const NO_ADVERTISING = {
  photos: [],
  discountText: '',
  discountPercent: undefined,
  acceptedCardProgramIds: [],
} satisfies Partial<Listing>;

function checkAdvertising(listing: Listing, context: z.RefinementCtx): void {
  if (isAdvertisingAllowed(listing.category)) return;
  const isSetByField = {
    photos: listing.photos.length > 0,
    discountText: listing.discountText !== '',
    discountPercent: listing.discountPercent !== undefined,
    acceptedCardProgramIds: listing.acceptedCardProgramIds.length > 0,
  };
  for (const [field, isSet] of Object.entries(isSetByField)) {
    if (!isSet) continue;
    const message = `${field} must be empty for category ${listing.category}`;
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

export const listingSchema = z.object(listingShape).superRefine(checkAdvertising);

/** For new input. It is no part of `listingSchema`, which also reads stored submissions. */
export function checkPhone({ phone }: Pick<Listing, 'phone'>, context: z.RefinementCtx): void {
  if (phone === '' || parsePhoneNumbers(phone).length > 0) return;
  context.addIssue({ code: 'custom', path: ['phone'], message: 'phone has no dialable number' });
}

export function checkEventPeriod(
  { startAt, endAt }: { startAt: string; endAt: string },
  context: z.RefinementCtx,
): void {
  if (Date.parse(endAt) > Date.parse(startAt)) return;
  context.addIssue({ code: 'custom', path: ['endAt'], message: 'endAt must be after startAt' });
}

export const carParkTariffShape = {
  tariffPerHour: z
    .number()
    .min(0)
    .max(100_000)
    .refine(isPlausibleTariff, 'tariffPerHour must be 0 or at least 10')
    .optional(),
  tariffNote: z.string().trim().max(500).optional(),
};

/**
 * The properties of a place that a moderator edits. Imported places may lack a name and an address.
 */
export const placeContentSchema = z
  .object({
    ...listingShape,
    name: placeNameSchema,
    address: addressSchema,
    carPark: z
      .object({
        ...carParkTariffShape,
        hasFee: z.boolean().optional(),
        isParkAndRide: z.boolean().optional(),
        capacity: z.int().min(0).max(100_000).optional(),
      })
      .optional(),
    event: eventItemSchema.superRefine(checkEventPeriod).optional(),
  })
  .superRefine(checkAdvertising)
  .superRefine(checkPhone)
  .superRefine(checkPositionOrder);
export type PlaceContent = z.infer<typeof placeContentSchema>;

/** Returns the form values of `place`. A category and a position alone give an empty form. */
export function extractListing(
  place: Pick<Place, 'category' | 'lat' | 'lon'> & Partial<Place>,
): Listing {
  return {
    category: place.category,
    name: place.name ?? '',
    lat: place.lat,
    lon: place.lon,
    address: place.address ?? '',
    description: place.description ?? '',
    phone: place.phone ?? '',
    website: place.website ?? '',
    email: place.email ?? '',
    hours: place.hours ?? '',
    photos: place.photos ?? [],
    discountText: place.discountText ?? '',
    discountPercent: place.discountPercent,
    acceptedCardProgramIds: place.acceptedCardProgramIds ?? [],
  };
}
