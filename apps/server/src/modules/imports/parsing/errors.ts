import type { ImportProblem } from '@guide/core/contracts/import-issues';

/** `message` is for the command line, and `problem` for the back office. */
class ImportError extends Error {
  readonly problem?: ImportProblem;

  constructor(
    message: string,
    { cause, code, ...details }: Partial<ImportProblem> & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.problem = code && { code, ...details };
  }
}

/** The file as a whole cannot be read. */
export class ImportFileError extends ImportError {
  override readonly name = 'ImportFileError';
}

/** One record is malformed. The others are still imported. */
export class InvalidRecordError extends ImportError {
  override readonly name = 'InvalidRecordError';
}

/** One record is well formed, but of a kind that the product does not store. */
export class UnsupportedRecordError extends ImportError {
  override readonly name = 'UnsupportedRecordError';
}

const MAX_QUOTED_LENGTH = 60;

export function truncateValue(text: string): string {
  if (text.length <= MAX_QUOTED_LENGTH) return text;
  return `${text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{Surrogate}$/u, '')}…`;
}

export function quoteValue(text: string): string {
  return JSON.stringify(truncateValue(text));
}

export function createEmptyFieldError(field: string): InvalidRecordError {
  return new InvalidRecordError(`${field} is empty`, { code: 'empty-value', field });
}
