import { isAdvertisingAllowed, type PlaceCategory } from '@guide/core/places';
import { keepEdits, listDifferences } from '../../infrastructure/importer';
import type { Claim, OwnerColumns, PlaceRow } from './tables';

type Values = Partial<OwnerColumns>;

export const PLACE_MERGE_RULES = {
  nestedColumns: ['carPark'],
  columnGroups: [
    ['lat', 'lon'],
    ['discountText', 'discountPercent'],
  ],
} satisfies { nestedColumns: (keyof Values)[]; columnGroups: (keyof Values)[][] };

/** A moderator only trims these, so the result is still the claimant's content. */
const AUTHORED_COLUMNS: (keyof Values)[] = [
  'description',
  'photos',
  'discountText',
  'discountPercent',
  'acceptedCardProgramIds',
];

/** Returns the columns that `category` requires to be empty. */
export function getProhibitedColumns(category: PlaceCategory): Values {
  return isAdvertisingAllowed(category)
    ? {}
    : { discountText: null, discountPercent: null, photos: null, acceptedCardProgramIds: null };
}

function pickColumns(values: Record<string, unknown>, names: string[]): Values {
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));
}

/** `computeValues` cannot add a column to `replacedValues`. */
function updateReplacedValues(claims: Claim[] | null, computeValues: (values: Values) => Values) {
  return (
    claims?.map(({ replacedValues: values, ...claim }) => ({
      ...claim,
      replacedValues: { ...values, ...pickColumns(computeValues(values), Object.keys(values)) },
    })) ?? null
  );
}

/** Returns the `claims` of `row` after its owner's `changes`. */
export function recordOwnerEdit(row: PlaceRow, changes: Values): Claim[] | null {
  const claim = row.claims?.at(-1);
  if (!row.claims || !claim) return null;
  const groups: string[][] = PLACE_MERGE_RULES.columnGroups;
  const names = listDifferences(row, changes).flatMap(
    ({ field }) => groups.find((group) => group.includes(field)) ?? field,
  );
  const replacedValues = { ...pickColumns(row, names), ...claim.replacedValues };
  return row.claims.with(-1, { ...claim, replacedValues });
}

/** Returns the `claims` of `row` after `changes` by anyone but its owner, which outlast the claims. */
export function recordCorrection(row: PlaceRow, changes: Values): Claim[] | null {
  const correctedRow = { ...row, ...changes, ...pickColumns(row, AUTHORED_COLUMNS) };
  return updateReplacedValues(row.claims, (values) =>
    keepEdits(correctedRow, row, values, PLACE_MERGE_RULES),
  );
}

/** Returns `claims` after an import: a replaced value follows the source that it came from. */
export function recordSourceChange(
  claims: Claim[] | null,
  { previous, next }: Record<'previous' | 'next', Partial<PlaceRow>>,
): Claim[] | null {
  return updateReplacedValues(claims, (values) =>
    keepEdits(values, previous, next, PLACE_MERGE_RULES),
  );
}

/** Erases a former owner. Undoing the claim that replaced them then undoes their own claim too. */
export function omitPreviousOwner(claims: Claim[], userId: string): Claim[] {
  const remainingClaims: Claim[] = [];
  for (const claim of claims) {
    const earlierClaim = claim.previousOwnerId === userId ? remainingClaims.pop() : claim;
    if (!earlierClaim) continue;
    const replacedValues = { ...claim.replacedValues, ...earlierClaim.replacedValues };
    remainingClaims.push({ ...earlierClaim, replacedValues });
  }
  return remainingClaims;
}
