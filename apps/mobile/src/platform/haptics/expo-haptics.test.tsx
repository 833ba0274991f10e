import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { createExpoHaptics } from './expo-haptics';

const nativeModule = globalThis.expo.modules.ExpoHaptics;
const IS_ANDROID = Platform.OS === 'android';

test.each(
  IS_ANDROID
    ? [
        [29, 'virtual-key'],
        [30, 'confirm'],
      ]
    : [['18.0', 'success']],
)('a success on system version %s plays the pattern %s', (version, expectedPattern) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const playPattern = jest.spyOn(
    nativeModule,
    IS_ANDROID ? 'performHapticsAsync' : 'notificationAsync',
  );

  createExpoHaptics(jest.fn()).playFeedback('success');

  expect(playPattern).toHaveBeenLastCalledWith(expectedPattern);
});
