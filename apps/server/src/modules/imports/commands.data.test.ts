import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getTestDataPath } from '@guide/core/test/test-data';
import { getDatasetDirectory } from '@guide/dataset/test';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { copyDatabase } from '../../../test';

const ZONES_FILE = getTestDataPath('imports/parking-zones-2018.json');
const CAMERA_LIST_FILE = getTestDataPath('imports/speed-cameras-windows-1250.csv');
const IGO_FILE = getTestDataPath('imports/speedcam.txt');

const testDatabase = await copyDatabase('template1');
afterAll(() => testDatabase.drop());

function runScript(scriptName: string, scriptArguments: string[], databaseUrl = testDatabase.url) {
  return promisify(execFile)('npm', ['run', '-s', scriptName, '--', ...scriptArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    maxBuffer: Infinity,
  });
}

async function runDryRun(...scriptArguments: string[]) {
  const { stdout, stderr } = await runScript('data:import', [...scriptArguments, '--dry-run'], '');
  return {
    records: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    stderr,
  };
}

beforeAll(async () => {
  await runScript('data:load', [await getDatasetDirectory('budapest')]);
});

it("imports the national operator's zones idempotently", async () => {
  const { records, stderr } = await runDryRun('parking-zones', ZONES_FILE);
  expect(stderr).toMatch(/^file: warning: .* stay unknown without --data-date\n$/);
  expect(records.filter((zone) => zone.paidPeriods)).toHaveLength(17);
  expect(records.flatMap((zone) => zone.polygon.coordinates)).toHaveLength(584);

  expect((await runScript('data:import', ['parking-zones', ZONES_FILE])).stdout).toContain(
    '191 created',
  );
  expect((await runScript('data:import', ['parking-zones', ZONES_FILE])).stdout).toContain(
    '191 unchanged',
  );
});

it('imports the published camera list, and reports its three invalid rows', async () => {
  await expect(runDryRun('speed-cameras', CAMERA_LIST_FILE)).rejects.toThrow(
    /--encoding.*windows-1250/,
  );

  const scriptArguments = ['speed-cameras', CAMERA_LIST_FILE, '--encoding', 'windows-1250'];
  const { records } = await runDryRun(...scriptArguments);
  expect(records).toHaveLength(318);
  expect(records.map((camera) => camera.settlement)).toContain('Győr');

  const { stderr } = await runScript('data:import', scriptArguments);
  expect(stderr).toContain('row 130: skipped: duplicate of row 129');
  expect(stderr.match(/row \d+(?=: error)/g)).toEqual(['row 30', 'row 102', 'row 103']);
});

it('reads the fixed cameras of an iGO file, and imports none outside the coverage', async () => {
  const { records, stderr } = await runDryRun('speed-cameras', IGO_FILE);
  expect(records).toHaveLength(40);
  expect(records.filter((camera) => 'subtype' in camera)).toHaveLength(25);
  expect(records.filter((camera) => 'heading' in camera)).toHaveLength(15);
  expect(stderr.match(/is unsupported/g)).toHaveLength(55);

  await expect(runScript('data:import', ['speed-cameras', IGO_FILE])).rejects.toThrow('coverage');
});
