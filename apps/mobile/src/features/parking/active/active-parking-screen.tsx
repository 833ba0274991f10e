import { composeStopMessage, getSessionProgress, type ParkingSession } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { Button, Section, SectionHeading, SPACING } from '../../../ui';
import { CarDetails, NavigateToCarButton } from '../../parked-car';
import { MessagePreview } from '../components/message-preview';
import { ParkingTab } from '../components/parking-tab';
import { ReminderWarning } from '../components/reminder-warning';
import { useIsSendingMessage, useSwappedDays } from '../use-parking-state';
import { SessionNotices } from './session-notices';
import { SessionSummary } from './session-summary';
import { SessionTimes } from './session-times';
import { useParkingStop } from './use-parking-stop';
import { useSessionStatus } from './use-session-status';

interface SessionProps {
  session: ParkingSession;
}

export function ActiveParkingScreen({ session }: SessionProps) {
  const { t } = useTranslation(['parking', 'trip']);
  const timeMs = useCurrentTimeMs();
  const { phase } = getSessionProgress(session, { timeMs, swappedDays: useSwappedDays() });
  const isRunning =
    session.state === 'active' && session.unansweredStopAt === null && phase !== 'probablyEnded';
  return (
    <ParkingTab
      title={t(isRunning ? 'active.title' : 'title')}
      footer={<SessionActions session={session} />}
      // The question of each state stands at the top.
      scrollResetKey={session.state}
    >
      <SessionDetails session={session} />
      <SectionHeading title={t('trip:car.title')} />
      <CarDetails />
    </ParkingTab>
  );
}

/** Separate from the screen, so that the clock does not re-render the map every second. */
function SessionDetails({ session }: SessionProps) {
  const status = useSessionStatus(session);
  const isSendingMessage = useIsSendingMessage();
  const isFailed = session.state === 'failed';
  return (
    <>
      <Section>
        <SessionSummary session={session} status={status} />
        {!isSendingMessage && <SessionNotices session={session} status={status} />}
        {!isFailed && session.state !== 'stopping' && <ReminderWarning hasPrompted />}
      </Section>
      {!isFailed && <SessionTimes session={session} status={status} />}
    </>
  );
}

function SessionActions({ session }: SessionProps) {
  const { t } = useTranslation('parking');
  const isSendingMessage = useIsSendingMessage();
  const stopAction = useParkingStop();
  return (
    <>
      <MessagePreview message={composeStopMessage(session)} />
      <View style={styles.buttons}>
        <NavigateToCarButton variant="secondary" style={styles.button} />
        <Button
          label={t('active.stopShort')}
          accessibilityLabel={t('active.stop')}
          variant="danger"
          isDisabled={session.state === 'stopping' || isSendingMessage}
          isLoading={isSendingMessage}
          onPress={() => stopAction.run(session)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%', paddingHorizontal: SPACING.sm },
});
