import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createErrorChain, errorChainSchema } from './client-error';
import { redactMessage } from './redact-message';

test.each([
  "Cannot read property 'lat' of undefined",
  "Property 'structuredClone' doesn't exist",
  "Call to function 'ExpoLocation.startLocationUpdatesAsync' has been rejected.",
  'UNIQUE constraint failed: parking_sessions.id',
  'GET /cards/:id/photos/:photoId received no valid response',
  '409 wallet-full: too many cards',
])('redactMessage retains "%s"', (message) => {
  expect(redactMessage(message)).toBe(message);
});

test.each([
  ['No road near 47.49791, 19.04023', 'No road near …'],
  ['Cannot send to anna.kiss@example.com or +36 20 763 0101', 'Cannot send to … or …'],
  ['Invalid plate AA BB-123 on Váci út', 'Invalid plate … on …'],
  ['Kiss Anna has no card "my mother\'s pharmacy"', '… has no card …'],
  ['Cannot parse {"note":"blue\ndoor"}', 'Cannot parse …'],
  ['Cannot open https://maps.example.com/?q=home or geo:47,19', 'Cannot open … or …'],
  ['Cannot decode file:///data/user/anna/photo.jpg', 'Cannot decode …'],
])('redactMessage removes the values of %j', (message, expectedMessage) => {
  expect(redactMessage(message)).toBe(expectedMessage);
});

test('a chain has the causes, and Hermes frames without their directories', () => {
  const cause = z.object({ lat: z.number() }).safeParse({ lat: 'Budapest' }).error;
  const error = new TypeError('Cannot store the fix', { cause });
  error.stack = `TypeError: Cannot store the fix
    at storeFix (address at /var/containers/Bundle/Application/6F1C-77/Guide.app/main.jsbundle:1:52044)
    at forEach (native)
    at ?anon_0_ (address at index.android.bundle:1:731)`;

  expect(createErrorChain(error)).toMatchObject([
    {
      name: 'TypeError',
      message: 'Cannot store the fix',
      frames: ['storeFix (main.jsbundle:1:52044)', '?anon_0_ (index.android.bundle:1:731)'],
    },
    { name: 'ZodError', message: 'invalid_type at lat' },
  ]);
});

test('any thrown value gives a valid chain, and no number leaves in a message', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 900 }),
      fc.double(),
      fc.anything(),
      (text, value, cause) => {
        const chain = createErrorChain(new Error(`At ${value} ${text}${value}`, { cause }));
        expect(errorChainSchema.parse(chain)[0]?.message).not.toMatch(/\d/);
      },
    ),
  );
});
