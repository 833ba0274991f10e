import { getTestDataPath } from '@guide/core/test/test-data';
import { getDatasetDirectory } from '@guide/dataset/test';
import { expect, it } from 'vitest';
import { runReplayCommand } from '../../test/replay-command';
import { listTraceFiles } from './replay-files';

/** The bounds are the figures in docs/figures.md, with a margin of about one failure each. */
const SUITES = [
  { suite: 'city', dataset: 'budapest', maxFalsePer100Km: 0.15, maxWrongRoadPercent: 0.1 },
  { suite: 'country', dataset: 'hungary', maxFalsePer100Km: 0.1, maxWrongRoadPercent: 0.02 },
  { suite: 'recorded', dataset: 'recorded', maxFalsePer100Km: 0.6, maxWrongRoadPercent: 0.8 },
] as const;

it.each(SUITES)(
  'keeps its accuracy on the $suite drives',
  async ({ suite, dataset, ...bounds }) => {
    const suiteDirectory = getTestDataPath(`drives/${suite}`);
    const traceFiles = await listTraceFiles(suiteDirectory);
    const options = [
      '--dataset-directory',
      await getDatasetDirectory(dataset),
      '--built-up-mode=off',
    ];

    const { stdout } = await runReplayCommand([...options, ...traceFiles]).pipe(process.execPath, [
      getTestDataPath('../tools/score-drives.mjs'),
      suiteDirectory,
    ]);
    console.info(suite, stdout);
    const score = JSON.parse(stdout);

    expect(score.missedPercent).toBeLessThanOrEqual(0.2);
    expect(score.onTimePercent).toBeGreaterThanOrEqual(99.6);
    expect(score.falseAlertsPer100Km).toBeLessThanOrEqual(bounds.maxFalsePer100Km);
    expect(score.wrongRoadPercent).toBeLessThanOrEqual(bounds.maxWrongRoadPercent);
    expect(Math.abs(score.medianLeadRatio - 1)).toBeLessThanOrEqual(0.05);
    expect(Math.abs(score.medianLagMeters)).toBeLessThanOrEqual(1.5);
  },
);
