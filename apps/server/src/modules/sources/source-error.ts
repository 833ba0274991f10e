import type { SourceErrorCode } from '@guide/core/contracts/sources';
import { OperatorError } from '@guide/core/errors';

/** A source could not be updated. Moderators see `message`, so it never contains the source's URL. */
export class SourceError extends OperatorError {
  constructor(
    readonly code: SourceErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Not a failure of the source, so it is not stored. */
export class SourceConflictError extends OperatorError {}
