import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns an HMAC of `values`. `purpose` keeps a hash made for one use invalid for every other. */
export function createKeyedHash(
  secret: string,
  purpose: string,
  ...values: (string | number)[]
): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}

/** Compares in constant time. */
export function areHashesEqual(firstHash: string, secondHash: string): boolean {
  const [first, second] = [Buffer.from(firstHash), Buffer.from(secondHash)];
  return first.length === second.length && timingSafeEqual(first, second);
}
