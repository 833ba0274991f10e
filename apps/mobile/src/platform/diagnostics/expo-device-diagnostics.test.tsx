import { expect, jest, test } from '@jest/globals';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { nativeSettings } from '../../../test/register-native-modules';
import { createExpoDeviceDiagnostics } from './expo-device-diagnostics';

const isAndroid = Platform.OS === 'android';
const diagnostics = createExpoDeviceDiagnostics();

test.each([
  { isShown: true, hasSound: true, expected: [false, false] },
  { isShown: true, hasSound: false, expected: [true, false] },
  { isShown: false, hasSound: true, expected: [true, true] },
])(
  'a reminder needs a banner and a sound, and a road alert only a banner: %j',
  async ({ isShown, hasSound, expected }) => {
    nativeSettings.notificationDetails = isAndroid
      ? {}
      : { allowsAlert: isShown, allowsSound: hasSound };
    nativeSettings.notificationChannel = {
      importance: isShown ? AndroidImportance.HIGH : AndroidImportance.LOW,
      sound: hasSound ? 'default' : null,
    };

    expect([
      await diagnostics.isChannelMuted('parking'),
      await diagnostics.isChannelMuted('road'),
    ]).toEqual(expected);
  },
);

test.each([
  [0, null],
  [1, false],
  [2, true],
  [4, true],
])('only Android discloses the interruption filter %d', async (interruptionFilter, expected) => {
  nativeSettings.notificationDetails = { interruptionFilter };
  expect(await diagnostics.isDoNotDisturbEnabled()).toBe(isAndroid ? expected : null);
});

test('a voice matches by its whole language subtag', async () => {
  nativeSettings.voices = [{ language: 'en-US' }, { language: 'hur' }];
  expect([await diagnostics.hasVoice('en'), await diagnostics.hasVoice('hu')]).toEqual([
    true,
    false,
  ]);
});

test('Android opens the main settings if it lacks a page, and iOS opens none', async () => {
  const sendIntent = jest
    .spyOn(Linking, 'sendIntent')
    .mockRejectedValueOnce(new Error('Could not launch Intent'))
    .mockResolvedValue();

  await diagnostics.openSettingsPage?.('speech');

  expect(sendIntent.mock.calls.flat()).toEqual(
    isAndroid ? ['com.android.settings.TTS_SETTINGS', 'android.settings.SETTINGS'] : [],
  );
});
