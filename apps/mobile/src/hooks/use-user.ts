import type { User } from '@guide/core/accounts';
import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

/** Returns the signed-in member, or `null` for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().session.store, (state) => state.user);
}
