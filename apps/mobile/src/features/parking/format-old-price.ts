import type { ZoneTerms } from '@guide/core/parking';

/** `440 Ft/h (2017)` */
export function formatOldPrice(price: string, { dataDate }: ZoneTerms): string {
  return `${price} (${dataDate?.slice(0, 4) ?? '?'})`;
}
