import { createStore } from 'zustand/vanilla';
import type { PhotoPicker, PhotoPickResult } from '../../src/platform/photos/photo-picker';

export function createFakePhotoPicker() {
  const store = createStore<{ result: PhotoPickResult }>(() => ({
    result: { status: 'cancelled' },
  }));
  const picker: PhotoPicker = { pickPhoto: async () => store.getState().result };
  return { ...picker, store };
}
