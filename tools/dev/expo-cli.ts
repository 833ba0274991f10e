import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '@guide/core/errors';
import { execa, type ExecaError } from 'execa';

const MAX_METRO_WORKER_COUNT = 4;

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** The Expo project of the production entry. */
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
/** The Expo project of the dev entry. */
export const SIMULATOR_DIRECTORY = path.join(APP_DIRECTORY, 'dev');

/** Runs the Expo CLI without prompts, and without contacting Expo's services. */
export function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
) {
  return execa('expo', cliArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    stdin: 'ignore',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Babel allocates heavily, and Node's default young generation is collected too often for it.
      NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
      STORE_BUILD: process.env.STORE_BUILD ?? 'false',
      ...environment,
    },
  });
}

/** Writes the project's production bundles to its `dist` directory. */
export async function exportProject(
  projectDirectory: string,
  cliArguments: string[],
): Promise<void> {
  // By default, Metro leaves one core idle.
  const workerCount = Math.min(availableParallelism(), MAX_METRO_WORKER_COUNT);
  await runExpo(projectDirectory, [
    'export',
    `--max-workers=${workerCount}`,
    ...cliArguments,
  ]).catch(({ message }: ExecaError) => Promise.reject(new OperatorError(message)));
}
