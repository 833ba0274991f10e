import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { PICKER_DIRECTORY_NAMES, pickImageUri } from './expo-image-source';
import type { PhotoPicker } from './photo-picker';

const JPEG_QUALITY = 0.8;
const CACHE_DIRECTORY_NAMES = [...PICKER_DIRECTORY_NAMES, 'ImageManipulator'];

async function encodeJpegBase64(uri: string, maxSizePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or ignore the EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSizePixels) {
    context.resize(width > height ? { width: maxSizePixels } : { height: maxSizePixels });
  }
  const resized = await context.renderAsync();
  try {
    const { base64 } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
    return base64;
  } finally {
    // A decoded camera photo holds tens of megabytes until it is released.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
  }
}

export function createExpoPhotoPicker(deleteCacheDirectory: (name: string) => void): PhotoPicker {
  return {
    async pickPhoto(source, maxSizePixels) {
      // The system's library picker needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      try {
        const uri = await pickImageUri(source);
        if (!uri) return { status: 'cancelled' };
        return { status: 'picked', jpegBase64: await encodeJpegBase64(uri, maxSizePixels) };
      } finally {
        CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
      }
    },
  };
}
