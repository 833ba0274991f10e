import { getProblemCode } from '@guide/core/api';
import { useState } from 'react';

/**
 * Holds the record that an edit started from. `handleSaveError` reloads it after a conflict, so that
 * `FormDialog` can merge the other change into the form.
 */
export function useVersionedRecord<TRecord extends { version: string } | undefined>(
  initialRecord: TRecord,
  loadRecord: () => Promise<TRecord>,
) {
  const [record, setRecord] = useState(initialRecord);

  async function handleSaveError(error: unknown): Promise<never> {
    if (getProblemCode(error) === 'record-changed') setRecord((await loadRecord()) ?? record);
    throw error;
  }

  return [record, handleSaveError] as const;
}
