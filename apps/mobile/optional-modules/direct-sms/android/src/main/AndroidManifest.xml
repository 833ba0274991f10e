<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- SEND_SMS would otherwise imply that the app requires telephony. -->
  <uses-feature android:name="android.hardware.telephony" android:required="false" />

  <application>
    <receiver android:name="expo.modules.directsms.DirectSmsReceiver" android:exported="false">
      <intent-filter>
        <action android:name="android.intent.action.BOOT_COMPLETED" />
        <action android:name="android.intent.action.MY_PACKAGE_REPLACED" />
        <action android:name="android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED" />
      </intent-filter>
    </receiver>
  </application>
</manifest>
