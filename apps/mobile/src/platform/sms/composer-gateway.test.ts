import type { SmsMessage, SmsResult } from '@guide/core/parking';
import { expect, test } from 'vitest';
import { createComposerGateway } from './composer-gateway';

const STOP_MESSAGE = { phoneNumber: '+12025550100', text: 'STOP' };

/** Stands in for expo-sms on iOS, which holds one request until its composer reports. */
function createTestContext() {
  const state = {
    timeMs: 0,
    linkedMessages: [] as SmsMessage[],
    closeComposer: null as ((result: SmsResult) => void) | null,
  };
  const gateway = createComposerGateway({
    clock: { getTimeMs: () => state.timeMs },
    async presentComposer() {
      if (state.closeComposer) throw new Error('SMS sending in progress');
      const result = await new Promise<SmsResult>((resolve) => (state.closeComposer = resolve));
      state.closeComposer = null;
      return result;
    },
    openMessagingApp: async (message) => state.linkedMessages.push(message),
  });
  return { gateway, state };
}

test('a second tap before the composer appears does not lose its result', async () => {
  const { gateway, state } = createTestContext();
  for (const expectedResult of ['cancelled', 'sent'] as const) {
    const result = gateway.sendMessage(STOP_MESSAGE);
    state.timeMs += 500;
    gateway.handleAppTouch();
    state.closeComposer?.(expectedResult);
    expect(await result).toBe(expectedResult);
  }
});

test('a composer that never appeared blocks no later STOP', async () => {
  const { gateway, state } = createTestContext();
  const result = gateway.sendMessage(STOP_MESSAGE);
  state.timeMs += 5000;
  gateway.handleAppTouch();

  expect(await result).toBe('unknown');
  expect(await gateway.sendMessage(STOP_MESSAGE)).toBe('unknown');
  expect(state.linkedMessages).toEqual([STOP_MESSAGE]);
});
