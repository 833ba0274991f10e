import { OperatorError } from '@guide/core/errors';
import { getDatabaseRemedy } from './infrastructure/database/database-errors';

/** Runs the body of an entry point. A failure with a known remedy prints only that remedy. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(
      error instanceof OperatorError ? error.message : (getDatabaseRemedy(error) ?? error),
    );
    process.exit(1);
  }
}
