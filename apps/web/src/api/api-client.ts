import { createApiClient } from '@guide/core/api';

let notifyItemsSkipped: () => void;

/** Resolves at the first response with skipped items: the server was upgraded after page load. */
export const outdatedPagePromise = new Promise<void>((resolve) => (notifyItemsSkipped = resolve));

/** The browser adds the session cookie, so the client needs no tokens. */
export const api = createApiClient({
  baseUrl: '',
  fetch,
  onItemsSkipped: () => notifyItemsSkipped(),
});
