import { z } from 'zod';
import { SECOND_MS } from '../../lib/time';
import { APP_VERSION_HEADER } from './app-version';
import { ApiError, NetworkError, problemSchema, ResponseSchemaError } from './errors';
import { parseResponseBody } from './parse-response-body';
import {
  API_PREFIX,
  getSuccessStatuses,
  type PartialResponse,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from './route-definition';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

interface AccessTokenProvider {
  /** Resolves to `null` for a guest. */
  getAccessToken(): Promise<string | null>;
  /** Replaces a token that the server rejected. Resolves to `null` when the session has ended. */
  refreshAccessToken(rejectedToken: string): Promise<string | null>;
}

export interface ApiClientOptions {
  /** The server's origin, without `API_PREFIX`. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  tokenProvider?: AccessTokenProvider;
  /** Sent in `APP_VERSION_HEADER`. */
  appVersion?: string;
  /** Called for each response that has `skippedItems`, which implies a newer server. */
  onItemsSkipped?: () => void;
}

/** Both methods reject with `ApiError`, `NetworkError` or `ResponseSchemaError`. */
export interface ApiClient {
  request<TRoute extends RouteDefinition>(
    route: TRoute,
    input: RouteInput<TRoute>,
  ): Promise<RouteResponse<TRoute>>;
  requestBytes<TRoute extends RouteDefinition>(
    route: TRoute,
    input: RouteInput<TRoute>,
  ): Promise<Uint8Array>;
}

type UrlValues = Record<string, string | number | boolean | undefined>;

interface RequestInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
}

export function formatRouteUrl(
  baseUrl: string,
  route: RouteDefinition,
  { params = {}, query = {} }: RequestInput,
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${baseUrl}${API_PREFIX}${path}${queryString && `?${queryString}`}`;
}

/** A proxy or captive portal can return its own page with a 2xx status. */
function assertExpectedResponse(route: RouteDefinition, { status, headers }: Response): void {
  const contentType = headers.get('content-type')?.toLowerCase() ?? '';
  const isExpectedType =
    route.responseMediaType && status !== 204
      ? contentType.startsWith(route.responseMediaType)
      : !contentType.includes('html');
  if (!isExpectedType || !getSuccessStatuses(route).includes(status)) {
    throw new Error(`Unexpected response with status ${status} and content-type "${contentType}"`);
  }
}

export function createApiClient({
  baseUrl,
  fetch,
  tokenProvider,
  appVersion,
  onItemsSkipped,
}: ApiClientOptions): ApiClient {
  async function sendRequest<TResult>(
    route: RouteDefinition,
    input: RequestInput,
    readBody: (response: Response) => Promise<TResult>,
    accessToken: string | null,
  ): Promise<TResult> {
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(formatRouteUrl(baseUrl, route, input), {
        method: route.method,
        headers: {
          ...(input.body !== undefined && { 'content-type': 'application/json' }),
          ...(accessToken !== null && { authorization: `Bearer ${accessToken}` }),
          ...(appVersion !== undefined && { [APP_VERSION_HEADER]: appVersion }),
        },
        body: JSON.stringify(input.body),
        signal: abortController.signal,
      });
      if (!response.ok) throw new ApiError(problemSchema.parse(await response.json()));
      assertExpectedResponse(route, response);
      return await readBody(response);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new NetworkError(`${route.method} ${route.path} received no valid response`, {
        cause: error,
      });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function sendAuthorizedRequest<TResult>(
    route: RouteDefinition,
    input: RequestInput,
    readBody: (response: Response) => Promise<TResult>,
  ): Promise<TResult> {
    // Public routes carry no token, which keeps them anonymous and cacheable.
    if (route.access === 'public' || !tokenProvider)
      return sendRequest(route, input, readBody, null);

    const accessToken = await tokenProvider.getAccessToken();
    try {
      return await sendRequest(route, input, readBody, accessToken);
    } catch (error) {
      const isUnauthorized = error instanceof ApiError && error.problem.status === 401;
      if (!isUnauthorized || accessToken === null) throw error;
      const refreshedToken = await tokenProvider.refreshAccessToken(accessToken);
      if (refreshedToken === null) throw error;
      return sendRequest(route, input, readBody, refreshedToken);
    }
  }

  async function requestJson(route: RouteDefinition, input: RequestInput): Promise<unknown> {
    if (!route.response) return sendAuthorizedRequest(route, input, async () => undefined);

    const body: unknown = await sendAuthorizedRequest(route, input, (response) => response.json());
    try {
      const result = parseResponseBody(route.response, body) as PartialResponse;
      if (result.skippedItems) onItemsSkipped?.();
      return result;
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      throw new ResponseSchemaError(`${route.method} ${route.path}`, error);
    }
  }

  return {
    request: (route, input) =>
      requestJson(route, input as RequestInput) as Promise<RouteResponse<typeof route>>,
    requestBytes: (route, input) =>
      sendAuthorizedRequest(
        route,
        input as RequestInput,
        async (response) => new Uint8Array(await response.arrayBuffer()),
      ),
  };
}
