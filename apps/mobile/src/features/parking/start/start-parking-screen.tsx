import { findOperatorEnd, requiresCarrier, resolveSmsNumber } from '@guide/core/parking';
import { SECOND_MS } from '@guide/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { Banner, Section } from '../../../ui';
import { ParkingTab } from '../components/parking-tab';
import { OPEN_PLAN } from '../components/plan-input';
import { PlannedEndFields } from '../components/planned-end-fields';
import { ReminderWarning } from '../components/reminder-warning';
import { useParkingService } from '../context';
import { useCanStopAutomatically, useSwappedDays } from '../use-parking-state';
import { CarrierField } from './carrier-field';
import { StartFooter } from './start-footer';
import { StopReplyQuestion } from './stop-reply-question';
import { PaidHoursNotice, TariffDetails } from './tariff-details';
import { usePlateSelection } from './use-plate-selection';
import { useZoneSelection } from './use-zone-selection';
import { VehicleFields } from './vehicle-fields';
import { ZoneFields } from './zone-fields';
import { ZoneMap } from './zone-map';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function StartParkingScreen() {
  const { t } = useTranslation('parking');
  const parking = useParkingService();
  const canStopAutomatically = useCanStopAutomatically();
  const timeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const swappedDays = useSwappedDays();
  const carrier = useStore(parking.preferences.store, (state) => state.carrier);
  const zoneSelection = useZoneSelection(timeMs);
  const plateSelection = usePlateSelection();
  const [planInput, setPlanInput] = useState(OPEN_PLAN);
  // A stored carrier rarely changes, so its field is below the per-session fields.
  const [hadCarrier] = useState(carrier !== null);
  const { zone } = zoneSelection;
  const carrierField = zone && requiresCarrier(zone) && <CarrierField carrier={carrier} />;

  return (
    <ParkingTab
      title={t('title')}
      footer={
        <StartFooter
          zoneSelection={zoneSelection}
          plate={plateSelection.plate}
          smsNumber={zone && resolveSmsNumber(zone, carrier)}
          planInput={planInput}
          timeMs={timeMs}
        />
      }
    >
      <StopReplyQuestion timeMs={timeMs} />
      <ZoneMap selection={zoneSelection} />
      <ZoneFields selection={zoneSelection} />
      {zone && <PaidHoursNotice zone={zone} timeMs={timeMs} />}
      <VehicleFields selection={plateSelection} />
      {!hadCarrier && carrierField}
      <Section title={t('plan.title')}>
        <PlannedEndFields
          value={planInput}
          onChange={setPlanInput}
          timeMs={timeMs}
          operatorEnd={zone && findOperatorEnd(zone, timeMs, swappedDays)}
        />
        {planInput.choice !== 'open' && (
          <Banner message={t(canStopAutomatically ? 'plan.automaticStop' : 'plan.manualStop')} />
        )}
        <ReminderWarning />
      </Section>
      {zone && <TariffDetails zone={zone} />}
      {hadCarrier && carrierField}
    </ParkingTab>
  );
}
