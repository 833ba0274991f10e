import { getSessionProgress } from '@guide/core/parking';
import { createTestRequest, createTestZone, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { describe, expect, it, vi } from 'vitest';
import type { SmsGatewayMode } from '../../../../dev/stand-ins/fake-sms-gateway';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';
import { formatHistoryCsv } from '../history/history-csv';

const getSession = (device: TestDevice) => device.runtime.parking.store.getState().session!;
const listSentTexts = (device: TestDevice) =>
  device.sms.store.getState().sentMessages.map(({ text }) => text);
const listNotificationTitles = (device: TestDevice) =>
  device.notifications.store.getState().delivered.map(({ title }) => title);
const listVisibleTitles = (device: TestDevice) =>
  device.notifications.store.getState().visible.map(({ title }) => title);
const formatTimeAfter = (device: TestDevice, minutes: number) =>
  formatTimestamp(device.clock.getTimeMs() + minutes * MINUTE_MS);

/** Awaits `operation`, acting as the user in the composer if the gateway has one. */
async function completeSend(
  device: TestDevice,
  operation: Promise<void>,
  action: 'send' | 'cancel' = 'send',
) {
  const { mode } = device.sms.store.getState();
  if (mode !== 'unattended')
    await vi.waitFor(() => device.sms.closeComposer(action), { interval: 1 });
  await operation;
  if (mode === 'androidComposer') {
    const wasSent = action === 'send';
    await device.runtime.parking.updateSession({ type: 'messageVerified', wasSent });
  }
}

async function startPlannedSession(mode: SmsGatewayMode, minutes = 20): Promise<TestDevice> {
  const device = createTestDevice();
  device.sms.store.setState({ mode });
  const { parking } = await device.launchApp();
  const request = createTestRequest({ plannedEndAt: formatTimeAfter(device, minutes) });
  await completeSend(device, parking.startSession(request));
  return device;
}

function stopSession(device: TestDevice, action?: 'send' | 'cancel') {
  return completeSend(device, device.runtime.parking.stopSession(getSession(device).id), action);
}

describe('with a gateway that sends unattended', () => {
  it('warns at 15 minutes and sends STOP at 20 while the app is not running @acceptance-3', async () => {
    const device = await startPlannedSession('unattended');
    const { plannedEndAt } = getSession(device);
    await device.killApp();

    device.advanceClock(15 * MINUTE_MS - 1);
    expect(listNotificationTitles(device)).toEqual([]);
    device.advanceClock(1);
    expect(listNotificationTitles(device)).toEqual(['Parking ends in 5 minutes']);
    device.advanceClock(5 * MINUTE_MS - 1);
    expect(listSentTexts(device)).toEqual(['ABC123']);
    device.advanceClock(1);
    expect(listSentTexts(device)).toEqual(['ABC123', 'STOP']);

    device.advanceClock(60 * MINUTE_MS);
    await (await device.launchApp()).parking.refreshSession();
    expect(getSession(device)).toMatchObject({
      state: 'ended',
      endAt: plannedEndAt,
      costEstimate: 300,
    });
  });

  it('keeps the session active and keeps reminding when the STOP fails', async () => {
    const device = await startPlannedSession('unattended');
    device.sms.store.setState({ hasService: false });
    device.advanceClock(20 * MINUTE_MS);
    await device.runtime.parking.refreshSession();
    device.advanceClock(5 * MINUTE_MS);

    expect(getSession(device)).toMatchObject({ state: 'active', isStopAutomatic: false });
    expect(listNotificationTitles(device).slice(1)).toEqual([
      'STOP could not be sent',
      'Parking is overdue',
    ]);

    await device.runtime.parking.refreshSession();
    expect(listVisibleTitles(device)).toContain('STOP could not be sent');
    device.sms.store.setState({ hasService: true });
    await stopSession(device);
    expect(listVisibleTitles(device)).toEqual([]);
  });

  it('sends STOP early enough when the planned end is a billing boundary', async () => {
    const device = await startPlannedSession('unattended', 30);
    const { dueAtMs } = device.sms.store.getState().scheduledMessage!;
    expect(dueAtMs - device.clock.getTimeMs()).toBe(29.5 * MINUTE_MS);

    device.advanceClock(29.5 * MINUTE_MS + 3);
    await device.runtime.parking.refreshSession();
    expect(getSession(device)).toMatchObject({ state: 'ended', costEstimate: 300 });
  });

  it('falls back to a manual STOP when the system has dropped the alarm', async () => {
    const device = await startPlannedSession('unattended');
    device.sms.store.setState({ scheduledMessage: null });
    device.advanceClock(22 * MINUTE_MS);
    await device.runtime.parking.refreshSession();
    expect(getSession(device)).toMatchObject({ state: 'active', isStopAutomatic: false });
  });

  it('moves the STOP and its warning with the planned end, without an SMS', async () => {
    const device = await startPlannedSession('unattended');
    const plannedEndAt = formatTimeAfter(device, 60);
    await device.runtime.parking.updateSession({ type: 'plannedEndChanged', plannedEndAt });

    device.advanceClock(54 * MINUTE_MS);
    expect([listSentTexts(device), listNotificationTitles(device)]).toEqual([['ABC123'], []]);
    device.advanceClock(6 * MINUTE_MS);
    await expect.poll(() => getSession(device).state).toBe('ended');
  });

  it("a stopped session's alarms and id do not affect the next session", async () => {
    const device = await startPlannedSession('unattended');
    const firstSessionId = getSession(device).id;
    await stopSession(device);
    await device.runtime.parking.startSession(createTestRequest({ plate: 'XYZ789' }));

    device.advanceClock(160 * MINUTE_MS);
    await device.runtime.parking.stopSession(firstSessionId);
    expect(listSentTexts(device)).toEqual(['ABC123', 'STOP', 'XYZ789']);
    expect(listNotificationTitles(device)).toEqual([]);
  });

  it('sends one SMS for a double tap on Start', async () => {
    const device = createTestDevice();
    const { parking } = await device.launchApp();
    await Promise.allSettled([1, 2].map(() => parking.startSession(createTestRequest())));
    expect(listSentTexts(device)).toEqual(['ABC123']);
  });
});

describe.each(['iosComposer', 'androidComposer'] as const)('with the %s', (mode) => {
  it('warns at 15 minutes, opens STOP at 20 and is overdue until it is sent @acceptance-3', async () => {
    const device = await startPlannedSession(mode);
    const stopPath = `/parking?stop=${getSession(device).id}`;

    device.advanceClock(15 * MINUTE_MS);
    expect(listNotificationTitles(device)).toEqual(['Parking ends in 5 minutes']);
    device.advanceClock(5 * MINUTE_MS);
    expect(device.notifications.store.getState().delivered).toMatchObject([
      { path: '/parking', actionPath: stopPath },
      { title: 'Time to stop parking', path: stopPath },
    ]);

    device.advanceClock(11 * MINUTE_MS);
    await stopSession(device, 'cancel');
    const context = { timeMs: device.clock.getTimeMs(), swappedDays: [] };
    expect(getSession(device).state).toBe('active');
    expect(getSessionProgress(getSession(device), context).phase).toBe('overdue');

    await stopSession(device);
    expect(getSession(device)).toMatchObject({ state: 'ended', costEstimate: 450 });
    expect(device.notifications.store.getState()).toMatchObject({ scheduled: [], visible: [] });
  });

  it('reminds a driver who never returns from the composer', async () => {
    const device = createTestDevice();
    device.sms.store.setState({ mode });
    device.notifications.store.setState({ permission: 'undetermined' });
    const { parking } = await device.launchApp();
    void parking.startSession(createTestRequest({ plannedEndAt: formatTimeAfter(device, 20) }));
    await vi.waitUntil(() => device.sms.store.getState().draft, { interval: 1 });
    await device.killApp();

    device.advanceClock(15 * MINUTE_MS);
    expect(listNotificationTitles(device)).toEqual(['Parking ends in 5 minutes']);
    expect((await device.launchApp()).parking.store.getState()).toMatchObject({
      session: { state: 'sending' },
      isSendingMessage: false,
    });
  });
});

it('shows the end time in a sticky notification, which the system replaces at that time', async () => {
  const device = await startPlannedSession('iosComposer');
  const findNotification = () =>
    device.notifications.store
      .getState()
      .visible.find(({ channel }) => channel === 'parkingStatus');
  expect(findNotification()).toMatchObject({
    title: 'Parking until 10:20',
    isSticky: true,
    actionPath: `/parking?stop=${getSession(device).id}`,
  });

  const plannedEndAt = formatTimeAfter(device, 50);
  await device.runtime.parking.updateSession({ type: 'plannedEndChanged', plannedEndAt });
  await device.killApp();
  device.advanceClock(49 * MINUTE_MS);
  expect(findNotification()).toMatchObject({ title: 'Parking until 10:50', isSticky: true });
  device.advanceClock(MINUTE_MS);
  expect(findNotification()?.title).toBe('Parking time ran out at 10:50');
  expect(findNotification()?.isSticky).toBeUndefined();
});

it('saves a plate only once the operator has confirmed it', async () => {
  const { parking } = await createTestDevice().launchApp();
  await parking.startSession(createTestRequest({ plate: 'ABC132' }));
  await parking.updateSession({ type: 'startRejected' });
  await parking.updateSession({ type: 'discarded' });
  await parking.startSession(createTestRequest({ plate: 'ABC123' }));
  expect(parking.vehicles.store.getState().vehicles).toEqual([]);

  await parking.updateSession({ type: 'startReplyReceived' });
  expect(parking.vehicles.store.getState().vehicles).toMatchObject([{ plate: 'ABC123' }]);
});

it('finds whether the zone at a position is paid now, with the rules applied', async () => {
  const paidPeriods = [{ dayType: 'workingDay', startMinute: 480, endMinute: 660 } as const];
  const parkingRules = [{ id: 'rule', city: 'Budapest', tariffPerHour: 800, paidPeriods }];
  const device = createTestDevice({ bundle: { parkingZones: [createTestZone()], parkingRules } });
  const { zones } = (await device.launchApp()).parking;

  expect(zones.findParkingAt(ZONE_CENTER)).toMatchObject({
    zone: { code: 'Z1', tariffPerHour: 800 },
    payment: { status: 'paid' },
  });
  device.advanceClock(60 * MINUTE_MS);
  expect(zones.findParkingAt(ZONE_CENTER)?.payment.status).toBe('unpaid');
  expect(zones.findParkingAt({ lat: 47, lon: 19 })).toBeNull();
});

describe('when the database cannot be written', () => {
  const setReadOnly = (device: TestDevice, isReadOnly: boolean) =>
    device.runtime.userDatabase.executeScript(`PRAGMA query_only = ${isReadOnly}`);

  it('sends neither a STOP nor a start SMS', async () => {
    const device = await startPlannedSession('unattended');
    await setReadOnly(device, true);
    await expect(stopSession(device)).rejects.toThrow('readonly');
    expect(listSentTexts(device)).toEqual(['ABC123']);

    await setReadOnly(device, false);
    await stopSession(device);
    await setReadOnly(device, true);
    await expect(device.runtime.parking.startSession(createTestRequest())).rejects.toThrow(
      'readonly',
    );
    expect(listSentTexts(device)).toEqual(['ABC123', 'STOP']);
  });

  it('rejects a later planned end, which a restart would undo, and keeps the scheduled STOP', async () => {
    const device = await startPlannedSession('unattended');
    const { plannedEndAt } = getSession(device);
    await setReadOnly(device, true);
    const event = { type: 'plannedEndChanged', plannedEndAt: formatTimeAfter(device, 60) } as const;
    await expect(device.runtime.parking.updateSession(event)).rejects.toThrow('readonly');
    expect(getSession(device)).toMatchObject({ plannedEndAt, isStopAutomatic: true });

    await device.killApp();
    device.advanceClock(20 * MINUTE_MS);
    await (await device.launchApp()).parking.refreshSession();
    expect(getSession(device)).toMatchObject({ state: 'ended', endAt: plannedEndAt });
  });
});

describe('formatHistoryCsv', () => {
  it('lists sessions in Hungarian time, with the phone number as text', async () => {
    const device = await startPlannedSession('unattended');
    device.advanceClock(16 * MINUTE_MS);
    await stopSession(device);
    const { parking, i18n } = device.runtime;

    expect(formatHistoryCsv(await parking.listSessions(), i18n).split('\r\n')[1]).toBe(
      `"2026-03-10 10:00:00","2026-03-10 10:16:00","ABC123","Z1","Budapest","'+12025550101","Ended","no",300,"No reply confirmed: the bill may differ"`,
    );
  });
});
