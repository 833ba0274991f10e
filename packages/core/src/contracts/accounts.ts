import { z } from 'zod';
import { displayNameSchema, emailSchema, userSchema } from '../domain/accounts';
import { changeVersionSchema, itemVersionsSchema } from '../lib/schemas';
import { languageSchema } from '../lib/text';
import { defineRoute } from './api';

export const SHORT_CODE_DIGIT_COUNT = 6;
/** For an address that has been sent so many codes that a short one might be guessed. */
export const LONG_CODE_DIGIT_COUNT = 12;

/** Digits may be grouped, as in `352 701`. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^([0-9]{${SHORT_CODE_DIGIT_COUNT}}|[0-9]{${LONG_CODE_DIGIT_COUNT}})$`));

const signInCredentialsSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** The language of a new account. */
  language: languageSchema.optional(),
});
export type SignInCredentials = z.infer<typeof signInCredentialsSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(256) });

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = {
  createCode: defineRoute({
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a sign-in code by e-mail',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.optional() }),
    successStatuses: [202],
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: signInCredentialsSchema,
    response: sessionSchema,
    successStatuses: [201],
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/auth/sessions/refresh',
    summary: 'Rotate a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  }),
  revokeSession: defineRoute({
    method: 'POST',
    path: '/auth/sessions/revoke',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
    allowsOutdatedApp: true,
  }),
  /** A POST keeps `userId` out of access logs. An account that a restore has lost is not deleted. */
  getDeletionStatus: defineRoute({
    method: 'POST',
    path: '/auth/deletion-status',
    summary: 'Check whether a deletion record exists for an account id',
    access: 'public',
    body: z.object({ userId: z.uuid() }),
    response: z.object({ isDeleted: z.boolean() }),
    allowsOutdatedApp: true,
  }),
};

/** The website's session, which lives in an HttpOnly cookie. */
export const browserSessionRoutes = {
  createSession: defineRoute({
    method: 'POST',
    path: '/auth/browser-session',
    summary: 'Exchange a sign-in code for a session cookie',
    access: 'public',
    body: signInCredentialsSchema,
    response: z.object({ user: userSchema }),
    successStatuses: [201],
  }),
  getSession: defineRoute({
    method: 'GET',
    path: '/auth/browser-session',
    summary: 'Get the member of the session cookie, or null for a guest',
    access: 'public',
    response: z.object({ user: userSchema.nullable() }),
  }),
  deleteSession: defineRoute({
    method: 'DELETE',
    path: '/auth/browser-session',
    summary: 'End the session of the cookie',
    access: 'public',
  }),
};

/** The properties of a user that the member can change. */
export const profileSchema = z
  .object({ displayName: displayNameSchema, language: languageSchema })
  .partial();

const accountSchema = z.object({ user: userSchema, versions: itemVersionsSchema });

export const accountRoutes = {
  getAccount: defineRoute({
    method: 'GET',
    path: '/account',
    summary: 'Get the profile of the caller',
    access: 'member',
    response: accountSchema,
  }),
  updateAccount: defineRoute({
    method: 'PATCH',
    path: '/account',
    summary: 'Change the profile of the caller',
    access: 'member',
    body: profileSchema.extend({ version: changeVersionSchema }),
    response: accountSchema,
  }),
  exportAccount: defineRoute({
    method: 'GET',
    path: '/account/export',
    summary: 'Export everything stored about the caller',
    access: 'member',
    response: z.record(z.string(), z.unknown()),
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account of the caller and anonymize their reports',
    access: 'member',
  }),
};
