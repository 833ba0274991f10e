import { extractListing } from '@guide/core/places';
import { expect, it } from 'vitest';
import { convertPercentToText } from '../percent-text';
import { listingFormSchema, type ListingFormValues } from './listing-form-schema';

const listing = extractListing({
  category: 'shop',
  name: 'Bolt',
  address: 'Fő utca 1',
  lat: 47.5,
  lon: 19,
});

const parseValues = (values: Partial<ListingFormValues>) =>
  listingFormSchema.safeParse({ ...convertPercentToText(listing), ...values });

it('accepts a decimal comma and a website without a scheme', () => {
  expect(parseValues({ discountPercent: '12,5', website: ' example.com/bolt' }).data).toMatchObject(
    {
      discountPercent: 12.5,
      website: 'https://example.com/bolt',
    },
  );
});

it.each([
  ['discountPercent', '0'],
  ['discountPercent', '101'],
  ['discountPercent', '1e1'],
  ['website', 'javascript:window.close()'],
  ['website', 'a boltom'],
  ['phone', '061234567806301234567'],
])('reports %s %j at its field', (name, text) => {
  expect(parseValues({ [name]: text }).error?.issues).toMatchObject([{ path: [name] }]);
});

it('omits the advertising fields of a tobacco shop, valid or not', () => {
  const { data } = parseValues({
    category: 'tobacco',
    photos: [crypto.randomUUID()],
    discountPercent: 'x',
    discountText: 'Minden termékre',
    acceptedCardProgramIds: [crypto.randomUUID()],
  });
  expect(data).toEqual({ ...listing, category: 'tobacco' });
});
