import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentExchange } from '../../src/platform/documents/document-exchange';

/** Picks with the browser's file chooser, and shares by downloading. */
export function createBrowserDocumentExchange(): DocumentExchange {
  return {
    async pickDocument(maxSizeBytes) {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return { status: 'cancelled' };
      if (file.size > maxSizeBytes) return { status: 'oversized' };
      return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
    },
    async shareDocument({ fileName, mediaType, bytes }) {
      const link = document.createElement('a');
      link.download = fileName;
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }));
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
