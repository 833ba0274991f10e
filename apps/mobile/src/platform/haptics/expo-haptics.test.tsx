import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { playedHapticPatterns } from '../../../test/register-native-modules';
import { createExpoHaptics } from './expo-haptics';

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

  createExpoHaptics(jest.fn()).playFeedback('success');

  expect(playedHapticPatterns.splice(0)).toEqual([expectedPattern]);
});
