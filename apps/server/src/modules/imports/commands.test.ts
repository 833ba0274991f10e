import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createImportCommand } from './commands';

it('runs without a database when npm has consumed --dry-run, and prints errors last', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'import-'));
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    vi.restoreAllMocks();
    await rm(directory, { recursive: true });
  });
  const filePath = path.join(directory, 'car-parks.csv');
  await writeFile(filePath, 'name,lat,lon\nInvalid,north,19\nDepot,47.5,19\nDepot,47.5,19');
  vi.stubEnv('DATABASE_URL', '');
  vi.stubEnv('npm_config_dry_run', 'true');
  const outputLines: string[] = [];
  for (const method of ['log', 'error'] as const)
    vi.spyOn(console, method).mockImplementation((line) => outputLines.push(line));

  await createImportCommand().parseAsync(['car-parks', filePath], { from: 'user' });

  expect(outputLines).toEqual(
    ['row 4: skipped', 'row 2: error', '"name":"Depot"'].map((text) =>
      expect.stringContaining(text),
    ),
  );
});
