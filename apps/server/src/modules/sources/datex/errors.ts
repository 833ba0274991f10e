/** One situation record gives no event. The message names no value that is unique to the record. */
export class RecordIssue extends Error {
  override readonly name = 'RecordIssue';

  constructor(
    /** The record of an `error` is invalid, and a `skipped` one is valid but gives no alert. */
    readonly severity: 'error' | 'skipped',
    message: string,
  ) {
    super(message);
  }
}
