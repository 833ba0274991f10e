/** The file as a whole cannot be read. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
}

/** One record is malformed. The others are still imported. */
export class InvalidRecordError extends Error {
  override readonly name = 'InvalidRecordError';
}

/** One record is well formed, but of a kind that the product does not store. */
export class UnsupportedRecordError extends Error {
  override readonly name = 'UnsupportedRecordError';
}

const MAX_QUOTED_LENGTH = 60;

export function quoteValue(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}
