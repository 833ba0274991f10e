import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticFeedback, Haptics } from './haptics';

/** Below it, expo-haptics rejects `Confirm` and `Reject`. */
const MIN_RESULT_FEEDBACK_API_LEVEL = 30;

/** Unlike the package's other functions on Android, this one obeys the touch feedback setting. */
function playAndroidFeedback(feedback: HapticFeedback, apiLevel: number): Promise<void> {
  const hasResultFeedback = apiLevel >= MIN_RESULT_FEEDBACK_API_LEVEL;
  const types = {
    selection: AndroidHaptics.Clock_Tick,
    success: hasResultFeedback ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key,
    error: hasResultFeedback ? AndroidHaptics.Reject : AndroidHaptics.Long_Press,
  };
  return performAndroidHapticsAsync(types[feedback]);
}

function playIosFeedback(feedback: HapticFeedback): Promise<void> {
  if (feedback === 'selection') return selectionAsync();
  return notificationAsync(
    feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

export function createExpoHaptics(reportError: (error: unknown) => void): Haptics {
  return {
    playFeedback(feedback) {
      const playback =
        Platform.OS === 'android'
          ? playAndroidFeedback(feedback, Platform.Version)
          : playIosFeedback(feedback);
      playback.catch(reportError);
    },
  };
}
