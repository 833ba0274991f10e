import { createSerialQueue } from '@guide/core/async';
import { deleteValue, readValue, writeValue, type Database } from '@guide/replica/sqlite';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseStoredJson } from './stored-json';

export interface PersistentStore<TState> {
  store: StoreApi<TState>;
  /** Changes `store` only after the write has succeeded. */
  updateState: (change: Partial<TState> | ((state: TState) => Partial<TState>)) => Promise<void>;
}

/**
 * An unreadable document is moved to another key and replaced by the defaults. If it failed every
 * launch instead, the user could only reinstall the app, which deletes their cards.
 */
async function loadState<TState>(
  database: Database,
  key: string,
  schema: z.ZodType<TState>,
): Promise<TState> {
  const json = await readValue(database, key);
  if (json === null) return schema.parse({});
  const state = parseStoredJson(schema, json);
  if (state !== undefined) return state;
  await writeValue(database, `unreadable:${key}`, json);
  await deleteValue(database, key);
  return schema.parse({});
}

/** Opens a small JSON document. Every property of `schema` needs a default. */
export async function openPersistentStore<TState extends object>(
  database: Database,
  key: string,
  schema: z.ZodType<TState>,
): Promise<PersistentStore<TState>> {
  const initialState = await loadState(database, key, schema);
  const store = createStore<TState>(() => initialState);
  const enqueueTask = createSerialQueue();
  return {
    store,
    updateState: (change) =>
      enqueueTask(async () => {
        const state = store.getState();
        const nextState = { ...state, ...(typeof change === 'function' ? change(state) : change) };
        // Parsing rejects a state that the next launch could not read.
        await writeValue(database, key, JSON.stringify(schema.parse(nextState)));
        store.setState(nextState);
      }),
  };
}
