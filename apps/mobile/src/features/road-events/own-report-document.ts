import type { ApiClient } from '@guide/core/api';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { itemVersionsSchema } from '@guide/core/schemas';
import { z } from 'zod';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { openMemberDocument } from '../../sync/member-document';

/** `versions` stays empty: a report that a server restore has lost is too old to send again. */
export async function fetchOwnReports(api: ApiClient) {
  return { ...(await api.request(roadEventRoutes.listOwnEvents, {})), versions: {} };
}

/** Keeps the member's reports, so that they are recognized offline. Its one change is a withdrawal. */
export function openOwnReportDocument(
  context: RuntimeContext,
  onWithdrawn: (reportId: string, api: ApiClient) => Promise<void>,
) {
  return openMemberDocument(context, {
    name: 'road-event-withdrawal',
    valueSchema: roadEventRoutes.listOwnEvents.response.extend({ versions: itemVersionsSchema }),
    changeSchema: z.object({ id: z.string() }),
    defaultValue: { events: [], versions: {} },
    fetchValue: fetchOwnReports,
    async sendChange(params, api) {
      await api.request(roadEventRoutes.withdrawReport, { params });
      await onWithdrawn(params.id, api);
      return fetchOwnReports(api);
    },
    createChange: () => undefined,
  });
}
