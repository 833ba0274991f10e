import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { FeedPage } from './feed-page';
import { fetchFeedChanges } from './fetch-feed-changes';
import { mergeFeedChanges } from './merge-feed-changes';

interface TestRecord {
  id: string;
  value: number;
}

const pageArbitrary = fc
  .record({
    isReset: fc.boolean(),
    valuesById: fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(fc.nat())),
  })
  .map(({ isReset, valuesById }) => ({
    isReset,
    upserts: Object.entries(valuesById).flatMap(([id, value]) =>
      value === null ? [] : { id, value },
    ),
    deletedIds: Object.keys(valuesById).filter((id) => valuesById[id] === null),
  }));

const indexById = (records: readonly TestRecord[]) =>
  new Map(records.map((record) => [record.id, record]));

test('the merged pages have the same effect as the pages applied one by one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(pageArbitrary, { minLength: 1 }), async (pageContents) => {
      const initialRecords: readonly TestRecord[] = [{ id: 'a', value: -1 }];
      const pages: FeedPage<TestRecord>[] = pageContents.map((contents, index) => ({
        ...contents,
        epoch: 'epoch',
        revision: index + 1,
        hasMore: index < pageContents.length - 1,
      }));

      const changes = await fetchFeedChanges(
        { epoch: 'epoch', revision: 0 },
        async (query) => pages[query.sinceRevision]!,
      );

      expect(changes.revision).toBe(pages.length);
      expect(indexById(mergeFeedChanges(initialRecords, changes))).toEqual(
        indexById(pages.reduce(mergeFeedChanges, initialRecords)),
      );
    }),
  );
});
