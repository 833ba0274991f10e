import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { formatRouteUrl, problemSchema, type RouteDefinition } from '@guide/core/api';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { DEFAULT_MAX_BODY_BYTES } from '../src/infrastructure/http/create-http-app';
import { createLogger } from '../src/infrastructure/logger';
import { applyMutation, listMutations, type Mutation } from './boundary-values';
import { loadSampleDataset } from './load-sample-dataset';
import { listSampleRequests } from './sample-requests';
import type { SampleInput } from './sample-requests/sample-definition';
import { startTestServer } from './test-server';

/** The samples' e-mail and postal addresses, access and push tokens, plate and card number. */
const PERSONAL_DATA_PATTERN = /@example\.com|Minta utca|eyJ|PushToken|ABC123|\b0012345\b/;
const BATCH_SIZE = 8;
const NO_EFFECT_STATUSES = [400, 404];

type RouteMutation = Mutation & { isInvalid: boolean };

const logLines: string[] = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const samples = await listSampleRequests(server);

/** Checks the body, and the query as the server reads it from the URL. */
function listSchemaIssues(route: RouteDefinition, input: SampleInput): z.core.$ZodIssue[] {
  const query = Object.fromEntries(new URL(formatRouteUrl(server.url, route, input)).searchParams);
  const results = [route.body?.safeParse(input.body), route.query?.safeParse(query)];
  return results.flatMap((result) => result?.error?.issues ?? []);
}

/**
 * Omits what the server cannot tell from `input` or an earlier mutation: an identical request, or
 * one with identical schema issues, which alone determine its response.
 */
function listRouteMutations(route: RouteDefinition, input: SampleInput): RouteMutation[] {
  const mutations = (['params', 'query', 'body'] as const).flatMap((name) => {
    const schema = route[name];
    if (!schema) return [];
    const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    // A URL always has a parameter object, so only its properties vary.
    return listMutations(jsonSchema, input[name], [name]).filter(
      ({ path }) => name === 'body' || path.length > 1,
    );
  });
  const formatRequest = (value: SampleInput) =>
    formatRouteUrl(server.url, route, value) + JSON.stringify(value.body);
  const keys = new Set([formatRequest(input)]);
  return mutations.flatMap((mutation) => {
    const mutatedInput = applyMutation(input, mutation);
    const issues = listSchemaIssues(route, mutatedInput);
    const isInvalid = issues.length > 0;
    // The body parser sees the type of the whole body before the schema does.
    const key =
      isInvalid && mutation.path.length > 1 ? JSON.stringify(issues) : formatRequest(mutatedInput);
    if (keys.has(key)) return [];
    keys.add(key);
    return { ...mutation, isInvalid };
  });
}

describe('a valid request succeeds, and no boundary value causes a server error', () => {
  test.each(samples)('$route.method $route.path', async ({ route, prepareRequest, renewInput }) => {
    let prepared = await prepareRequest();
    const firstResponse = await prepared.sendRequest(prepared.input);
    expect(firstResponse.ok, await firstResponse.text()).toBe(true);

    async function sendMutation(mutation: RouteMutation, input = prepared.input) {
      const response = await prepared.sendRequest(applyMutation(input, mutation));
      const text = await response.text();

      const description = `${mutation.path.join('.')} = ${JSON.stringify(mutation.value)?.slice(0, 60)}`;
      expect.soft(response.status, description).toBeLessThan(500);
      if (mutation.isInvalid) expect.soft(response.status, description).toBe(400);
      if (!response.ok)
        expect.soft(problemSchema.safeParse(JSON.parse(text)).error, description).toBeUndefined();
      return response;
    }

    const mutations = listRouteMutations(route, prepared.input);
    const writes = mutations.filter(({ isInvalid }) => !isInvalid && route.method !== 'GET');
    const readOnlyMutations = mutations.filter((mutation) => !writes.includes(mutation));
    while (readOnlyMutations.length > 0) {
      const batch = readOnlyMutations.splice(0, BATCH_SIZE);
      await Promise.all(batch.map((mutation) => sendMutation(mutation)));
    }

    let hasUnusedRecords = false;
    for (const mutation of writes) {
      if (renewInput && !hasUnusedRecords) {
        const { ok, status } = await sendMutation(mutation, renewInput(prepared.input));
        // Any other status can come from a limit, so the request is repeated on new records.
        if (ok || NO_EFFECT_STATUSES.includes(status)) continue;
      }
      if (!hasUnusedRecords) prepared = await prepareRequest();
      hasUnusedRecords = NO_EFFECT_STATUSES.includes((await sendMutation(mutation)).status);
    }
  });
});

describe('an oversized body is rejected before it arrives', () => {
  const bodySamples = samples.filter(({ route }) => route.body);
  test.each(bodySamples)('$route.method $route.path', async ({ route, prepareRequest }) => {
    const { input } = await prepareRequest();
    const { accessToken } = await server.createMember({ role: 'moderator' });
    const upload = request(formatRouteUrl(server.url, route, input), {
      method: route.method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        'content-length': (route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES) + 1,
      },
    });
    upload.flushHeaders();
    const [response] = (await once(upload, 'response')) as [IncomingMessage];
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });
});

test('every route succeeds on one database connection, and logs no personal data', async () => {
  // A handler that awaits a second connection while it holds one would exhaust the pool under load.
  for (let index = 1; index < server.context.settings.databasePoolSize; index += 1) {
    const client = await server.database.$client.connect();
    onTestFinished(() => client.release());
  }

  for (const { route, prepareRequest } of samples) {
    const { input, sendRequest } = await prepareRequest();
    expect.soft((await sendRequest(input)).status, route.path).toBeLessThan(300);
  }
  const requestLines = logLines.filter((line) => line.includes('"reqId"'));
  expect(requestLines.length).toBeGreaterThan(samples.length);
  expect(requestLines.filter((line) => line.includes('127.0.0.1'))).toEqual([]);
  expect(logLines.filter((line) => PERSONAL_DATA_PATTERN.test(line))).toEqual([]);
});
