import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function useLocationFix() {
  return useStore(useRuntime().location.store, (state) => state.fix);
}

export function useLocationPermission() {
  return useStore(useRuntime().location.store, (state) => state.permission);
}
