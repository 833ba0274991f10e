import { afterAll, expect, test } from 'vitest';
import { simulateCommunity } from './community-simulation';
import { loadSampleDataset } from './load-sample-dataset';
import { startTestServer } from './test-server';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);

// A fifth of the size that the benchmark `community` runs.
test('95% of the true events outlast two hours of hostile votes, and one undo repairs the rest', async () => {
  const options = { seed: 1, eventCount: 400, honestCount: 200, hostileCount: 4 };
  const { unmoderated, ...result } = await simulateCommunity(server, options);

  expect(unmoderated.survivalPercent).toBeGreaterThanOrEqual(95);
  // The attack is effective: any three of the mailboxes end 10 events.
  expect(unmoderated.survivalPercent).toBeLessThanOrEqual(97.5);
  expect(result.hostileVoteCount).toBeGreaterThan(75);
  expect(unmoderated.falseEventCount).toBe(5 * options.hostileCount);
  // An honest member can also report three closures on their first day.
  expect(result.flaggedHonestCount).toBeLessThanOrEqual(0.01 * options.honestCount);
  expect(result).toMatchObject({
    flaggedHostileCount: 4,
    afterUndo: { survivalPercent: 100, falseEventCount: 0 },
  });
}, 120_000);
