import { createContext, use } from 'react';
import { get } from 'react-hook-form';

/** The stored record when the form opened, and after the latest edit conflict. */
export const StoredVersionsContext = createContext<{ initial?: object; latest?: object }>({});

const serializeValue = (value: unknown) => JSON.stringify(value ?? null);

/** Returns what a save of `value` does to another person's change of the field `name`, if any. */
export function useConcurrentChange(name: string, value: unknown) {
  const { initial, latest } = use(StoredVersionsContext);
  const latestJson = serializeValue(get(latest, name));
  if (serializeValue(get(initial, name)) === latestJson) return undefined;
  return serializeValue(value) === latestJson ? 'kept' : 'overwritten';
}
