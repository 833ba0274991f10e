import { z } from 'zod';
import { timestampSchema } from '../../lib/time';
import { tariffSchema } from './parking-zone';
import { plateSchema } from './plate';

const PARKING_STATES = ['sending', 'active', 'stopping', 'ended', 'failed'] as const;

/** How `costEstimate` relates to the operator's bill. Only `exact` is known to equal it. */
const costAccuracySchema = z.enum([
  'exact',
  /** The arrival times of the messages affect the cost, or the tariff may be out of date. */
  'estimate',
  /** It counts minutes that may be unpaid. */
  'unknownHours',
  /** It ends at the zone's limit or with its paid hours, before the STOP. */
  'operatorEnd',
  /** The operator may not have received the last message. */
  'noReply',
]);
export type CostAccuracy = z.infer<typeof costAccuracySchema>;

const sentStopSchema = z.object({
  /** No STOP left before this time. */
  earliestAt: timestampSchema,
  /** With a composer that reports no result, this is when the composer closed. */
  sentAt: timestampSchema,
  /** When the user confirmed the operator's reply. */
  confirmedAt: timestampSchema.optional(),
});
export type SentStop = z.infer<typeof sentStopSchema>;

/** The part of a session that the history shows and that a member's phone uploads. */
export const parkingRecordSchema = z.object({
  id: z.uuid(),
  /** Increases at each transition, so that a late upload cannot undo a newer one. */
  version: z.int32().min(0),
  state: z.enum(PARKING_STATES),
  plate: plateSchema,
  zoneCode: z.string().min(1).max(40),
  city: z.string().max(200),
  /** The recipient of the start SMS. STOP goes there too, even if the zone or carrier changes. */
  smsNumber: z.string().min(1).max(60),
  startAt: timestampSchema,
  plannedEndAt: timestampSchema.nullable(),
  endAt: timestampSchema.nullable(),
  /** Forints; 0 until the session has ended. */
  costEstimate: z.int32().min(0),
  /** Absent while the session runs, and in the records of release 1.0. */
  costAccuracy: costAccuracySchema.optional(),
  /** The user has seen the operator's reply to the start SMS, the only proof of payment. */
  isStartConfirmed: z.boolean(),
  /** The device has accepted a STOP to send at `plannedEndAt`. */
  isStopAutomatic: z.boolean(),
});
export type ParkingRecord = z.infer<typeof parkingRecordSchema>;

/** The properties beyond `ParkingRecord` never leave the device. */
export const parkingSessionSchema = parkingRecordSchema.extend({
  tariff: tariffSchema,
  isTariffCurrent: z.boolean().default(false),
  /** When the user confirmed the reply to the start SMS. */
  startConfirmedAt: timestampSchema.optional(),
  /** Set while `stopping`. A stop that is not sent returns to `previousState`. */
  pendingStop: z
    .object({
      requestedAt: timestampSchema,
      /** When the gateway returned the result `unknown`. */
      completedAt: timestampSchema.optional(),
      previousState: z.enum(PARKING_STATES),
    })
    .nullable(),
  sentStop: sentStopSchema.optional(),
  /** The time of a sent STOP that got no reply. The car may be billed, or no longer paid for. */
  unansweredStopAt: timestampSchema.nullable().default(null),
  /** The user has confirmed the reply to STOP, or has discarded the failed session. */
  isClosed: z.boolean(),
});
export type ParkingSession = z.infer<typeof parkingSessionSchema>;

/** Returns whether the start SMS may have gone out and no STOP is known to have followed. */
export function isRunning({ state }: Pick<ParkingRecord, 'state'>): boolean {
  return state === 'sending' || state === 'active' || state === 'stopping';
}

/** An unresolved session blocks a new one, since a second start SMS can cancel the first. */
export function isUnresolved(session: ParkingSession): boolean {
  return isRunning(session) || (session.state === 'failed' && !session.isClosed);
}
