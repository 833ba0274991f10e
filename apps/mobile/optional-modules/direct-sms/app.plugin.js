const { AndroidConfig } = require('expo/config-plugins');

/** Google Play accepts SEND_SMS only after a review, so a default build does not apply this. */
module.exports = function withDirectSms(config) {
  return AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SEND_SMS',
  ]);
};
