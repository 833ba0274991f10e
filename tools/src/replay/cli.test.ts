import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { LocationFix } from '@guide/core/geo';
import {
  convertToCoordinates,
  createTestRoad,
  encodeTestRoads,
  simulateDrive,
} from '@guide/streets/test';
import { expect, it, onTestFinished } from 'vitest';
import { runReplayCommand } from '../../test/replay-command';
import { readEventsFile, readStreetNetwork, readTraceEvents } from './replay-files';

const ROAD_PATH = '0,0 0,900';
const FIXES = simulateDrive(ROAD_PATH);
const STREET_FILE = encodeTestRoads([createTestRoad(ROAD_PATH, { name: 'Fő utca' })]);
const EVENT = { id: 'e1', type: 'police', ...convertToCoordinates([0, 800]), heading: null };

function formatTrack(fixes: LocationFix[]): string {
  const points = fixes.map(
    ({ lat, lon, timestampMs }) =>
      `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(timestampMs).toISOString()}</time></trkpt>`,
  );
  return `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

async function writeInputFiles(overrides: Record<string, string | Uint8Array> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'replay-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const files = {
    'streets.bin': STREET_FILE,
    'drive.gpx': formatTrack(FIXES),
    'drive.events.json': JSON.stringify([EVENT]),
    ...overrides,
  };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), content);
  }
  return { directory, traceFile: path.join(directory, 'drive.gpx') };
}

it('prints a match for each fix, and the alerts for the events beside the trace', async () => {
  const { directory, traceFile } = await writeInputFiles();
  const { stdout } = await runReplayCommand(['--dataset-directory', directory, traceFile]);
  const records = stdout.split('\n').map((line) => JSON.parse(line));

  expect(records).toHaveLength(FIXES.length + 1);
  expect(records[0]).toMatchObject({
    type: 'match',
    trace: 'drive.gpx',
    time: '2027-01-01T08:00:00Z',
    lon: 19.05,
  });
  expect(records.filter(({ type }) => type === 'alert')).toMatchObject([
    { eventId: 'e1', street: 'Fő utca' },
  ]);
});

it('learns from the earlier tracks with --learn-turns, and prints a notice as its own type', async () => {
  const { directory, traceFile } = await writeInputFiles({
    'streets.bin': encodeTestRoads([
      createTestRoad('0,0 0,600 0,900'),
      createTestRoad('0,600 250,600'),
    ]),
    'drive.gpx': formatTrack(simulateDrive('0,0 0,600 250,600', { speedKmh: 30 })),
    'drive.events.json': JSON.stringify([
      { id: 'e1', type: 'accident', ...convertToCoordinates([50, 600]) },
    ]),
  });
  const options = ['--dataset-directory', directory, '--learn-turns'];
  const { stdout } = await runReplayCommand([...options, traceFile, traceFile, traceFile]);
  const records = stdout
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter(({ type }) => type !== 'match');

  expect(records.map(({ type, distanceMeters }) => [type, distanceMeters >= 80])).toEqual([
    ['alert', false],
    ['alert', true],
    ['notice', true],
    ['alert', true],
  ]);
});

it("uses the dataset's cameras for a trace without an events file", async () => {
  const camera = { type: 'speedcam', lat: 47.5, lon: 19.05, street: 'Fő utca' };
  const { directory } = await writeInputFiles({
    'speed-cameras.json': JSON.stringify([{ ...camera, sourceId: 'node/7' }]),
  });
  expect(await readTraceEvents(path.join(directory, 'phone.gpx'), directory)).toMatchObject([
    { ...camera, id: 'node/7', status: 'active' },
  ]);
});

it('fails with one line that names a malformed trace', async () => {
  const { directory, traceFile } = await writeInputFiles({ 'drive.gpx': '<kml></kml>' });
  await expect(
    runReplayCommand(['--dataset-directory', directory, traceFile]),
  ).rejects.toMatchObject({
    exitCode: 1,
    stderr: `${traceFile}: the root element must be <gpx>`,
  });
});

it('names the file and field of an invalid event', async () => {
  const { directory } = await writeInputFiles({
    'bad.json': JSON.stringify([{ ...EVENT, lat: 91 }]),
  });
  await expect(readEventsFile(path.join(directory, 'bad.json'))).rejects.toThrow(
    /bad\.json.*0\.lat/,
  );
});

it('names a truncated street file', async () => {
  const { directory } = await writeInputFiles({ 'streets.bin': STREET_FILE.subarray(0, -1) });
  await expect(readStreetNetwork(directory)).rejects.toThrow(
    /streets\.bin: street file is truncated/,
  );
});
