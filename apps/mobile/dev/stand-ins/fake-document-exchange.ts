import { createStore } from 'zustand/vanilla';
import type {
  DocumentExchange,
  SharedDocument,
} from '../../src/platform/documents/document-exchange';

interface FakeDocumentState {
  /** The result of the next pick. `null` simulates a cancellation. */
  selectedDocument: { bytes: Uint8Array } | null;
  sharedDocuments: SharedDocument[];
}

export function createFakeDocumentExchange() {
  const store = createStore<FakeDocumentState>(() => ({
    selectedDocument: null,
    sharedDocuments: [],
  }));

  const exchange: DocumentExchange = {
    async pickDocument(maxSizeBytes) {
      const { selectedDocument } = store.getState();
      if (!selectedDocument) return { status: 'cancelled' };
      const { bytes } = selectedDocument;
      return bytes.length > maxSizeBytes ? { status: 'oversized' } : { status: 'picked', bytes };
    },
    shareDocument: async (document) =>
      store.setState(({ sharedDocuments }) => ({
        sharedDocuments: [...sharedDocuments, document],
      })),
  };
  return { ...exchange, store };
}
