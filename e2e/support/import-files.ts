import { getTestDataPath } from '@guide/core/test/test-data';
import { REPOSITORY_DIRECTORY } from '@guide/tools/dev';
import { execa } from 'execa';
import type { Backend } from './backend';

async function runImportCommand({ databaseUrl }: Backend['server'], ...cliArguments: string[]) {
  await execa('npm', ['run', 'data:import', '--', ...cliArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });
}

export function importOperatorZones(server: Backend['server']): Promise<void> {
  const zonesFile = getTestDataPath('imports/parking-zones-2018.json');
  return runImportCommand(server, 'parking-zones', zonesFile, '--data-date', '2017-12-08');
}

export function importBudapestRules(server: Backend['server']): Promise<void> {
  return runImportCommand(server, 'parking-rules', 'docs/budapest-parking-rules.csv');
}
