// Simulates the native side of the pickers, which write to the cache directories named here. The
// camera returns a valid photo, and the library returns one that cannot be decoded.
import { File, Paths } from 'expo-file-system';

function writeCacheFile(directoryName: string, fileName: string): { uri: string } {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write('private');
  return { uri: file.uri };
}

const decodedImage = {
  width: 800,
  height: 600,
  saveAsync: async () => ({
    ...writeCacheFile('ImageManipulator', 'saved.jpg'),
    base64: 'anBlZw==',
  }),
  release() {},
};

Object.assign(globalThis.expo.modules, {
  ExpoDocumentPicker: {
    getDocumentAsync: async () => ({ assets: [writeCacheFile('DocumentPicker', 'cards.zip')] }),
  },
  ExpoImageManipulator: {
    manipulate: (uri: string) => ({
      async renderAsync() {
        if (uri.endsWith('damaged.jpg')) throw new Error(`Cannot decode ${uri}`);
        return decodedImage;
      },
      release() {},
    }),
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    async launchCameraAsync() {
      // Android returns a copy of the camera's output.
      writeCacheFile('ImagePicker', 'camera.jpg');
      return { assets: [writeCacheFile('ImagePicker', 'copy.jpg')] };
    },
    launchImageLibraryAsync: async () => ({
      assets: [writeCacheFile('ImagePicker', 'damaged.jpg')],
    }),
  },
});
