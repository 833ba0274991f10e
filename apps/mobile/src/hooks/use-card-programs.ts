import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function useCardPrograms() {
  return useStore(useRuntime().publicData.cardPrograms.store, (state) => state.records);
}
