import { fileURLToPath } from 'node:url';

// `src/` and the bundle's `dist/` are siblings, so these paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEBSITE_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));
