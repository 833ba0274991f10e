import { SECOND_MS } from '@guide/core/time';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { Banner, Button, useAsyncAction } from '../../../ui';

const DELAY_SECONDS = 15;

/** Schedules a notification as a parking reminder does, which tests the settings that no API reads. */
export function ReminderTest() {
  const { t } = useTranslation('help');
  const { clock, notifications } = useRuntime().platform;
  const [result, setResult] = useState<'scheduled' | 'blocked'>();
  const scheduleAction = useAsyncAction(async () => {
    if ((await notifications.requestPermission()) !== 'granted') return setResult('blocked');
    await notifications.scheduleNotification({
      id: 'reminder-test',
      channel: 'parking',
      title: t('reminderTest.title'),
      body: t('reminderTest.body'),
      path: '/help/self-check',
      triggerTimeMs: clock.getTimeMs() + DELAY_SECONDS * SECOND_MS,
    });
    setResult('scheduled');
  });
  return (
    <>
      {result === 'blocked' && (
        <Banner tone="warning" message={t('findings.notificationsDenied')} />
      )}
      {result === 'scheduled' && (
        <Banner message={t('reminderTest.hint', { seconds: DELAY_SECONDS })} />
      )}
      <Button
        variant="secondary"
        icon={Bell}
        label={t('reminderTest.action')}
        onPress={scheduleAction.run}
      />
    </>
  );
}
