export { api, outdatedPagePromise } from './api-client';
export { createQueryClient } from './query-client';
export { datasetQuery, sessionQuery, setSessionUser, websiteSettingsQuery } from './shared-queries';
