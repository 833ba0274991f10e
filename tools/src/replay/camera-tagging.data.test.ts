import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getTestDataPath } from '@guide/core/test/test-data';
import { readDataset } from '@guide/dataset';
import { buildDataset } from '@guide/dataset/build';
import { expect, it, onTestFinished } from 'vitest';
import { readStreetNetwork, readTraceEvents, readTraceFile } from './replay-files';
import { replayTrace } from './replay-trace';

async function buildExtract(dataPath: string): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dataset-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await buildDataset({ osmFile: getTestDataPath(dataPath), outputDirectory });
  return outputDirectory;
}

async function replayDrive(extractName: string, traceName: string) {
  const directory = await buildExtract(`regressions/${extractName}.osm`);
  const traceFile = getTestDataPath(`regressions/${traceName}.gpx`);
  const records = [
    ...replayTrace({
      traceName,
      fixes: await readTraceFile(traceFile),
      events: await readTraceEvents(traceFile, directory),
      network: await readStreetNetwork(directory),
      isBuiltUpModeEnabled: true,
    }),
  ];
  return {
    alerts: records.filter(({ type }) => type === 'alert'),
    limitsKmh: [...new Set(records.map(({ speedLimitKmh }) => speedLimitKmh))],
  };
}

it.each<[string, string, object[], number[]]>([
  ['camera-at-overpass', 'drive-east', [{ speedLimitKmh: 130, street: 'M98' }], [130]],
  ['camera-at-overpass', 'drive-bridge', [], [60]],
  ['enforcement-direction', 'drive-east', [{ speedLimitKmh: 60 }], [90, 60]],
  ['enforcement-direction', 'drive-west', [], [90]],
  ['enforcement-device', 'drive-east', [{ eventId: 'node/6', speedLimitKmh: 90 }], [90]],
  ['conditional-limit', 'drive-east', [{ speedLimitKmh: 40, isLimitAssumed: false }], [40]],
  ['implicit-limit', 'drive-slow', [], [20]],
  ['camera-per-lane', 'drive-east', [{ mergedEventIds: [expect.any(String)] }], [70]],
])('replays %s with %s', async (extractName, traceName, alerts, limitsKmh) => {
  expect(await replayDrive(extractName, traceName)).toMatchObject({ alerts, limitsKmh });
});

it("reads Liechtenstein's enforcement relations", async () => {
  const { speedCameras } = await readDataset(await buildExtract('osm/liechtenstein.osm.pbf'));
  const ruleById = Object.fromEntries(
    speedCameras.map(({ sourceId, subtype, heading, speedLimit }) => [
      String(sourceId),
      { subtype, heading, speedLimit },
    ]),
  );

  // Each expected heading is that from the relation's `from` node to its `to` node.
  expect(ruleById).toEqual({
    'node/452384664': { subtype: 'redLight', heading: expect.closeTo(187, -1) },
    'node/452384665': {
      subtype: 'speedAndRedLight',
      heading: expect.closeTo(7, -1),
      speedLimit: 50,
    },
    'node/5357811368': { heading: expect.closeTo(57, -1) },
    'node/10811342088': { heading: expect.closeTo(175, -1), speedLimit: 50 },
    'node/8752526435': { speedLimit: 50 },
  });
});
