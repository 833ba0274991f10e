import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { SUBMISSION_TYPES } from '@guide/core/submissions';
import { afterAll, expect, it } from 'vitest';
import { approveSubmission, loadSampleDataset, startTestServer } from '../../test';
import { seedDemoContent } from './seed-demo-content';

const server = await startTestServer();
afterAll(() => server.stopServer());

it('queues one approvable item of each type, once', async () => {
  const moderator = await server.createMember({ role: 'moderator' });
  const listQueue = () => moderator.api.request(moderationRoutes.listQueue, { query: {} });
  await loadSampleDataset(server);
  await seedDemoContent(server.context);

  const { items, counts } = await listQueue();
  expect(counts).toEqual(Object.fromEntries(SUBMISSION_TYPES.map((type) => [type, 1])));

  for (const { id } of items) await approveSubmission(moderator, id);
  await seedDemoContent(server.context);
  expect((await listQueue()).items).toEqual([]);
});
