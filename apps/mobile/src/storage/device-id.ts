import { readValue, writeValue, type Database } from '@guide/replica/sqlite';

const DEVICE_ID_KEY = 'device-id';

/** Returns the random id by which the server addresses push messages to this installation. */
export function loadDeviceId(userDatabase: Database, createUuid: () => string): Promise<string> {
  return userDatabase.runTransaction(async (transaction) => {
    const storedId = await readValue(transaction, DEVICE_ID_KEY);
    if (storedId !== null) return storedId;
    const deviceId = createUuid();
    await writeValue(transaction, DEVICE_ID_KEY, deviceId);
    return deviceId;
  });
}
