import { SECOND_MS } from '@guide/core/time';
import { getExpoPushTokenAsync } from 'expo-notifications';
import type { PushGateway } from './push-gateway';

/** Without a route to its push service, iOS reports neither a token nor an error. */
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

/** `projectId` identifies the EAS project that holds the FCM and APNs credentials. */
export function createExpoPushGateway(projectId: string | undefined): PushGateway {
  return {
    async getPushToken() {
      if (!projectId) return null;
      return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
          () => reject(new Error(`No push token was issued within ${TOKEN_TIMEOUT_MS} ms`)),
          TOKEN_TIMEOUT_MS,
        );
        getExpoPushTokenAsync({ projectId })
          .finally(() => clearTimeout(timeoutId))
          .then(({ data }) => resolve(data), reject);
      });
    },
  };
}
