import { cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { coordinatesSchema } from '@guide/core/geo';
import type { SimulatorSettings } from '@guide/mobile/simulator-settings';
import { writeBundle } from '../src/bundle/write-bundle';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from './expo-cli';

const SAMPLE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'data');
const MAP_WORKER_FILE_NAMES = ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs'];
const POSITION_LABELS = {
  demoDriveStart: 'Demo start',
  insideZoneZ1: 'Zone Z1',
  nearBoundaryOfZ1AndZ2: 'Zone boundary',
  outsideZones: 'No zone',
  farFromPlaces: 'Outskirts',
  outsideCoverage: 'Abroad',
};

interface PublicDirectoryOptions extends Pick<
  SimulatorSettings,
  'apiUrl' | 'pushMessagesUrl' | 'links' | 'demoEmails'
> {
  outputDirectory: string;
  datasetDirectory: string;
  databaseUrl: string;
}

async function readPositions(): Promise<Pick<SimulatorSettings, 'initialPosition' | 'positions'>> {
  const json = await readFile(path.join(SAMPLE_DIRECTORY, 'positions.json'), 'utf8');
  const positionsByName = JSON.parse(json) as Record<string, unknown>;
  return {
    initialPosition: coordinatesSchema.parse(positionsByName.demoDriveStart),
    positions: Object.entries(POSITION_LABELS).map(([name, label]) => ({
      ...coordinatesSchema.parse(positionsByName[name]),
      label,
    })),
  };
}

/** Writes the files that the dev entry fetches at run time, so that its bundle depends on none. */
export async function writePublicDirectory({
  outputDirectory,
  datasetDirectory,
  databaseUrl,
  ...serviceSettings
}: PublicDirectoryOptions): Promise<void> {
  const resolveOutput = (...segments: string[]) => path.join(outputDirectory, ...segments);
  const { isSample } = await writeBundle({
    datasetDirectory,
    databaseUrl,
    outputDirectory: resolveOutput('dataset'),
    allowSample: true,
  });

  const settings: SimulatorSettings = {
    ...serviceSettings,
    ...(await readPositions()),
    isSampleDataset: isSample,
  };
  await writeFile(resolveOutput('settings.json'), JSON.stringify(settings));
  await cp(path.join(SAMPLE_DIRECTORY, 'demo-drive.gpx'), resolveOutput('demo-drive.gpx'));
  await cp(path.join(APP_DIRECTORY, 'assets/icon.png'), resolveOutput('icon.png'));

  const appRequire = createRequire(path.join(APP_DIRECTORY, 'package.json'));
  for (const fileName of MAP_WORKER_FILE_NAMES) {
    await cp(
      appRequire.resolve(`maplibre-gl/dist/${fileName}`),
      resolveOutput('vendor/maplibre', fileName),
    );
  }
}
