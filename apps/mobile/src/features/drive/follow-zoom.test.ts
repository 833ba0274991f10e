import { createTestEvent, runDrive, simulateDrive } from '@guide/streets/test';
import { expect, test } from 'vitest';
import { getCameraDistanceDp, getMetersPerDp } from '../../platform/map/map-geometry';
import { getFollowZoom } from './follow-zoom';

test.each([30, 50, 130])(
  'the announced event stays below the alert card at %d km/h',
  (speedKmh) => {
    const frame = { heightDp: 430, alertInsetDp: 128 };
    const carTop = 0.7 * frame.heightDp;
    const { states } = runDrive({
      network: null,
      events: [createTestEvent([0, 1200])],
      fixes: simulateDrive('0,0 0,1200', { speedKmh }),
    });

    const pinTops = states.flatMap((state) => {
      const camera = { center: state.position, zoom: getFollowZoom(state, frame) };
      if (!state.nextEvent) return [];
      // The perspective projection at a pitch of 30°.
      const groundDp = state.nextEvent.distanceMeters / getMetersPerDp(camera);
      const depthRatio = 1 + groundDp / 2 / getCameraDistanceDp(frame.heightDp);
      return carTop - (groundDp * Math.cos(Math.PI / 6)) / depthRatio;
    });

    expect(Math.min(...pinTops)).toBeGreaterThan(frame.alertInsetDp + 18);
    expect(Math.min(...pinTops)).toBeLessThan(frame.alertInsetDp + 40);
  },
);
