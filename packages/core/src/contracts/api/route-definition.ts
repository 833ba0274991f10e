import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** The least privileged caller that a route accepts. Handlers check ownership themselves. */
export type AccessRule = 'public' | 'member' | 'moderator';

/** The contract of one route. The server, its OpenAPI document and the clients derive from it. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`, with `:name` for each member of `params`. */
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
}

type InputName = 'params' | 'query' | 'body';

export type RouteInput<TRoute extends RouteDefinition> = {
  [Name in InputName & keyof TRoute]: z.input<TRoute[Name]>;
};

export type RouteResponse<TRoute extends RouteDefinition> = TRoute extends { response: z.ZodType }
  ? z.output<TRoute['response']>
  : void;

export function defineRoute<const TRoute extends RouteDefinition>(route: TRoute): TRoute {
  return route;
}
