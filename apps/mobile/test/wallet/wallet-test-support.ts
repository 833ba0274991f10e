import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import type { CardContent } from '@guide/core/cards';
import { BACKUP_DATABASE_NAME } from '../../src/features/wallet/service/backup-records';
import type { TestDevice } from '../test-device';

/** A PNG of 1 × 1 pixels. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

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

/** A feed read can queue a card, whose upload can queue a photo, hence three rounds. */
export async function synchronizeDevices(...devices: Pick<TestDevice, 'runtime'>[]): Promise<void> {
  for (let round = 0; round < 3; round += 1) {
    await Promise.all(devices.map((device) => device.runtime.sync.runAllTasks()));
  }
}

export const getBackupPath = (device: TestDevice) =>
  path.join(device.databaseDirectory, BACKUP_DATABASE_NAME);

/** Copies what Android's backup rules include to a phone on which the app has not yet run. */
export async function copySystemBackup(oldPhone: TestDevice, newPhone: TestDevice): Promise<void> {
  await oldPhone.runtime.wallet.updateBackup();
  await copyFile(getBackupPath(oldPhone), getBackupPath(newPhone));
}
