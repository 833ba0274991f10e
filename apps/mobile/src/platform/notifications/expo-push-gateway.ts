import { getExpoPushTokenAsync } from 'expo-notifications';
import type { PushGateway } from './push-gateway';

/** `projectId` identifies the EAS project that holds the FCM and APNs credentials. */
export function createExpoPushGateway(projectId: string | undefined): PushGateway {
  return {
    getPushToken: async () =>
      projectId ? (await getExpoPushTokenAsync({ projectId })).data : null,
  };
}
