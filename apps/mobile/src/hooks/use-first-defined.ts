import { useState } from 'react';

/** Returns the first `value` that is not `undefined`, and ignores its later changes. */
export function useFirstDefined<TValue extends object | boolean>(
  value: TValue | undefined,
): TValue | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue;
}
