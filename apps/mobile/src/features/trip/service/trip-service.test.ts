import { getDistanceMeters, offsetCoordinates, type LocationFix } from '@guide/core/geo';
import type { ParkingZone } from '@guide/core/parking';
import {
  createSquare,
  createTestRequest,
  createTestZone,
  ZONE_CENTER,
} from '@guide/core/test/parking-fixtures';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { joinLegs, simulateRoute, simulateStandstill } from '@guide/streets/test';
import { describe, expect, it } from 'vitest';
import { getSpokenTexts, streetFile } from '../../../../test/drive/drive-test-support';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';

const PHOTO_BASE64 = 'cGhvdG8=';
/** The test device's clock starts at 10:00 on a working day. */
const PAID_UNTIL_EVENING = [{ dayType: 'workingDay', startMinute: 8 * 60, endMinute: 20 * 60 }];
const PAID_FROM_NOON = [{ dayType: 'workingDay', startMinute: 12 * 60, endMinute: 20 * 60 }];

/** The road runs east, through a zone from -300 to 300. */
const getPosition = (eastMeters: number) => offsetCoordinates(ZONE_CENTER, 90, eastMeters);
const simulateMove = (startMeters: number, endMeters: number, speedKmh = 40) =>
  simulateRoute([getPosition(startMeters), getPosition(endMeters)], { speedKmh });
const simulateStop = (eastMeters: number, seconds: number) =>
  simulateStandstill(getPosition(eastMeters), seconds);
const playLegs = (device: TestDevice, ...legs: LocationFix[][]) =>
  device.playDrive(joinLegs(...legs));
const getCar = ({ runtime }: TestDevice) => runtime.parkedCar.store.getState().car;
const listOffers = ({ notifications }: TestDevice) =>
  notifications.store.getState().visible.filter(({ id }) => id.startsWith('trip-offer'));
const listReminders = ({ notifications }: TestDevice) =>
  notifications.store.getState().scheduled.filter(({ id }) => id === 'trip-paid-hours');
const listSentTexts = ({ sms }: TestDevice) =>
  sms.store.getState().sentMessages.map(({ text }) => text);

async function launchDevice(zone: Partial<ParkingZone> = {}): Promise<TestDevice> {
  const polygon = createSquare(ZONE_CENTER, 300);
  const parkingZones = [
    createTestZone({ polygon, dataDate: '2026-03-01', paidPeriods: PAID_UNTIL_EVENING, ...zone }),
  ];
  const device = createTestDevice({ bundle: { streetFile, parkingZones } });
  await device.launchApp();
  return device;
}

/** Drives behind a navigator, and stands at `eastMeters` for 15 s. */
async function driveTo(device: TestDevice, eastMeters: number): Promise<void> {
  device.device.setForeground(true);
  await device.runtime.drive.startDrive();
  device.device.setForeground(false);
  await playLegs(device, simulateMove(eastMeters - 500, eastMeters), simulateStop(eastMeters, 15));
}

async function parkAt(device: TestDevice, eastMeters: number): Promise<void> {
  await driveTo(device, eastMeters);
  await playLegs(device, simulateMove(eastMeters, eastMeters - 80, 5));
}

async function payFrom(device: TestDevice, eastMeters: number, plannedEndAt: string | null = null) {
  await device.location.emitFixes(getPosition(eastMeters));
  device.device.setForeground(true);
  await expect
    .poll(() => device.runtime.location.store.getState().fix)
    .toMatchObject(getPosition(eastMeters));
  await device.runtime.parking.startSession(createTestRequest({ plannedEndAt }));
}

function expectCarAt(device: TestDevice, eastMeters: number): Promise<void> {
  return expect
    .poll(() => getDistanceMeters(getCar(device).position, getPosition(eastMeters)))
    .toBeLessThan(12);
}

describe('arriving', () => {
  it('marks the car and offers to pay, until a session starts', async () => {
    const device = await launchDevice();
    await parkAt(device, 0);

    await expectCarAt(device, 0);
    expect(listOffers(device)).toMatchObject([
      {
        title: 'Parked? You have to pay here',
        body: expect.stringMatching(/^Zone Z1, 600\sFt an hour until 20:00\./),
        path: '/parking?zone=Z1',
      },
    ]);
    expect(listSentTexts(device)).toEqual([]);

    await device.launchApp();
    await payFrom(device, -200);
    await expect.poll(() => listOffers(device)).toEqual([]);
    await expectCarAt(device, 0);
  });

  it.each([
    [
      'with unknown paid hours',
      { paidPeriods: undefined },
      0,
      ['Parked? You may have to pay here'],
    ],
    ['just outside the outline', {}, 315, ['Parked? You may have to pay here']],
    ['outside the paid hours', { paidPeriods: PAID_FROM_NOON }, 0, []],
    ['outside the zones', {}, 1000, []],
  ])(
    '%s, marks the car and claims no more than it knows',
    async (_, zone, eastMeters, expectedTitles) => {
      const device = await launchDevice(zone);
      await parkAt(device, eastMeters);
      await expectCarAt(device, eastMeters);
      expect(listOffers(device).map(({ title }) => title)).toEqual(expectedTitles);
    },
  );

  it.each([
    ['within', PAID_UNTIL_EVENING, 'Parked? You have to pay here'],
    ['outside', PAID_FROM_NOON, 'Parked? You may have to pay here'],
  ])(
    '%s the paid hours of old data, offers to pay and quotes no price',
    async (_, paidPeriods, title) => {
      const device = await launchDevice({ paidPeriods, dataDate: '2017-12-08' });
      await parkAt(device, 0);
      expect(listOffers(device)).toMatchObject([
        { title, body: 'Zone Z1. Check the sign for today’s price and hours.' },
      ]);
    },
  );

  it('in a free zone beside a paid one, offers to pay, since the pin may be across the street', async () => {
    const fields = { dataDate: '2026-03-01', paidPeriods: PAID_FROM_NOON };
    const polygon = createSquare(getPosition(200), 100);
    const parkingZones = [
      createTestZone(fields),
      createTestZone({ ...fields, code: 'Z2', polygon, paidPeriods: PAID_UNTIL_EVENING }),
    ];
    const device = createTestDevice({ bundle: { streetFile, parkingZones } });
    await device.launchApp();
    await parkAt(device, 90);
    expect(listOffers(device)).toMatchObject([
      { title: 'Parked? You may have to pay here', path: '/parking?zone=Z2' },
    ]);
  });

  it('just before the paid hours, offers to pay, and reminds when they start', async () => {
    const paidPeriods = [{ ...PAID_FROM_NOON[0], startMinute: 10 * 60 + 10 }];
    const device = await launchDevice({ paidPeriods });
    const paidStartMs = device.clock.getTimeMs() + 10 * MINUTE_MS;
    await parkAt(device, 0);
    expect(listOffers(device)).toMatchObject([
      { title: 'Parked? Paid hours start soon', body: expect.stringContaining('from 10:10') },
    ]);
    expect(device.runtime.trip.store.getState().offer.expiresAtMs).toBeGreaterThan(paidStartMs);

    await device.runtime.trip.dismissOffer('start');
    await expect.poll(() => listReminders(device)).toMatchObject([{ triggerTimeMs: paidStartMs }]);
  });

  it.each<[string, (device: TestDevice) => Promise<unknown>]>([
    ['drives away', (device) => playLegs(device, simulateMove(-80, 0, 5), simulateMove(0, 500))],
    ['pays', (device) => payFrom(device, 0)],
    [
      'switches it off',
      ({ runtime }) => runtime.trip.settings.updateState({ isArrivalOfferEnabled: false }),
    ],
  ])(
    'hours before the paid hours, schedules a reminder until the driver %s',
    async (_, runAction) => {
      const device = await launchDevice({ paidPeriods: PAID_FROM_NOON });
      const triggerTimeMs = device.clock.getTimeMs() + 105 * MINUTE_MS;
      await parkAt(device, 0);
      await expect
        .poll(() => listReminders(device))
        .toMatchObject([
          { title: 'Paid hours start at 12:00', path: '/parking?zone=Z1', triggerTimeMs },
        ]);

      await runAction(device);
      await expect.poll(() => listReminders(device)).toEqual([]);
    },
  );

  it('offers nothing to a driver who has switched the offer off', async () => {
    const device = await launchDevice();
    await device.runtime.trip.settings.updateState({ isArrivalOfferEnabled: false });
    await parkAt(device, 0);
    await expectCarAt(device, 0);
    expect(listOffers(device)).toEqual([]);
  });

  it('offers nothing at a red light, but at once when the drive ends there', async () => {
    const device = await launchDevice();
    await driveTo(device, 0);
    await playLegs(device, simulateStop(0, 120));
    expect([getCar(device), listOffers(device)]).toEqual([null, []]);

    await device.runtime.drive.stopDrive();
    await expectCarAt(device, 0);
    await expect.poll(() => listOffers(device)).toHaveLength(1);
  });

  it('offers to pay after a ride that may be a tram or a queue, and keeps the pin', async () => {
    const device = await launchDevice();
    await driveTo(device, -900);
    await playLegs(device, simulateMove(-900, -700, 5), simulateStop(-700, 30));
    await playLegs(device, simulateMove(-700, 0), simulateStop(0, 15), simulateMove(0, -80, 5));
    expect(listOffers(device)).toMatchObject([{ path: '/parking?zone=Z1' }]);
    await expectCarAt(device, -900);
  });

  it('marks nothing when drive mode ends on the move, and the entrance of a garage without an offer', async () => {
    const device = await launchDevice();
    await driveTo(device, -200);
    await playLegs(device, simulateMove(-200, 0));
    await device.runtime.drive.stopDrive();
    device.device.setForeground(true);
    await device.runtime.drive.startDrive();
    expect(getCar(device)).toBeNull();

    await playLegs(device, simulateMove(-400, 0), simulateMove(0, 100, 15));
    device.advanceClock(5 * MINUTE_MS);
    await device.runtime.drive.stopDrive();
    await expectCarAt(device, 100);
    expect(listOffers(device)).toEqual([]);
  });
});

describe('driving away', () => {
  it('offers STOP aloud and once, sends nothing, and removes the pin', async () => {
    const device = await launchDevice();
    await driveTo(device, 0);
    await payFrom(device, 0);
    await expectCarAt(device, 0);
    const { parking } = device.runtime;
    const sessionId = parking.store.getState().session.id;

    await playLegs(device, simulateMove(0, 500), simulateStop(500, 60), simulateMove(500, 1000));

    expect(getSpokenTexts(device)).toEqual([
      'Parking has not been stopped. Send stop when it is safe.',
    ]);
    expect(listOffers(device)).toMatchObject([{ path: `/parking?stop=${sessionId}` }]);
    expect(listSentTexts(device)).toEqual(['ABC123']);
    expect(getCar(device)).toBeNull();

    await parking.stopSession(sessionId);
    await expect.poll(() => listOffers(device)).toEqual([]);
    expect(device.runtime.trip.store.getState().offer).toBeNull();
  });

  it('withdraws an unanswered offer to pay, silently', async () => {
    const device = await launchDevice();
    await parkAt(device, 0);
    await playLegs(device, simulateMove(-80, 0, 5), simulateMove(0, 500));
    expect([listOffers(device), getSpokenTexts(device)]).toEqual([[], []]);
  });

  it('far from the pin offers STOP, and keeps the pin until the user starts another trip', async () => {
    const device = await launchDevice();
    await parkAt(device, 0);
    await payFrom(device, -80);

    await playLegs(device, simulateMove(-80, -200, 5), simulateMove(-200, -1000));
    expect(getSpokenTexts(device)).toHaveLength(1);
    expect(listOffers(device)).toMatchObject([{ path: expect.stringContaining('?stop=') }]);
    expect(listSentTexts(device)).toEqual(['ABC123']);
    await expectCarAt(device, 0);

    device.runtime.trip.expectDeparture();
    await playLegs(device, simulateMove(-1000, -1500));
    expect(getSpokenTexts(device)).toHaveLength(2);
    expect(getCar(device)).toBeNull();
  });

  it('far from the pin is silent without a session', async () => {
    const device = await launchDevice();
    await parkAt(device, 0);
    await playLegs(device, simulateMove(-80, -200, 5), simulateMove(-200, -1000));
    expect(getSpokenTexts(device)).toEqual([]);
    await expectCarAt(device, 0);
  });
});

describe('the pin', () => {
  it('keeps its note and photo through the automatic STOP and a restart, until the next drive', async () => {
    const device = await launchDevice();
    const draft = { position: getPosition(0), note: 'Level 2', photoBase64: PHOTO_BASE64 };
    await device.runtime.parkedCar.saveDraft(draft);
    await payFrom(device, 20, formatTimestamp(device.clock.getTimeMs() + HOUR_MS));

    device.advanceClock(HOUR_MS);
    const { drive, parkedCar, userDatabase } = await device.launchApp();
    await drive.startDrive();
    await playLegs(device, simulateMove(200, 0, 5));
    expect(listSentTexts(device)).toEqual(['ABC123', 'STOP']);
    expect(getCar(device)).toMatchObject({ position: draft.position, note: 'Level 2' });
    expect(await parkedCar.readPhoto()).toBe(PHOTO_BASE64);

    await playLegs(device, simulateMove(0, 500));
    expect(getCar(device)).toBeNull();
    expect(
      await userDatabase.selectRows('SELECT key FROM key_values WHERE value = ?', [PHOTO_BASE64]),
    ).toEqual([]);
  });

  it('keeps its time through a correction, but not through a move to another spot', async () => {
    const device = await launchDevice();
    const { parkedCar } = device.runtime;
    const getAgeMs = () => device.clock.getTimeMs() - Date.parse(getCar(device).parkedAt);
    await parkedCar.markCar(getPosition(0));
    device.advanceClock(HOUR_MS);

    await parkedCar.saveDraft({ position: getPosition(30), note: '', photoBase64: null });
    expect(getAgeMs()).toBe(HOUR_MS);
    await parkedCar.saveDraft({ position: getPosition(3000), note: '', photoBase64: null });
    expect(getAgeMs()).toBe(0);
  });

  it('is removed when a later session starts in another zone without a fix', async () => {
    const device = await launchDevice();
    await device.runtime.parkedCar.markCar(getPosition(2000));
    device.advanceClock(3 * HOUR_MS);
    await device.runtime.parking.startSession(createTestRequest());
    await expect.poll(() => getCar(device)).toBeNull();
  });

  it.each([
    ['stays when the driver pays from outside its zone', 2000, 0],
    ['moves when the driver pays elsewhere in the zone', 250, 250],
  ])('after some hours, %s', async (_, phoneMeters, expectedMeters) => {
    const device = await launchDevice();
    await device.runtime.parkedCar.markCar(getPosition(0));
    device.advanceClock(3 * HOUR_MS);
    await payFrom(device, phoneMeters);
    await expectCarAt(device, expectedMeters);
  });
});
