import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** The least privileged caller that a route accepts. Handlers check ownership themselves. */
export type AccessRule = 'public' | 'member' | 'moderator';

/** The contract of one route. The server, its OpenAPI document and the clients derive from it. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`, with `:name` for each property of `params`. */
  path: string;
  summary: string;
  access: AccessRule;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON body of a successful response. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  responseMediaType?: string;
  /** The first entry is the default. Omitted: 200, or 204 for a route without a response body. */
  successStatuses?: readonly number[];
  maxBodyBytes?: number;
  /** Also serves an app whose version is below `MIN_APP_VERSION`. */
  allowsOutdatedApp?: boolean;
}

type InputName = 'params' | 'query' | 'body';

export type RouteInput<TRoute extends RouteDefinition> = {
  [Name in InputName & keyof TRoute]: z.input<TRoute[Name]>;
};

export interface PartialResponse {
  /** The unparsed list items that this build's schema rejected. Absent when there are none. */
  skippedItems?: unknown[];
}

export type RouteResponse<TRoute extends RouteDefinition> = TRoute extends { response: z.ZodType }
  ? z.output<TRoute['response']> & PartialResponse
  : void;

export function defineRoute<const TRoute extends RouteDefinition>(route: TRoute): TRoute {
  return route;
}

export function getDefaultStatus(route: RouteDefinition): number {
  return route.successStatuses?.[0] ?? (route.response || route.responseMediaType ? 200 : 204);
}

export function getSuccessStatuses(route: RouteDefinition): readonly number[] {
  return route.successStatuses ?? [getDefaultStatus(route)];
}
