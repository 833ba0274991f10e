import { useState } from 'react';

/** A new record keeps one id across attempts, so that saving it again creates no duplicate. */
export function useRecordId(record: { id?: string } | undefined): string {
  const [newId] = useState(() => crypto.randomUUID());
  return record?.id ?? newId;
}
