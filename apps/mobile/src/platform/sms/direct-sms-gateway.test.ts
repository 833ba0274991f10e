import { EventEmitter } from 'node:events';
import { systemClock } from '@guide/core/time';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFakeNotificationScheduler } from '../../../dev/stand-ins/fake-notification-scheduler';
import { createFakeSmsGateway } from '../../../dev/stand-ins/fake-sms-gateway';
import { createDirectSmsGateway, type DirectSmsModule } from './direct-sms-gateway';

const MESSAGE = { phoneNumber: '+12025550101', text: 'STOP' };
const SCHEDULED_MESSAGE = {
  ...MESSAGE,
  id: 'stop-1',
  dueAtMs: 1000,
  failureNotification: { title: 'Title', body: 'Body' },
};

const DEFAULT_STATE = {
  hasPermission: true,
  hasDefaultSubscription: true,
  canScheduleExactAlarms: true,
  radioResult: 'sent' as 'sent' | 'failed' | null,
  messageJson: null as string | null,
};

function createGateway(overrides: Partial<typeof DEFAULT_STATE> = {}) {
  const state = { ...DEFAULT_STATE, ...overrides };
  const emitter = new EventEmitter();
  const nativeModule: DirectSmsModule = {
    hasDefaultSubscription: () => state.hasDefaultSubscription,
    canScheduleExactAlarms: () => state.canScheduleExactAlarms,
    async transmitMessage(id) {
      emitter.emit('onResult', { id: 'another-message', result: 'sent' });
      if (state.radioResult) emitter.emit('onResult', { id, result: state.radioResult });
    },
    scheduleMessage: async (messageJson) => void (state.messageJson = messageJson),
    cancelScheduledMessage: async () => void (state.messageJson = null),
    readScheduledMessage: async () => state.messageJson,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  const composer = createFakeSmsGateway(systemClock, createFakeNotificationScheduler(systemClock));
  const gateway = createDirectSmsGateway({
    nativeModule,
    composer,
    hasPermission: async () => state.hasPermission,
    requestPermission: async () => state.hasPermission,
    createUuid: () => crypto.randomUUID(),
  });
  return { gateway, composer, emitter, state };
}

afterEach(() => {
  vi.useRealTimers();
});

describe('createDirectSmsGateway', () => {
  it.each(['sent', 'failed'] as const)(
    "returns the native module's onResult status %s",
    async (radioResult) => {
      const { gateway, emitter } = createGateway({ radioResult });
      expect(await gateway.sendMessage(MESSAGE)).toBe(radioResult);
      expect(emitter.listenerCount('onResult')).toBe(0);
    },
  );

  it('returns unknown when no onResult event arrives before the timeout', async () => {
    vi.useFakeTimers();
    const result = createGateway({ radioResult: null }).gateway.sendMessage(MESSAGE);
    await vi.runAllTimersAsync();
    expect(await result).toBe('unknown');
  });

  it.each([{ hasPermission: false }, { hasDefaultSubscription: false }])(
    'falls back to the composer with %j',
    async (overrides) => {
      const { gateway, composer } = createGateway(overrides);
      await gateway.sendMessage(MESSAGE);
      expect(composer.store.getState().sentMessages).toMatchObject([MESSAGE]);
      expect(gateway.canSendUnattended).toBe(false);
    },
  );

  it('transmits nothing while canSendUnattended is false, although the permission was granted since', async () => {
    const { gateway, composer, state } = createGateway({ hasPermission: false });
    await gateway.sendMessage(MESSAGE);
    state.hasPermission = true;

    expect(gateway.canSendUnattended).toBe(false);
    await gateway.sendMessage(MESSAGE);
    expect(composer.store.getState().sentMessages).toHaveLength(2);

    expect(gateway.canSendUnattended).toBe(true);
    expect(await gateway.sendMessage(MESSAGE)).toBe('sent');
    expect(composer.store.getState().sentMessages).toHaveLength(2);
  });

  it.each([
    { hasPermission: false },
    { hasDefaultSubscription: false },
    { canScheduleExactAlarms: false },
  ])('schedules nothing with %j', async (overrides) => {
    const { gateway, state } = createGateway(overrides);
    expect(await gateway.scheduleMessage(SCHEDULED_MESSAGE)).toBe(false);
    expect(state.messageJson).toBeNull();
  });

  it('returns the attempt of the requested message only', async () => {
    const { gateway, state } = createGateway();
    expect(await gateway.scheduleMessage(SCHEDULED_MESSAGE)).toBe(true);
    expect(await gateway.getScheduledAttempt('stop-1')).toBeNull();

    const attempt = { result: 'sent', attemptedAtMs: 1001 };
    state.messageJson = JSON.stringify({ ...SCHEDULED_MESSAGE, ...attempt });
    expect(await gateway.getScheduledAttempt('stop-1')).toEqual(attempt);
    expect(await gateway.getScheduledAttempt('stop-2')).toBeNull();
  });
});
