import type { Place } from '@guide/core/places';
import { z } from 'zod';

const MAX_PHONE_DIGIT_COUNT = 15;
const webUrlSchema = z.url({ protocol: /^https?$/, hostname: /\./ });
const emailSchema = z.email();

export interface ContactLink {
  type: 'phone' | 'website' | 'email';
  /** The unmodified value from the listing. */
  text: string;
  /** Always a tel, http, https or mailto URL. */
  url: string;
}

function createPhoneUrl(text: string): string | null {
  const [firstNumber = ''] = /\+?[\d(][\d ()./-]*/.exec(text.replace('(+', '+')) ?? [];
  const dialString = firstNumber.replace('(0)', '').replace(/[^\d+]/g, '');
  return dialString.length >= 3 && dialString.length <= MAX_PHONE_DIGIT_COUNT + 1
    ? `tel:${dialString}`
    : null;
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
  ['phone', createPhoneUrl],
  ['website', createWebUrl],
  ['email', createEmailUrl],
] as const;

/**
 * Returns the contacts that are safe to open. OpenStreetMap separates several values with
 * semicolons; the first is used.
 */
export function getContactLinks(place: Pick<Place, ContactLink['type']>): ContactLink[] {
  return URL_FACTORIES.flatMap(([type, createUrl]) => {
    const text = place[type]?.split(';')[0]?.trim();
    const url = text ? createUrl(text) : null;
    return text && url ? [{ type, text, url }] : [];
  });
}
