import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { getDistanceMeters } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { getTestDataPath } from '@guide/core/test/test-data';
import { parseGpx } from '@guide/streets/gpx';
import { expect, test } from '../fixtures';
import { getSpokenTexts, startDriveMode } from './drive-page';

test('a drive past a real Budapest camera speaks once and names the street', async ({
  app,
  server,
}) => {
  const { upserts: cameras } = await server.api.request(roadEventRoutes.listChanges, {
    query: { sinceRevision: 0 },
  });
  const { camera, fixes } = await findSingleCameraPass(cameras);
  await app.launch('/', { position: fixes[0] });
  await startDriveMode(app);

  await app.playDrive(fixes);

  expect(await getSpokenTexts(app)).toEqual([expect.stringContaining(camera.street)]);
});

/** Finds 60 s of a city drive with exactly one camera in range. */
async function findSingleCameraPass(cameras: RoadEvent[]) {
  const driveDirectory = getTestDataPath('drives/city');
  for (const fileName of (await readdir(driveDirectory)).filter((name) => name.endsWith('.gpx'))) {
    const drive = parseGpx(await readFile(path.join(driveDirectory, fileName), 'utf8'));
    for (const camera of cameras.filter(({ street, heading }) => street && heading === undefined)) {
      const passIndex = drive.findIndex((fix) => getDistanceMeters(fix, camera) < 6);
      const fixes = passIndex < 50 ? [] : drive.slice(passIndex - 50, passIndex + 10);
      const nearbyCameras = cameras.filter((other) =>
        fixes.some((fix) => getDistanceMeters(fix, other) < 700),
      );
      if (nearbyCameras.length === 1) return { camera, fixes };
    }
  }
  throw new Error(`No drive in ${driveDirectory} passes a single camera`);
}
