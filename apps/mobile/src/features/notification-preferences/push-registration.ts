import { NetworkError } from '@guide/core/api';
import { notificationRoutes } from '@guide/core/contracts/notifications';
import { PUSH_ID_PREFIX } from '@guide/core/notifications';
import { DAY_MS } from '@guide/core/time';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { loadDeviceId } from '../../storage/device-id';

/** `unsupported` means that the build has no push configuration. */
type PushStatus = 'pending' | 'registered' | 'unsupported';

/** Keeps this device registered for the push messages of the signed-in member. */
export async function startPushRegistration({
  platform,
  session,
  sync,
  userDatabase,
}: RuntimeContext): Promise<{ getPushStatus: () => PushStatus }> {
  const deviceId = await loadDeviceId(userDatabase, platform.createUuid);
  let sessionSequence = 0;
  let registeredKey: string | null = null;
  let status: PushStatus = 'pending';

  /**
   * The server deletes a registration with its session, and when the push service rejects its
   * token, as it can without the permission. A token can also rotate, hence the daily renewal.
   */
  async function getRegistrationKey(): Promise<string> {
    const dayIndex = Math.floor(platform.clock.getTimeMs() / DAY_MS);
    return [sessionSequence, dayIndex, await platform.notifications.getPermission()].join();
  }

  async function registerDevice(): Promise<void> {
    const userId = session.getUserId();
    if (userId === null) return;
    const key = await getRegistrationKey();
    if (key === registeredKey) return;

    const pushToken = await platform.push.getPushToken().catch((cause: unknown) => {
      throw new NetworkError('The push service issued no token', { cause });
    });
    if (pushToken !== null) {
      await session.createUserApi(userId).request(notificationRoutes.registerDevice, {
        params: { id: deviceId },
        body: { pushToken },
      });
    }
    registeredKey = key;
    if (userId === session.getUserId()) status = pushToken === null ? 'unsupported' : 'registered';
  }

  session.addUserListener(async () => {
    sessionSequence += 1;
    status = 'pending';
    // The tray holds the messages of the previous member.
    await platform.notifications.cancelNotifications(PUSH_ID_PREFIX).catch(platform.reportError);
  });
  sync.registerTask({ intervalMs: 0, synchronizeData: registerDevice });
  return { getPushStatus: () => status };
}
