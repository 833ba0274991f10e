import { parsePhoneNumbers, type Place } from '@guide/core/places';
import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/, hostname: /\./ });
const emailSchema = z.email();

export interface ContactLink {
  type: 'phone' | 'website' | 'email';
  /** The unmodified value from the listing. */
  text: string;
  /** Always a tel, http, https or mailto URL. */
  url: string;
}

function createWebUrl(text: string): string | null {
  const url = /^[a-z][a-z\d+-]*:/i.test(text) ? text : `https://${text}`;
  // Android matches a scheme case-sensitively.
  return webUrlSchema.safeParse(url).success
    ? url.replace(/^https?/i, (scheme) => scheme.toLowerCase())
    : null;
}

function createEmailUrl(text: string): string | null {
  return emailSchema.safeParse(text).success ? `mailto:${text}` : null;
}

const URL_FACTORIES = [
  ['website', createWebUrl],
  ['email', createEmailUrl],
] as const;

/**
 * Returns the contacts that are safe to open: every phone number, and the first website and e-mail
 * address. OpenStreetMap separates several values with semicolons.
 */
export function getContactLinks(place: Pick<Place, ContactLink['type']>): ContactLink[] {
  const phoneLinks = parsePhoneNumbers(place.phone ?? '').map(
    ({ text, dialString }): ContactLink => ({ type: 'phone', text, url: `tel:${dialString}` }),
  );
  const otherLinks = URL_FACTORIES.flatMap(([type, createUrl]) => {
    const text = place[type]?.split(';')[0]?.trim();
    const url = text ? createUrl(text) : null;
    return text && url ? [{ type, text, url }] : [];
  });
  return [...phoneLinks, ...otherLinks];
}
