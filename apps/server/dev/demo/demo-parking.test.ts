import { expect, it, onTestFinished } from 'vitest';
import { readFeedSnapshot } from '../../src/infrastructure/feeds';
import { parkingZoneFeed } from '../../src/modules/parking';
import { placeFeed } from '../../src/modules/places';
import { loadSampleDataset, startTestServer } from '../../test';
import { seedDemoParking } from './demo-parking';

it('seeds over 500 sample car parks and one zone Z1, idempotently', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stopServer());
  const { database, context } = server;
  await loadSampleDataset(server);

  await seedDemoParking(context);
  const snapshot = await readFeedSnapshot(database, placeFeed);
  await seedDemoParking(context);

  const carParks = snapshot.upserts.filter(
    (place) => place.isSample && place.address && place.hours && place.carPark?.tariffPerHour,
  );
  expect(carParks.length).toBeGreaterThan(500);
  expect(new Set(carParks.map((place) => place.discountPercent))).toEqual(new Set([15, undefined]));
  expect((await readFeedSnapshot(database, placeFeed)).revision).toBe(snapshot.revision);
  const { upserts: zones } = await readFeedSnapshot(database, parkingZoneFeed);
  expect(zones.filter(({ code }) => code === 'Z1')).toHaveLength(1);
});
