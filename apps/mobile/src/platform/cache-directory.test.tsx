import { expect, jest, test } from '@jest/globals';
import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { deleteCacheDirectory } from './cache-directory';
import { createExpoDocumentExchange } from './documents/expo-document-exchange';
import { createExpoPhotoPicker } from './photos/expo-photo-picker';

jest.mock('expo-image-picker', () => {
  const picker = jest.requireActual<typeof ImagePicker>('expo-image-picker');
  return { ...picker, launchImageLibraryAsync: jest.fn(picker.launchImageLibraryAsync) };
});

function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

test('picking a photo deletes its cached copies, and those of an interrupted pick', async () => {
  await ImagePicker.launchCameraAsync();
  expect(listFileNames(Paths.cache)).toEqual(['camera.jpg', 'copy.jpg']);

  const result = await createExpoPhotoPicker(deleteCacheDirectory).pickPhoto('camera', 1600);

  expect(result).toEqual({ status: 'picked', jpegBase64: 'anBlZw==' });
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('a photo that cannot be decoded leaves no file in the cache', async () => {
  await expect(
    createExpoPhotoPicker(deleteCacheDirectory).pickPhoto('library', 1600),
  ).rejects.toThrow('Cannot decode');

  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('after Android has recreated the activity, the file chooser replaces the photo picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockRejectedValueOnce(
      new Error('Attempting to launch an unregistered ActivityResultLauncher with contract'),
    );

  const result = await createExpoPhotoPicker(deleteCacheDirectory).pickPhoto('library', 1600);

  expect(result).toEqual({ status: 'picked', jpegBase64: 'anBlZw==' });
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test.each([
  ['picked', 100],
  ['oversized', 1],
])('a document that is %s leaves no file in the cache', async (status, maxSizeBytes) => {
  expect(await createExpoDocumentExchange().pickDocument(maxSizeBytes)).toMatchObject({ status });

  expect(listFileNames(Paths.cache)).toEqual([]);
});
