import { offsetCoordinates, type Coordinates, type LocationFix } from '@guide/core/geo';
import { expect, type AppDriver } from '../fixtures';

const SPEED_MPS = 17;

/** Returns one fix per second on the straight line through `target`. Negative offsets precede it. */
export function createStraightDrive(
  target: Coordinates,
  headingDegrees: number,
  [startOffsetMeters, endOffsetMeters]: [number, number],
): LocationFix[] {
  const fixCount = Math.ceil((endOffsetMeters - startOffsetMeters) / SPEED_MPS);
  return Array.from({ length: fixCount }, (_, index) => ({
    ...offsetCoordinates(target, headingDegrees, startOffsetMeters + index * SPEED_MPS),
    timestampMs: index * 1000,
    accuracyMeters: 5,
    headingDegrees,
    speedMps: SPEED_MPS,
  }));
}

/** Starts drive mode from the home map. */
export async function startDriveMode(app: AppDriver): Promise<void> {
  await app.page.getByRole('button', { name: 'Drive mode' }).click();
  await expect.poll(async () => (await app.getState('location')).driveNotification).not.toBeNull();
}

export async function getSpokenTexts(app: AppDriver): Promise<string[]> {
  return (await app.getState('audio')).announcements.map(({ text }) => text);
}
