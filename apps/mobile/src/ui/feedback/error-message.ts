import { getRequestErrorKey } from '@guide/design/texts';

/** SQLite and the file system report a full disk only in the error's `message`. */
const STORAGE_FULL_PATTERN = /disk is full|no space left/i;

/** Returns the key of the `common` text that explains `error` to the user. */
export function getErrorMessageKey(error: unknown) {
  return STORAGE_FULL_PATTERN.test(String(error))
    ? 'errors.storageFull'
    : getRequestErrorKey(error);
}
