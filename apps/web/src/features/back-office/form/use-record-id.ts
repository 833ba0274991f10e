import { useState } from 'react';

/** A new record has a stable id, so that a retry of its save is idempotent. */
export function useRecordId(record: { id?: string } | undefined): string {
  const [newId] = useState(() => crypto.randomUUID());
  return record?.id ?? newId;
}
