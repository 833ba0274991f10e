import { z } from 'zod';
import type { ParkingZone } from './parking-zone';

export interface SmsMessage {
  phoneNumber: string;
  text: string;
}

/** `sent` means submitted to the network. Android's composer always reports `unknown`. */
export type SmsResult = 'sent' | 'cancelled' | 'failed' | 'unknown';

export interface SmsAttempt {
  result: SmsResult;
  attemptedAtMs: number;
}

export const STOP_TEXT = 'STOP';

/**
 * The subscriber's network prefix. Numbers are portable, so it cannot be derived from the
 * subscriber's number.
 */
export const carrierSchema = z.enum(['20', '30', '70']);
export type Carrier = z.infer<typeof carrierSchema>;

export const CARRIER_NAMES: Record<Carrier, string> = { 20: 'Yettel', 30: 'Telekom', 70: 'One' };

export function requiresCarrier(zone: Pick<ParkingZone, 'smsNumber'>): boolean {
  return zone.smsNumber.includes('{carrier}');
}

/** Returns `null` when the zone's number depends on a `carrier` that is not known yet. */
export function resolveSmsNumber(
  zone: Pick<ParkingZone, 'smsNumber' | 'code'>,
  carrier: Carrier | null,
): string | null {
  if (carrier === null && requiresCarrier(zone)) return null;
  return zone.smsNumber.replace('{carrier}', carrier ?? '').replace('{code}', () => zone.code);
}
