import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { FeedPage, FeedQuery } from './feed-page';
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

describe('a skipped record', () => {
  const createPage = (contents: Partial<FeedPage<TestRecord>>): FeedPage<TestRecord> => ({
    epoch: 'epoch',
    revision: 2,
    isReset: false,
    upserts: [],
    deletedIds: [],
    hasMore: false,
    ...contents,
  });
  const incompleteCursor = { epoch: 'epoch', revision: 2, skippedByVersion: '1.1' };

  test('supersedes its version on an earlier page, and is not listed as deleted', async () => {
    const pages = [
      createPage({ revision: 1, upserts: [{ id: 'a', value: 1 }], hasMore: true }),
      createPage({ upserts: [{ id: 'b', value: 2 }], skippedItems: [{ id: 'a' }, null] }),
    ];

    expect(
      await fetchFeedChanges(null, async (query) => pages[query.sinceRevision]!, '1.1'),
    ).toEqual({
      ...incompleteCursor,
      isReset: true,
      upserts: [{ id: 'b', value: 2 }],
      deletedIds: [],
      skippedIds: ['a'],
    });
  });

  test.each([
    { appVersion: '1.1', sinceRevision: 2, skippedByVersion: '1.1' },
    { appVersion: '1.2', sinceRevision: 0, skippedByVersion: undefined },
  ])('makes version $appVersion read from revision $sinceRevision', async (expected) => {
    const queries: FeedQuery[] = [];

    const changes = await fetchFeedChanges(
      incompleteCursor,
      async (query) => {
        queries.push(query);
        return createPage({ isReset: query.sinceRevision === 0 });
      },
      expected.appVersion,
    );

    expect(queries).toMatchObject([{ sinceRevision: expected.sinceRevision }]);
    expect(changes.skippedByVersion).toBe(expected.skippedByVersion);
  });
});
