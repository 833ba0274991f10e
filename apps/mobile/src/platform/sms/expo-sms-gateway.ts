import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { sendSMSAsync } from 'expo-sms';
import { PermissionsAndroid } from 'react-native';
import { createDirectSmsGateway, type DirectSmsModule } from './direct-sms-gateway';
import type { SmsGateway } from './sms-gateway';

const SEND_SMS_PERMISSION = 'android.permission.SEND_SMS';

/** The system composer, which cannot schedule a message. */
const composer: SmsGateway = {
  canSendUnattended: false,
  sendMessage: async ({ phoneNumber, text }) => (await sendSMSAsync(phoneNumber, text)).result,
  scheduleMessage: async () => false,
  cancelScheduledMessage: async () => undefined,
  getScheduledAttempt: async () => null,
  addAttemptListener: () => () => undefined,
};

/** Returns `null` unless the build links the optional module. */
export function findDirectSmsModule(): DirectSmsModule | null {
  return requireOptionalNativeModule<DirectSmsModule>('DirectSms');
}

export function createExpoSmsGateway(nativeModule: DirectSmsModule | null): SmsGateway {
  if (!nativeModule) return composer;
  return createDirectSmsGateway({
    nativeModule,
    composer,
    createUuid: randomUUID,
    hasPermission: () => PermissionsAndroid.check(SEND_SMS_PERMISSION),
    requestPermission: async () =>
      (await PermissionsAndroid.request(SEND_SMS_PERMISSION)) === 'granted',
  });
}
