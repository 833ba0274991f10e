import { createStore } from 'zustand/vanilla';
import type { SecureStorage } from '../../src/platform/secure-storage/secure-storage';

export function createFakeSecureStorage() {
  const store = createStore<{ isLocked: boolean; items: Record<string, string> }>(() => ({
    isLocked: false,
    items: {},
  }));

  function readItems(): Record<string, string> {
    const { isLocked, items } = store.getState();
    if (isLocked) throw new Error('The secure store is unavailable until the first unlock');
    return items;
  }

  const storage: SecureStorage = {
    getItem: async (key) => readItems()[key] ?? null,
    setItem: async (key, value) => store.setState({ items: { ...readItems(), [key]: value } }),
    async removeItem(key) {
      const { [key]: removedValue, ...items } = readItems();
      store.setState({ items });
    },
  };
  return { ...storage, store };
}
