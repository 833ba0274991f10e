import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

/**
 * The pickers leave copies of a private photo here. Deleting the returned URI would not suffice: on
 * Android the camera writes a further file, whose URI the picker does not return.
 */
export const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker'];

/** Resolves to `undefined` when the user cancels. */
export async function pickImageUri(source: 'camera' | 'library'): Promise<string | undefined> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images' }).catch((error: unknown) => {
    // Once Android has recreated the activity, as for a new display size, expo-image-picker fails
    // until the process ends. The file chooser needs no registered launcher.
    if (!String(error).includes('unregistered ActivityResultLauncher')) throw error;
    return getDocumentAsync({ type: 'image/*' });
  });
  return assets?.[0]?.uri;
}
