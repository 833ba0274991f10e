import { readFile } from 'node:fs/promises';
import { getTestDataPath } from '@guide/core/test/test-data';
import { expect, it } from 'vitest';
import { parseEvents } from './parse-events';

it("reads every match of a football club's calendar", async () => {
  const bytes = await readFile(getTestDataPath('feeds/calendar-hu-ferencvaros.ics'));
  const { entries, issues } = await parseEvents({ bytes, dataDate: '2027-01-08' });
  expect([entries.length, issues]).toEqual([56, []]);
  expect(entries[0]?.record).toMatchObject({
    address: 'Wörgl, Sportzentrum',
    event: {
      kind: 'attraction',
      startAt: '2026-06-28T15:00:00.000Z',
      endAt: '2026-06-28T17:00:00.000Z',
    },
  });
});
