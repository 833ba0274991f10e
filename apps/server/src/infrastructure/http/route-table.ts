import {
  API_PREFIX,
  getSuccessStatuses,
  PROBLEM_MEDIA_TYPE,
  problemSchema,
  type RouteDefinition,
} from '@guide/core/api';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    definition?: RouteDefinition;
  }
}

export interface RouteTableEntry {
  method: string;
  url: string;
  /** Absent for a route that bypassed the router, and therefore has no access rule. */
  definition: RouteDefinition | undefined;
}

/** Returns a list that receives every API route that is added to `app` from now on. */
export function recordRouteTable(app: FastifyInstance): readonly RouteTableEntry[] {
  const routeTable: RouteTableEntry[] = [];
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method === 'HEAD' || !url.startsWith(API_PREFIX)) return;
    routeTable.push({ method: String(method), url, definition: config?.definition });
  });
  return routeTable;
}

function describeContent(mediaType: string, schema: z.ZodType) {
  return { content: { [mediaType]: { schema } } };
}

/** Translates a contract into the Fastify options that validate and document it. */
export function createRouteOptions(route: RouteDefinition): Omit<RouteOptions, 'handler'> {
  const successResponse = route.responseMediaType
    ? describeContent(route.responseMediaType, z.file())
    : (route.response ?? z.undefined());
  const successStatuses = getSuccessStatuses(route);
  return {
    method: route.method,
    url: API_PREFIX + route.path,
    bodyLimit: route.maxBodyBytes,
    config: { definition: route },
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}.`,
      tags: route.path.split('/').slice(1, 2),
      security: route.access === 'public' ? [] : [{ accessToken: [] }],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: {
        ...Object.fromEntries(successStatuses.map((status) => [status, successResponse])),
        default: describeContent(PROBLEM_MEDIA_TYPE, problemSchema),
      },
    },
  };
}
