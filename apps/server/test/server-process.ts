import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  /** Resolves to the exit code, which is `null` when `signal` ended the process unhandled. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Starts an instance in a process of its own, so that a test can signal it. */
export async function startServerProcess(
  environment: Record<'DATABASE_URL' | 'SMTP_URL', string>,
): Promise<ServerProcess> {
  const child = fork(
    new URL('./server-process-entry.ts', import.meta.url),
    [
      JSON.stringify({
        ...environment,
        PORT: '0',
        LOG_LEVEL: 'silent',
        MAX_REQUESTS_PER_MINUTE: '1000000',
      }),
    ],
    { execArgv: ['--import', 'tsx'] },
  );
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    url,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
