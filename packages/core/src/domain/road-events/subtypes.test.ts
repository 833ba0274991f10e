import { expect, it } from 'vitest';
import { roadEventSchema } from './road-event';
import { getEventNameKey } from './name-keys';

const CAMERA = {
  id: 'camera',
  type: 'speedcam',
  lat: 47.5,
  lon: 19.05,
  street: '',
  isFixed: true,
  isReviewed: true,
  createdAt: '2027-01-01T08:00:00.000Z',
  validFrom: '2027-01-01T08:00:00.000Z',
  confirmations: 0,
  goneVotes: 0,
  status: 'active',
};

it.each([
  ['redLight', 'subtypes.redLight'],
  [undefined, 'types.speedcam'],
  ['subtypeOfNewerServer', 'types.speedcam'],
])('parses an event with subtype %s and names it by %s', (subtype, expectedKey) => {
  expect(getEventNameKey(roadEventSchema.parse({ ...CAMERA, subtype }))).toBe(expectedKey);
});
