import { systemClock } from '@guide/core/time';
import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { sendSMSAsync } from 'expo-sms';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createComposerGateway } from './composer-gateway';
import { createDirectSmsGateway, type DirectSmsModule } from './direct-sms-gateway';
import type { SmsGateway } from './sms-gateway';

const SEND_SMS_PERMISSION = 'android.permission.SEND_SMS';

const composer = createComposerGateway({
  clock: systemClock,
  presentComposer: async ({ phoneNumber, text }) => (await sendSMSAsync(phoneNumber, text)).result,
  openMessagingApp: ({ phoneNumber, text }) =>
    Linking.openURL(
      `sms:${phoneNumber}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`,
    ),
});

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
