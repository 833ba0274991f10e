import { createTestEvent } from '@guide/streets/test';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../test/test-device';

test('start-up needs neither a response from the server nor a street file', async () => {
  const device = createTestDevice({
    bundle: { roadEvents: [createTestEvent([0, 0], { id: 'bundled' })] },
    fetch: () => new Promise(() => undefined),
  });

  const { roadEvents } = await device.launchApp();

  expect(roadEvents.store.getState().events).toMatchObject([{ id: 'bundled' }]);
});
