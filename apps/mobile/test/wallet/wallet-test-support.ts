import type { CardContent } from '@guide/core/cards';
import type { TestDevice } from '../test-device';

export function createCardContent(overrides: Partial<CardContent> = {}): CardContent {
  return {
    name: 'Kőrösi Pékség',
    barcodeFormat: 'ean13',
    barcodeValue: '0036000291452',
    color: '#14603C',
    note: '',
    isFavorite: false,
    ...overrides,
  };
}

/** The second round sends what the first one queued, and fetches what other devices sent in it. */
export async function synchronizeDevices(...devices: TestDevice[]): Promise<void> {
  for (let round = 0; round < 2; round += 1) {
    await Promise.all(devices.map((device) => device.runtime.sync.runAllTasks()));
  }
}
