import type { CardContent, CardField } from './card';

type ContentField = Exclude<CardField, 'existence'>;

/** The properties of one field change together: a value from one edit may not fit another's format. */
const FIELD_BY_PROPERTY: Record<keyof CardContent, ContentField> = {
  name: 'name',
  barcodeFormat: 'barcode',
  barcodeValue: 'barcode',
  barcodeEncoding: 'barcode',
  printedNumber: 'barcode',
  color: 'color',
  note: 'note',
  isFavorite: 'isFavorite',
  photoId: 'photoId',
  cardProgramId: 'cardProgramId',
  backPhotoId: 'backPhotoId',
  expiryDate: 'expiryDate',
};
const PROPERTIES = Object.keys(FIELD_BY_PROPERTY) as (keyof CardContent)[];

export function listChangedFields(first: CardContent, second: CardContent): ContentField[] {
  const properties = PROPERTIES.filter((property) => first[property] !== second[property]);
  return [...new Set(properties.map((property) => FIELD_BY_PROPERTY[property]))];
}

/** Returns `target` with the values that `source` has in `fields`. */
export function copyCardFields(
  target: CardContent,
  source: CardContent,
  fields: readonly CardField[],
): CardContent {
  const entries = PROPERTIES.map((property) => {
    const content = fields.includes(FIELD_BY_PROPERTY[property]) ? source : target;
    return [property, content[property]] as const;
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as CardContent;
}
