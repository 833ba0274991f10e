import { createSerialQueue } from '@guide/core/async';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import type { ScreenController } from './screen-controller';

export function createExpoScreenController(): ScreenController {
  // Overlapping calls could otherwise save the maximum as the brightness to restore.
  const enqueueTask = createSerialQueue();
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

  return {
    setKeepAwake: (tag, isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
    setMaximumBrightness: (isEnabled) =>
      enqueueTask(isEnabled ? raiseBrightness : restoreBrightness),
    setLandscapeAllowed: (isAllowed) =>
      lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  };
}
