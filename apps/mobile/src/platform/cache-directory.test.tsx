import { expect, test } from '@jest/globals';
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { createExpoDocumentExchange } from './documents/expo-document-exchange';
import { createExpoPhotoPicker } from './photos/expo-photo-picker';

function createCacheFile(directoryName: string, fileName: string): File {
  const file = new File(Paths.cache, directoryName, fileName);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  file.write('private');
  return file;
}

/** Makes the camera return a photo, and returns the files that the native modules write for it. */
function simulateCamera(base64: string | undefined): File[] {
  const cameraFile = createCacheFile('ImagePicker', 'camera.jpg');
  const pickedFile = createCacheFile('ImagePicker', 'picked.jpg');
  const resizedFile = createCacheFile('ImageManipulator', 'resized.jpg');
  const image = {
    width: 800,
    height: 600,
    saveAsync: async () => ({ uri: resizedFile.uri, base64 }),
    release() {},
  };
  Object.assign(requireNativeModule('ExponentImagePicker'), {
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: async () => ({ assets: [{ uri: pickedFile.uri }] }),
  });
  Object.assign(requireNativeModule('ExpoImageManipulator'), {
    manipulate: () => ({ renderAsync: async () => image, release() {} }),
  });
  return [cameraFile, pickedFile, resizedFile];
}

test('a picked photo leaves no file in the cache', async () => {
  const files = simulateCamera('anBlZw==');

  const result = await createExpoPhotoPicker().pickPhoto('camera', 1600);

  expect(result).toEqual({ status: 'picked', jpegBase64: 'anBlZw==' });
  expect(files.map((file) => file.exists)).toEqual([false, false, false]);
});

test('a photo that cannot be encoded leaves no file in the cache', async () => {
  const files = simulateCamera(undefined);

  await expect(createExpoPhotoPicker().pickPhoto('camera', 1600)).rejects.toThrow('no base64');

  expect(files.map((file) => file.exists)).toEqual([false, false, false]);
});

test.each([
  ['picked', 100],
  ['oversized', 1],
])('a document that is %s leaves no file in the cache', async (status, maxSizeBytes) => {
  const file = createCacheFile('DocumentPicker', 'cards.zip');
  Object.assign(requireNativeModule('ExpoDocumentPicker'), {
    getDocumentAsync: async () => ({ assets: [{ uri: file.uri }] }),
  });

  expect(await createExpoDocumentExchange().pickDocument(maxSizeBytes)).toMatchObject({ status });
  expect(file.exists).toBe(false);
});
