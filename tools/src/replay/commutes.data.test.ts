import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getTestDataPath } from '@guide/core/test/test-data';
import { getDatasetDirectory } from '@guide/dataset/test';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { runReplayCommand } from '../../test/replay-command';
import { listTraceFiles } from './replay-files';

it('warns commuters in time, and seldom needlessly', async () => {
  const suiteDirectory = getTestDataPath('drives/commute');
  const options = ['--dataset-directory', await getDatasetDirectory('budapest'), '--learn-turns'];
  const outputs: string[] = [];
  for (const driverName of await readdir(suiteDirectory)) {
    const directory = path.join(suiteDirectory, driverName);
    const { stdout } = await runReplayCommand([
      ...options,
      `--events-file=${path.join(directory, 'events.json')}`,
      ...(await listTraceFiles(directory)),
    ]);
    outputs.push(stdout);
  }

  const { stdout } = await execa(
    process.execPath,
    [getTestDataPath('../tools/score-commutes.mjs'), suiteDirectory],
    { input: outputs.join('\n') },
  );
  console.info('commute', stdout);
  const score = JSON.parse(stdout);

  expect(score.shortPercent).toBeLessThanOrEqual(1.5);
  expect(score.noAlertPercent).toBeLessThanOrEqual(0.2);
  expect(score.unneededPercent).toBeLessThanOrEqual(2);
});
