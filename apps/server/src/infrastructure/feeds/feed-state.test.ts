import { fetchFeedChanges, mergeFeedChanges } from '@guide/core/feeds';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isResetRequired, type FeedEntry } from './feed-log';
import { advanceFeedState, createFeedState, serializeFeedPage } from './feed-state';

const changesArbitrary = fc.array(
  fc.record({ id: fc.nat(15).map(String), isDeleted: fc.boolean() }),
  { maxLength: 40, size: 'max' },
);

function keepLatestEntries(log: FeedEntry[]): FeedEntry[] {
  return log.filter(
    (entry) => entry === log.findLast((other) => other.recordId === entry.recordId),
  );
}

function listRecords(log: FeedEntry[]): { id: string }[] {
  return keepLatestEntries(log).flatMap((entry) =>
    entry.recordJson ? JSON.parse(entry.recordJson) : [],
  );
}

test('a client converges in bounded pages, from any cursor and with any pruned revision', async () => {
  await fc.assert(
    fc.asyncProperty(
      changesArbitrary,
      fc.nat(),
      fc.nat(),
      fc.integer({ min: 1, max: 100 }),
      async (changes, cursorSeed, prunedSeed, pageJsonLength) => {
        const log = changes.map(({ id, isDeleted }, index) => ({
          recordId: id,
          revision: index + 1,
          recordJson: isDeleted ? null : JSON.stringify({ id, index }),
        }));
        const head = {
          epoch: 'epoch',
          revision: log.length,
          prunedRevision: prunedSeed % (log.length + 1),
        };
        const state = createFeedState();
        for (const entry of log) {
          advanceFeedState(state, { ...head, revision: entry.revision, prunedRevision: 0 }, [
            entry,
          ]);
        }
        advanceFeedState(state, head, []);
        const cursor = { epoch: 'epoch', revision: cursorSeed % (log.length + 1) };

        const feedChanges = await fetchFeedChanges(cursor, async (query) => {
          const page = JSON.parse(
            serializeFeedPage(
              state,
              isResetRequired(query, head) ? 0 : query.sinceRevision,
              pageJsonLength,
            ),
          );
          const leadingRecords: object[] = page.upserts.slice(0, -1);
          const leadingJson = leadingRecords.map((record) => JSON.stringify(record)).join('');
          expect(leadingJson.length).toBeLessThan(pageJsonLength);
          return page;
        });

        expect(feedChanges.revision).toBe(head.revision);
        expect(mergeFeedChanges(listRecords(log.slice(0, cursor.revision)), feedChanges)).toEqual(
          listRecords(log),
        );
      },
    ),
    { numRuns: 300 },
  );
});
