import { expect, test } from 'vitest';
import { normalizeLocation } from './normalize-location';

test.each([
  { system: 'ios', speed: 14, heading: 0, expected: { speedMps: 14, headingDegrees: 0 } },
  { system: 'ios', speed: 14, heading: 360, expected: { speedMps: 14, headingDegrees: 0 } },
  { system: 'ios', speed: 0, heading: 90, expected: { speedMps: 0, headingDegrees: null } },
  { system: 'ios', speed: -1, heading: -1, expected: { speedMps: null, headingDegrees: null } },
  { system: 'android', speed: 14, heading: 90, expected: { speedMps: 14, headingDegrees: 90 } },
  { system: 'android', speed: 14, heading: 0, expected: { speedMps: 14, headingDegrees: null } },
  { system: 'android', speed: 1, heading: 90, expected: { speedMps: 1, headingDegrees: null } },
  { system: 'android', speed: 0, heading: 0, expected: { speedMps: null, headingDegrees: null } },
])('reads speed $speed and heading $heading on $system', ({ system, speed, heading, expected }) => {
  const position = { latitude: 47.5, longitude: 19, accuracy: 8, altitude: 0, altitudeAccuracy: 0 };
  const location = { coords: { ...position, speed, heading }, timestamp: 1000.4 };

  expect(normalizeLocation(location, system === 'android')).toEqual({
    lat: 47.5,
    lon: 19,
    timestampMs: 1000,
    accuracyMeters: 8,
    ...expected,
  });
});
