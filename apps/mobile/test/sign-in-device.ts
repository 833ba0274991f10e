import { randomUUID } from 'node:crypto';
import type { TestServer } from '@guide/server/test';
import type { TestDevice } from './test-device';

/** Signs in with the code from the test inbox. `email` defaults to a new address. */
export async function signInDevice(
  device: TestDevice,
  server: TestServer,
  email = `member-${randomUUID()}@example.com`,
): Promise<string> {
  await device.runtime.account.requestSignInCode(email);
  await device.runtime.account.signIn(email, await server.inbox.readSignInCode(email));
  return email;
}
