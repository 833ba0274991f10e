import { createSerialQueue } from '@guide/core/async';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Platform } from 'react-native';
import type { ScreenController } from './screen-controller';

const KEEP_AWAKE_TAG = 'screen-controller';

export function createExpoScreenController(
  reportError: (error: unknown) => void,
): ScreenController {
  // Overlapping calls could otherwise save the maximum as the brightness to restore.
  const enqueueTask = createSerialQueue();
  const keepAwakeTags = new Set<string>();
  let isBrightnessRequested = false;
  let savedBrightness: number | null = null;

  async function raiseBrightness(): Promise<void> {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    if (savedBrightness === null) return;
    // Android overrides only the app's window, while iOS changes the system setting.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }

  /**
   * On Android, expo-keep-awake keeps a tag whose activity was destroyed, and sets the flag of the
   * next window only if it holds no tag.
   */
  async function updateKeepAwake(): Promise<void> {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (keepAwakeTags.size > 0) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  // iOS ignores a change of brightness from the background, which the `inactive` state precedes.
  if (Platform.OS === 'ios') {
    AppState.addEventListener('change', (state) => {
      if (!isBrightnessRequested) return;
      enqueueTask(state === 'active' ? raiseBrightness : restoreBrightness).catch(reportError);
    });
  }

  return {
    setKeepAwake(tag, isEnabled) {
      if (isEnabled) keepAwakeTags.add(tag);
      else keepAwakeTags.delete(tag);
      return enqueueTask(updateKeepAwake);
    },
    setMaximumBrightness(isEnabled) {
      isBrightnessRequested = isEnabled;
      return enqueueTask(isEnabled ? raiseBrightness : restoreBrightness);
    },
    setLandscapeAllowed: (isAllowed) =>
      lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  };
}
