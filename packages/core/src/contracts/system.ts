import { z } from 'zod';
import { defineRoute } from './api';

const healthSchema = z.object({ status: z.literal('ok') });

export const systemRoutes = {
  getLiveness: defineRoute({
    method: 'GET',
    path: '/health/live',
    summary: 'Check liveness: this instance responds, with or without its database',
    access: 'public',
    response: healthSchema,
  }),
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check readiness: this instance reaches its database, and its feeds are current',
    access: 'public',
    response: healthSchema,
  }),
  getWebsiteSettings: defineRoute({
    method: 'GET',
    path: '/website-settings',
    summary: 'Get the settings that the website needs',
    access: 'public',
    response: z
      .object({
        mapStyleUrl: z.string(),
        operatorContact: z.string(),
        appStoreUrl: z.string(),
        playStoreUrl: z.string(),
      })
      .partial(),
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  }),
};
