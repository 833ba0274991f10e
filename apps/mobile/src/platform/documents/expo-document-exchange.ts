import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentExchange } from './document-exchange';

export function createExpoDocumentExchange(): DocumentExchange {
  return {
    async pickDocument() {
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      // `file` is the picker's copy in the cache, which can be large and holds private data.
      const readBytes = () => file.bytes().finally(() => file.delete());
      return { fileName: asset.name, sizeBytes: file.size, readBytes };
    },
    async shareDocument({ fileName, mediaType, bytes }) {
      // The receiving app can read the file after the sheet has closed, so the next share deletes it.
      const directory = new Directory(Paths.cache, 'shared-document');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, fileName);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType: mediaType });
    },
  };
}
