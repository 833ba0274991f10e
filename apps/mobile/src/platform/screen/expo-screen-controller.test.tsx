import { expect, jest, test } from '@jest/globals';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { nativeScreen } from '../../../test/register-native-modules';
import { createExpoScreenController } from './expo-screen-controller';

const controller = createExpoScreenController((error) => expect(error).toBeUndefined());

async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  await new Promise((resolve) => setTimeout(resolve));
}

test('keeps the window of a new activity awake, until every tag is released', async () => {
  await controller.setKeepAwake('drive', true);
  nativeScreen.isWindowKeptAwake = false;

  await controller.setKeepAwake('drive', true);
  await controller.setKeepAwake('card', true);
  await controller.setKeepAwake('card', false);
  expect(nativeScreen.isWindowKeptAwake).toBe(true);

  await controller.setKeepAwake('drive', false);
  expect(nativeScreen.isWindowKeptAwake).toBe(false);
});

test('leaving the app restores the brightness', async () => {
  await controller.setMaximumBrightness(true);
  expect(nativeScreen.brightness).toBe(1);

  if (Platform.OS === 'ios') await changeAppState('inactive');
  await changeAppState('background');
  await controller.setMaximumBrightness(false);

  expect(nativeScreen.brightness).toBe(0.5);
});
