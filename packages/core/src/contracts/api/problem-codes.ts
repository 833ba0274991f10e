import { z } from 'zod';

/** A released code keeps its name. The texts are in `packages/design`. */
const PROBLEM_CODES = [
  'account-suspended',
  'advertising-not-allowed',
  'already-decided',
  'already-ended',
  'already-owner',
  'app-update-required',
  'body-too-large',
  'card-request-open',
  'cross-origin-request',
  'database-unavailable',
  'dataset-not-loaded',
  'event-not-active',
  'forbidden',
  'id-in-use',
  'internal-error',
  'invalid-code',
  'invalid-image',
  'invalid-period',
  'invalid-refresh-token',
  'invalid-request',
  'item-changed',
  'mail-unavailable',
  'member-is-moderator',
  'not-fixed-camera',
  'not-found',
  'not-owner',
  'outside-coverage',
  'photo-limit-reached',
  'rate-limited',
  'record-changed',
  'report-limit-reached',
  'server-busy',
  'submission-limit-reached',
  'unauthorized',
  'unknown',
  'unknown-card-program',
  'unknown-photo',
  'vehicle-limit',
  'zone-code-in-use',
  'wallet-full',
] as const;

/** A code that a newer server has added parses as `unknown`. */
export const problemCodeSchema = z.enum(PROBLEM_CODES).catch('unknown');
export type ProblemCode = z.infer<typeof problemCodeSchema>;
