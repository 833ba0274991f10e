import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { accountRoutes, authRoutes } from '../accounts';
import { photoRoutes } from '../photos';
import { createApiClient, type ApiClientOptions } from './api-client';
import { isVersionBelow } from './app-version';
import { NetworkError, ResponseSchemaError } from './errors';
import { defineRoute } from './route-definition';

const typeSchema = z.enum(['a', 'b']);
const listRoute = defineRoute({
  method: 'GET',
  path: '/items',
  summary: 'List items',
  access: 'public',
  response: z.object({
    items: z.array(z.object({ type: typeSchema, tags: z.array(typeSchema).optional() })),
    counts: z.partialRecord(typeSchema, z.int()),
  }),
});

function createClient(response: Response, options?: Partial<ApiClientOptions>) {
  return createApiClient({ baseUrl: '', fetch: async () => response.clone(), ...options });
}

describe('a response of a newer server', () => {
  test.each([1, 200])('keeps the %i valid items of a list and skips the others', async (count) => {
    const validItems = Array.from({ length: count }, () => ({ type: 'a' }));
    const skippedItems = [{ type: 'c' }, { type: 'a', tags: ['b', 'c'] }, null];
    const items = [...skippedItems, ...validItems.map((item) => ({ ...item, addedProperty: 1 }))];
    const onItemsSkipped = vi.fn();
    const api = createClient(Response.json({ items, counts: { a: 1, c: 2 } }), { onItemsSkipped });

    expect(await api.request(listRoute, {})).toEqual({
      items: validItems,
      counts: { a: 1 },
      skippedItems,
    });
    expect(onItemsSkipped).toHaveBeenCalledOnce();
  });

  test('yields the tokens of a session whose user has an unknown role and language', async () => {
    const user = { id: '1', email: '', displayName: '', createdAt: '2027-01-01T00:00:00Z' };
    const tokens = { accessToken: 'access', refreshToken: 'rotated' };
    const api = createClient(
      Response.json({ ...tokens, user: { ...user, role: 'editor', language: 'de' } }),
    );

    expect(
      await api.request(authRoutes.refreshSession, { body: { refreshToken: 'initial' } }),
    ).toMatchObject({ ...tokens, user: { role: 'member', language: 'en' } });
  });

  test('rejects with the status of a problem whose code is unknown', async () => {
    const problem = { type: 'about:blank', title: 'Conflict', status: 409, code: 'added-later' };
    const api = createClient(Response.json(problem, { status: 409 }));

    await expect(api.request(listRoute, {})).rejects.toMatchObject({
      problem: { status: 409, code: 'unknown' },
    });
  });

  test('rejects with a ResponseSchemaError that names the route and the property', async () => {
    const result = createClient(Response.json({ items: 1, counts: {} })).request(listRoute, {});

    await expect(result).rejects.toThrow(ResponseSchemaError);
    await expect(result).rejects.toThrow(/GET \/items.*at items/s);
  });
});

test.each([
  [200, 'text/html'],
  [202, 'text/html; charset=utf-8'],
  [200, 'text/plain'],
  [502, 'text/html'],
])('a proxy response with status %i and type %s is a NetworkError', async (status, contentType) => {
  const api = createClient(
    new Response('<p>Sign in to the Wi-Fi</p>', {
      status,
      headers: { 'content-type': contentType },
    }),
  );

  for (const sendRequest of [
    () => api.request(accountRoutes.deleteAccount, {}),
    () => api.request(authRoutes.createCode, { body: { email: 'driver@example.com' } }),
    () => api.request(listRoute, {}),
    () => api.requestBytes(photoRoutes.getPhoto, { params: { id: '1', variant: 'full' } }),
  ]) {
    await expect(sendRequest()).rejects.toThrow(NetworkError);
  }
});

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.2', '1.2.1', true],
  ['1.2', '1.2.0', false],
  ['1.2.1', '1.2', false],
  ['2.0.0', '1.10.5', false],
])('isVersionBelow(%s, %s) is %s', (version, minVersion, expected) => {
  expect(isVersionBelow(version, minVersion)).toBe(expected);
});
