import type { ServerModule } from '../../server-module';
import { accountHooks } from './account-hooks';
import { requeuePushesJob, sendQueuedPushJob } from './push-queue';
import { readReceiptsJob } from './read-receipts-job';
import { registerPushRoutes } from './routes';

export { enqueuePush } from './push-queue';
export {
  countNewRecipients,
  listSubscribers,
  sendPush,
  sendPushToDevice,
  type PushContent,
} from './send-push';

export const pushModule: ServerModule = {
  routeGroups: [registerPushRoutes],
  jobs: [sendQueuedPushJob, requeuePushesJob, readReceiptsJob],
  ...accountHooks,
};
