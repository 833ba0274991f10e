import { offsetCoordinates } from '@guide/core/geo';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { addSubscription } from '@guide/server/data';
import {
  formatLine,
  formatPoint,
  formatPostOffset,
  formatPublication,
  runSourcePolls,
  startSourceServer,
  startTestServer,
} from '@guide/server/test';
import { simulateRoute } from '@guide/streets/test';
import { afterAll, expect, test } from 'vitest';
import { getSpokenTexts, streetFile } from '../../../../test/drive/drive-test-support';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';

const server = await startTestServer();
const publisher = await startSourceServer();
afterAll(() => Promise.all([server.stopServer(), publisher.stopServer()]));
publisher.setContent(formatPublication(formatTimestamp(server.clock.getTimeMs()), {}));
await addSubscription(
  { recordType: 'road-events', name: 'Útinform', url: publisher.url },
  server.context,
);

const getPosition = (meters: number) => offsetCoordinates({ lat: 47.2, lon: 19.5 }, 0, meters);

async function publish(situations: Parameters<typeof formatPublication>[1]): Promise<void> {
  server.clock.advanceTime(5 * MINUTE_MS);
  publisher.setContent(formatPublication(formatTimestamp(server.clock.getTimeMs()), situations));
  await runSourcePolls(server);
}

async function launchSynchronizedApp(): Promise<TestDevice> {
  const device = createTestDevice({
    apiUrl: server.url,
    clock: server.clock,
    bundle: { streetFile },
  });
  await (await device.launchApp()).sync.runAllTasks();
  return device;
}

async function driveTo(device: TestDevice, endMeters: number): Promise<string[]> {
  await device.runtime.drive.startDrive();
  await device.playDrive(simulateRoute([0, endMeters].map(getPosition)));
  return getSpokenTexts(device);
}

test('an accident at a kilometre post is announced as approximate, until a publication omits it', async () => {
  await publish({
    accident: {
      location: formatPostOffset({ post: getPosition(1000), meters: 300, roadNumber: 'M7' }),
    },
  });
  expect(await driveTo(await launchSynchronizedApp(), 1000)).toEqual([
    'Accident in 450 metres on the M7. The position is approximate.',
  ]);
  await publish({});
  expect(await driveTo(await launchSynchronizedApp(), 1000)).toEqual([]);
});

test('a long jam is announced once', async () => {
  await publish({
    jam: {
      type: 'AbnormalTraffic',
      location: formatLine([1000, 3100, 3500].map(getPosition), 'aligned'),
    },
  });
  expect(await driveTo(await launchSynchronizedApp(), 3200)).toEqual([
    'Traffic jam in 450 metres.',
  ]);
});

test('a phone that has been offline for hours does not announce an accident without an end', async () => {
  await publish({ accident: { location: formatPoint(getPosition(1000)) } });
  const device = await launchSynchronizedApp();
  device.network.setMode('offline');
  server.clock.advanceTime(4 * HOUR_MS);
  expect(await driveTo(device, 1000)).toEqual([]);
});
