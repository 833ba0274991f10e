import { setTimeout } from 'node:timers/promises';
import { vi } from 'vitest';
import type { TestDevice } from '../test-device';

/** The history loads more slowly than a replay runs. Requires a spy on `device.cipher.decryptBytes`. */
export async function waitForTurnHistory(device: TestDevice): Promise<void> {
  const { mock } = vi.mocked(device.cipher).decryptBytes;
  do await setTimeout();
  while (mock.settledResults.some(({ type }) => type === 'incomplete'));
}
