import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from './database';
import { readValue, writeValue } from './key-value-table';
import { createSerialQueue } from './serial-queue';

export interface PersistentStore<TState> {
  store: StoreApi<TState>;
  /** Changes `store` only after the write has succeeded. */
  updateState: (change: Partial<TState> | ((state: TState) => Partial<TState>)) => Promise<void>;
}

/** Opens a small JSON document. Every member of `schema` needs a default. */
export async function openPersistentStore<TState extends object>(
  database: Database,
  key: string,
  schema: z.ZodType<TState>,
): Promise<PersistentStore<TState>> {
  const initialState = schema.parse(JSON.parse((await readValue(database, key)) ?? '{}'));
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
