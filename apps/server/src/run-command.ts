import { OperatorError } from '@guide/core/errors';
import { getDatabaseErrorHint } from './infrastructure/database/database-errors';

/** Runs the body of an entry point. A failure with a known hint prints only that hint. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(
      error instanceof OperatorError ? error.message : (getDatabaseErrorHint(error) ?? error),
    );
    process.exit(1);
  }
}
