import { createStore, type StoreApi } from 'zustand/vanilla';

/** Returns a store whose state is `computeState` of the state of `source`. */
export function createDerivedStore<TSource, TState>(
  source: StoreApi<TSource>,
  computeState: (sourceState: TSource) => TState,
): StoreApi<TState> {
  const store = createStore(() => computeState(source.getState()));
  source.subscribe((sourceState) => store.setState(computeState(sourceState)));
  return store;
}
