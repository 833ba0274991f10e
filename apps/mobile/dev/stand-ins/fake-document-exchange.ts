import { createStore } from 'zustand/vanilla';
import type {
  DocumentExchange,
  SharedDocument,
} from '../../src/platform/documents/document-exchange';

interface FakeDocumentState {
  /** What the user picks; `null` cancels the picker. */
  selectedDocument: Pick<SharedDocument, 'fileName' | 'bytes'> | null;
  sharedDocuments: SharedDocument[];
}

export function createFakeDocumentExchange() {
  const store = createStore<FakeDocumentState>(() => ({
    selectedDocument: null,
    sharedDocuments: [],
  }));

  const exchange: DocumentExchange = {
    async pickDocument() {
      const { selectedDocument } = store.getState();
      if (!selectedDocument) return null;
      const { fileName, bytes } = selectedDocument;
      return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    shareDocument: async (document) =>
      store.setState(({ sharedDocuments }) => ({
        sharedDocuments: [...sharedDocuments, document],
      })),
  };
  return { ...exchange, store };
}
