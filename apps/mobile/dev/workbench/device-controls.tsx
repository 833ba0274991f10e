import { MINUTE_MS } from '@guide/core/time';
import { useStore } from 'zustand';
import { Section, StoreChoice, StoreSwitch, type PanelProps } from './controls';

const CLOCK_STEPS_MINUTES = [5, 15, 60];
export const NETWORK_LABELS = {
  online: 'Online',
  offline: 'Offline',
  'lost-responses': 'Responses lost',
};

export function DeviceControls({ simulator }: PanelProps) {
  const { stores, advanceClock } = simulator;
  const offsetMs = useStore(stores.clock, (state) => state.offsetMs);

  return (
    <Section title="Device">
      <StoreSwitch label="App in the foreground" store={stores.device} field="isInForeground" />
      <StoreSwitch label="Location switched on" store={stores.location} field="isLocationEnabled" />
      <StoreChoice label="Network" store={stores.network} field="mode" options={NETWORK_LABELS} />
      <StoreSwitch label="On Wi-Fi" store={stores.network} field="isOnWifi" />
      <StoreChoice
        label="Wi-Fi source"
        store={stores.network}
        field="wifiAddress"
        options={{ '192.168.1.20': 'Router', '172.20.10.2': 'Hotspot' }}
      />
      <StoreChoice
        label="Audio"
        store={stores.audio}
        field="result"
        options={{
          spoken: 'Normal',
          tone: 'In a call',
          speechFailed: 'No speech engine',
          suppressed: 'Rejected',
          failed: 'Failing',
        }}
      />
      <StoreChoice
        label="SMS"
        store={stores.sms}
        field="mode"
        options={{
          unattended: 'Sent directly',
          iosComposer: 'iOS composer',
          androidComposer: 'Android composer',
        }}
      />
      <StoreChoice
        label="Parking operator"
        store={stores.parkingOperator}
        field="behavior"
        options={{
          confirm: 'Confirms',
          delay: 'Is 4 min late',
          reject: 'Rejects a start',
          loseReply: 'Reply is lost',
          loseMessage: 'SMS is lost',
        }}
      />
      <StoreSwitch label="Mobile signal for SMS" store={stores.sms} field="hasService" />
      <div className="row">
        Clock
        <div className="actions">
          {CLOCK_STEPS_MINUTES.map((minutes) => (
            <button key={minutes} onClick={() => advanceClock(minutes * MINUTE_MS)}>
              +{minutes} min
            </button>
          ))}
          <button onClick={() => advanceClock(-offsetMs)}>Reset</button>
        </div>
      </div>
    </Section>
  );
}
