import { expect, test } from 'vitest';
import { createTestDevice } from '../../../test';

test('each launch shows the onboarding until it is completed', async () => {
  const device = createTestDevice();
  const isVisible = () => device.runtime.onboarding.store.getState().isVisible;

  await device.launchApp();
  expect(isVisible()).toBe(true);
  device.runtime.onboarding.postponeOnboarding();
  expect(isVisible()).toBe(false);

  await device.launchApp();
  expect(isVisible()).toBe(true);
  await device.runtime.onboarding.completeOnboarding();
  expect(isVisible()).toBe(false);

  await device.launchApp({ bundleId: 'app-update' });
  expect(isVisible()).toBe(false);
});

test('a failed write still opens the app', async () => {
  const device = createTestDevice();
  const { onboarding, userDatabase, sync } = await device.launchApp();
  await sync.stopPolling();
  await userDatabase.executeScript('PRAGMA query_only = ON');

  await onboarding.completeOnboarding();

  expect(onboarding.store.getState().isVisible).toBe(false);
  expect(device.reportedErrors.splice(0)).toHaveLength(1);
});
