import {
  findOperatorEnd,
  findSentStop,
  requiresCarrier,
  resolveSmsNumber,
} from '@guide/core/parking';
import { HOUR_MS, SECOND_MS } from '@guide/core/time';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { Section } from '../../../ui';
import { ParkingTab } from '../components/parking-tab';
import { OPEN_PLAN } from '../components/plan-input';
import { PlannedEndFields } from '../components/planned-end-fields';
import { ReminderWarning } from '../components/reminder-warning';
import { StopQuestion } from '../components/stop-question';
import { useParkingService } from '../context';
import { useLatestSession, useSwappedDays } from '../use-parking-state';
import { CarrierField, CarrierRow } from './carrier-field';
import { ParkingAnswer } from './parking-answer';
import { RemoteSessionFooter } from './remote-session-footer';
import { StartFooter } from './start-footer';
import { TariffDetails } from './tariff-details';
import { usePlateSelection } from './use-plate-selection';
import { useRemoteSession } from './use-remote-session';
import { useZoneSelection } from './use-zone-selection';
import { VehicleFields } from './vehicle-fields';
import { ZoneFields } from './zone-fields';
import { ZoneMap } from './zone-map';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;
const MAX_STOP_QUESTION_AGE_MS = 12 * HOUR_MS;

function PreviousStopQuestion({ timeMs }: { timeMs: number }) {
  const session = useLatestSession();
  const stop = session && !session.isClosed && findSentStop(session);
  if (!stop || timeMs - Date.parse(stop.sentAt) > MAX_STOP_QUESTION_AGE_MS) return null;
  return (
    <Section>
      <StopQuestion session={session} />
    </Section>
  );
}

export function StartParkingScreen() {
  const { t } = useTranslation('parking');
  const parking = useParkingService();
  const timeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const swappedDays = useSwappedDays();
  const carrier = useStore(parking.preferences.store, (state) => state.carrier);
  const zoneSelection = useZoneSelection(timeMs);
  const codeInputRef = useRef<TextInput>(null);
  const plateSelection = usePlateSelection();
  const [planInput, setPlanInput] = useState(OPEN_PLAN);
  const remoteSession = useRemoteSession(plateSelection.plate, timeMs);
  const { zone } = zoneSelection;
  const operatorEnd = zone && findOperatorEnd(zone, timeMs, swappedDays);

  return (
    <ParkingTab
      title={t('title')}
      hasCarLink
      footer={
        remoteSession ? (
          <RemoteSessionFooter
            record={remoteSession.record}
            onDismiss={remoteSession.dismissRecord}
          />
        ) : (
          <StartFooter
            zoneSelection={zoneSelection}
            plate={plateSelection.plate}
            smsNumber={zone && resolveSmsNumber(zone, carrier)}
            planInput={planInput}
            operatorEnd={operatorEnd}
            timeMs={timeMs}
            onEditCode={() => codeInputRef.current?.focus()}
          />
        )
      }
    >
      <PreviousStopQuestion timeMs={timeMs} />
      <ParkingAnswer selection={zoneSelection} timeMs={timeMs} />
      <ZoneMap selection={zoneSelection} />
      <ZoneFields selection={zoneSelection} codeInputRef={codeInputRef} />
      <VehicleFields selection={plateSelection} />
      {carrier === null && zone && requiresCarrier(zone) && <CarrierField />}
      <Section title={t('plan.question')}>
        <PlannedEndFields
          value={planInput}
          onChange={setPlanInput}
          timeMs={timeMs}
          operatorEnd={operatorEnd}
        />
        <ReminderWarning />
      </Section>
      {zone && <TariffDetails zone={zone} />}
      {carrier !== null && <CarrierRow carrier={carrier} />}
    </ParkingTab>
  );
}
