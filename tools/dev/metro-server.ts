import { stripVTControlCharacters } from 'node:util';
import { OperatorError } from '@guide/core/errors';
import getPort from 'get-port';
import type { runExpo } from './expo-cli';

const PREFERRED_PORT = 8081;
/** A request to the port is no proof that this Metro listens: another one could respond. */
const LISTENING_MESSAGE = 'Waiting on';
const PORT_CONFLICT_PATTERN = /EADDRINUSE|Port "?\d+"? (is|became)/;

type SpawnMetro = (port: number) => ReturnType<typeof runExpo>;

/** Resolves once Metro listens. It binds seconds after it is spawned, so a conflict is retried. */
export async function startMetro(
  spawnMetro: SpawnMetro,
  { isRetry = false } = {},
): Promise<{ port: number; exit: Promise<unknown> }> {
  const port = await getPort({ port: isRetry ? undefined : PREFERRED_PORT });
  const metro = spawnMetro(port);
  const exit = Promise.allSettled([metro]);
  let output = '';
  const listening = new Promise<true>((resolve) => {
    metro.stderr.on('data', (chunk: Buffer) => (output += chunk.toString()));
    metro.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      if (output.includes(LISTENING_MESSAGE)) resolve(true);
    });
  });

  if ((await Promise.race([listening, exit])) === true) {
    // The earlier output names another origin, which the browser would treat as another device.
    metro.stdout.pipe(process.stdout);
    metro.stderr.pipe(process.stderr);
    return { port, exit };
  }
  if (!isRetry && PORT_CONFLICT_PATTERN.test(stripVTControlCharacters(output))) {
    return startMetro(spawnMetro, { isRetry: true });
  }
  throw new OperatorError(`Metro did not start on port ${port}:\n${output}`);
}
