import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { extractListing, type Place } from '@guide/core/places';
import { HOUR_MS } from '@guide/core/time';
import { afterAll, expect, test } from 'vitest';
import positions from '../../../../../data/positions.json';
import {
  loadSampleDataset,
  runSourcePolls,
  startSourceServer,
  startTestServer,
} from '../../../test';
import { readFeedSnapshot } from '../../infrastructure/feeds';
import { placeFeed } from '../places';
import { listSourceStatuses } from './source-store';
import { addSubscription, removeSource } from './subscriptions';

const server = await startTestServer();
const publisher = await startSourceServer();
afterAll(() => Promise.all([server.stopServer(), publisher.stopServer()]));
await loadSampleDataset(server);

const EVENTS = [
  'SUMMARY:A\nDTSTART:20270320T100000\nGEO:47.51;19.04\nLOCATION:Budapest\\, Hajós u. 15.',
  'SUMMARY:B\nDTSTART:20270320T100000\nLOCATION:Minta Klub\\, 1065 Budapest\\, Hajós u. 15.',
  'SUMMARY:C\nDTSTART:20270320T100000\nRRULE:FREQ=WEEKLY;COUNT=2\nLOCATION:Nagyterem',
  'SUMMARY:D\nDTSTART:20270320T100000\nLOCATION:Budapest\\, Országház',
  'SUMMARY:Ended\nDTSTART:20270301T100000',
  'SUMMARY:Abroad\nDTSTART:20270320T100000\nGEO:48.2082;16.3738',
  'SUMMARY:Foreign address\nDTSTART:20270320T100000\nLOCATION:Bécs\\, Ausztria',
];

function formatCalendar(events: string[]): string {
  return `BEGIN:VCALENDAR\n${events.map((event) => `BEGIN:VEVENT\n${event}\nEND:VEVENT\n`).join('')}END:VCALENDAR`;
}

async function readEvents() {
  const { revision, upserts } = await readFeedSnapshot(server.database, placeFeed);
  const events = upserts.filter(({ event }) => event);
  return {
    revision,
    events: events.sort((first, second) => first.name.localeCompare(second.name)),
  };
}

function listApproximateAddresses(places: Place[]): string[] {
  return places.filter(({ event }) => event?.isPositionApproximate).map(({ address }) => address);
}

async function pollContent(content: string) {
  publisher.setContent(content);
  server.clock.advanceTime(HOUR_MS);
  await runSourcePolls(server);
  return readEvents();
}

test('a calendar subscription locates, keeps and retires its events', async () => {
  const source = { recordType: 'events', name: 'Minta Klub' } as const;
  publisher.setContent(formatCalendar(EVENTS));
  await addSubscription(
    { ...source, url: publisher.url, defaults: { kind: 'cycling', lat: '47.49', lon: '19.06' } },
    server.context,
  );
  const { revision, events } = await readEvents();
  expect(events).toMatchObject([
    {
      name: 'A',
      category: 'cycling',
      lat: 47.51,
      event: { kind: 'cycling', startAt: '2027-03-20T09:00:00.000Z' },
    },
    { name: 'B', lat: expect.closeTo(positions.insideZoneZ1.lat, 3) },
    { name: 'C', lat: 47.49, lon: 19.06 },
    { name: 'C', lat: 47.49, lon: 19.06 },
    { name: 'D', lat: 47.5071, lon: 19.046 },
  ]);
  expect(listApproximateAddresses(events)).toEqual(['Nagyterem', 'Nagyterem']);

  expect(await pollContent(formatCalendar(EVENTS).slice(0, 100))).toEqual({ revision, events });
  expect(await listSourceStatuses(server.database, server.clock)).toMatchObject([
    {
      state: 'failing',
      summary: { importedCount: 5, skippedCount: 3 },
      lastFailure: { code: 'invalid-content' },
    },
  ]);

  expect(await pollContent(formatCalendar(EVENTS.slice(1)))).toEqual({
    revision: revision + 1,
    events: events.slice(1),
  });
  await removeSource(source, server);
  expect((await readEvents()).events).toEqual([]);
});

test('an event at an unknown venue is approximate, until a moderator moves it', async () => {
  publisher.setContent(
    formatCalendar([
      'SUMMARY:Away\nDTSTART:20270320T100000\nLOCATION:Milánó\\, San Siro',
      'SUMMARY:Home\nDTSTART:20270320T100000\nLOCATION:Budapest\\, Groupama Aréna',
    ]),
  );
  await addSubscription(
    {
      recordType: 'events',
      name: 'Matches',
      url: publisher.url,
      defaults: { lat: '47.49', lon: '19.06' },
    },
    server.context,
  );
  const { events } = await readEvents();
  expect(listApproximateAddresses(events)).toEqual([
    'Milánó, San Siro',
    'Budapest, Groupama Aréna',
  ]);

  const moderator = await server.createMember({ role: 'moderator' });
  for (const place of events) {
    await moderator.api.request(placeModerationRoutes.savePlace, {
      params: { id: place.id },
      body: {
        ...extractListing(place),
        event: place.event,
        ...(place.name === 'Home' && { lat: 47.5 }),
      },
    });
  }
  expect(listApproximateAddresses((await readEvents()).events)).toEqual(['Milánó, San Siro']);
});
