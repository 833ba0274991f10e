import { z } from 'zod';
import { defineRoute } from './api';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that this instance reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getWebsiteSettings: defineRoute({
    method: 'GET',
    path: '/website-settings',
    summary: 'Get the settings that the website needs',
    access: 'public',
    response: z.object({ mapStyleUrl: z.string(), operatorContact: z.string() }).partial(),
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  }),
};
