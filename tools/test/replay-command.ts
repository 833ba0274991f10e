import { execa } from 'execa';

export function runReplayCommand(commandArguments: string[]) {
  return execa('npm', ['run', '--silent', 'trace:replay', '--', ...commandArguments], {
    cwd: new URL('../..', import.meta.url),
  });
}
