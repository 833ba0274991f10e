import type { RoadEvent } from '@guide/core/road-events';
import { DAY_MS } from '@guide/core/time';
import { createTestEvent } from '@guide/streets/test';
import { expect, test } from 'vitest';
import {
  driveBetween,
  getSpokenTexts,
  startDrive,
} from '../../../../test/drive/drive-test-support';
import type { TestDevice } from '../../../../test/test-device';

const createReport = (overrides: Partial<RoadEvent>) =>
  createTestEvent([0, 1000], { isFixed: false, isReviewed: false, ...overrides });

/** Restarts the app after `delayMs`, approaches the event, and returns whether it was spoken. */
async function isSpokenOnNextDrive(device: TestDevice, delayMs: number, event?: RoadEvent) {
  const initialCount = getSpokenTexts(device).length;
  await device.runtime.drive.stopDrive();
  device.advanceClock(delayMs);
  device.device.setForeground(true);
  const { drive, publicData } = await device.launchApp();
  if (event) publicData.roadEvents.store.setState({ records: [event] });
  await drive.startDrive();
  await driveBetween(device, 500, 700);
  expect(drive.store.getState().driveState?.nextEvent).not.toBeNull();
  return getSpokenTexts(device).length > initialCount;
}

test.each<[string, string, Partial<RoadEvent>]>([
  ['Roadworks in 450 metres, Minta út.', 'en', { type: 'roadworks' }],
  ['Torlódás 450 méter múlva a Minta úton.', 'hu', { type: 'congestion' }],
  ['Stopped vehicle in 450 metres, Minta út.', 'en', { type: 'hazard', subtype: 'stoppedVehicle' }],
])('an event is spoken as "%s"', async (text, language, event) => {
  const device = await startDrive({ roadEvents: [createReport(event)] }, [language]);
  await driveBetween(device, 400, 700);
  expect(getSpokenTexts(device)).toEqual([text]);
});

test.each<[Partial<RoadEvent>, boolean[]]>([
  [{ type: 'roadworks' }, [true, false, false, true, false]],
  [{ type: 'hazard', subtype: 'pothole' }, [true, false, false, true, false]],
  [{ type: 'hazard', subtype: 'ice' }, [true, true, true, true, true]],
])('%o is shown on days 0, 1, 6, 7 and 8, and spoken on %j', async (event, expectedResults) => {
  const device = await startDrive({ roadEvents: [createReport(event)] });
  const results = [];
  for (const dayCount of [0, 1, 5, 1, 1])
    results.push(await isSpokenOnNextDrive(device, dayCount * DAY_MS));
  expect(results).toEqual(expectedResults);
});

test('roadworks are spoken again after a change or a muted pass, but not after a confirmation', async () => {
  const event = createReport({ type: 'roadworks' });
  const device = await startDrive({ roadEvents: [event] });
  await device.runtime.drive.settings.updateState({ isVoiceEnabled: false });
  await driveBetween(device, 500, 700);
  await device.runtime.drive.settings.updateState({ isVoiceEnabled: true });

  expect(await isSpokenOnNextDrive(device, DAY_MS)).toBe(true);
  expect(await isSpokenOnNextDrive(device, DAY_MS, { ...event, confirmations: 1 })).toBe(false);
  expect(await isSpokenOnNextDrive(device, DAY_MS, { ...event, note: 'One lane' })).toBe(true);
});
