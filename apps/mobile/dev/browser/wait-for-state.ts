import type { StoreApi } from 'zustand/vanilla';

/** Resolves to the first state of `store` that satisfies `isExpected`, the current one included. */
export function waitForState<TState>(
  store: StoreApi<TState>,
  isExpected: (state: TState) => boolean,
): Promise<TState> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state: TState): void {
      if (!isExpected(state)) return;
      unsubscribe();
      resolve(state);
    }
    checkState(store.getState());
  });
}
