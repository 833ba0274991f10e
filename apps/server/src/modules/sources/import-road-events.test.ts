import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { roadEventSchema } from '@guide/core/road-events';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase, formatPoint, formatPublication } from '../../../test';
import { createImportCommand } from '../imports';
import { importRoadEventFile } from './import-road-events';

const location = formatPoint({ lat: 47.5, lon: 19 }, 90);
const directory = await mkdtemp(path.join(tmpdir(), 'road-events-'));
afterAll(() => rm(directory, { recursive: true }));

async function importPublication(
  day: string,
  situations: Parameters<typeof formatPublication>[1],
  ...options: string[]
) {
  const filePath = path.join(directory, `${day}.xml`);
  await writeFile(filePath, formatPublication(`${day}T10:00:00Z`, situations));
  const output = { log: '', error: '' };
  for (const method of ['log', 'error'] as const)
    vi.spyOn(console, method).mockImplementation((line) => (output[method] += `${line}\n`));
  await createImportCommand({ 'road-events': importRoadEventFile }).parseAsync(
    ['road-events', filePath, ...options],
    { from: 'user' },
  );
  return output;
}

it('prints an ended event in the form of the feed, and what was skipped, in a dry run', async () => {
  const situations = {
    first: { location, end: '2027-01-02T00:00:00Z' },
    second: { location, type: 'AuthorityOperation' },
  };
  const { log, error } = await importPublication('2027-01-03', situations, '--dry-run');
  expect(roadEventSchema.parse(JSON.parse(log))).toMatchObject({
    type: 'accident',
    source: 'MINTA',
    lat: 47.5,
    heading: 90,
  });
  expect(error).toMatch(
    /situation second: skipped: AuthorityOperation.*2 situations, 2 records.*1 {2}accident/s,
  );
});

it("continues a publisher's source under any file name, and needs --force for an older file", async () => {
  const database = await createTestDatabase();
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await database.drop();
  });
  vi.stubEnv('DATABASE_URL', database.url);
  expect((await importPublication('2026-01-02', { first: { location } })).log).toContain(
    '1 new or changed',
  );
  expect((await importPublication('2026-01-03', {})).log).toContain('1 ended');
  await expect(importPublication('2026-01-02', { first: { location } })).rejects.toThrow('--force');
  expect((await importPublication('2026-01-02', { first: { location } }, '--force')).log).toContain(
    '1 new or changed',
  );
});
