import { createTestEvent } from '@guide/streets/test';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../test/test-device';

test('startup requires neither a server response nor a street file', async () => {
  const device = createTestDevice({
    bundle: { roadEvents: [createTestEvent([0, 0], { id: 'bundled' })] },
    fetch: () => new Promise(() => undefined),
  });

  const { roadEvents } = await device.launchApp();

  expect(roadEvents.store.getState().events).toMatchObject([{ id: 'bundled' }]);
});
