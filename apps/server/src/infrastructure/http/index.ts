export { createBulkReadHandler } from './bulk-read-handler';
export { createJsonStream } from './json-stream';
export type { LinkPreviewRoute } from './link-preview';
export { createNotFoundError, ProblemError } from './problems';
export type { Caller, Router } from './router';
