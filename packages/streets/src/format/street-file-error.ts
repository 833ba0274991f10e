/** The street file is damaged, unreadable or of another format version, or reading it timed out. */
export class StreetFileError extends Error {
  override readonly name = 'StreetFileError';
}

/** Returns `undefined` when `readValue` fails on the street file. Other errors propagate. */
export function catchStreetFileError<TValue>(readValue: () => TValue): TValue | undefined {
  try {
    return readValue();
  } catch (error) {
    if (error instanceof StreetFileError) return undefined;
    throw error;
  }
}
