import { MINUTE_MS } from '@guide/core/time';
import { useStore } from 'zustand';
import { Section, StoreChoice, StoreSwitch, type PanelProps } from './controls';

const CLOCK_STEPS_MINUTES = [5, 15, 60];
const DECISION_OPTIONS = { granted: 'Granted', denied: 'Denied' };
const PERMISSION_OPTIONS = { ...DECISION_OPTIONS, undetermined: 'Not asked yet' };

export function DeviceControls({ simulator }: PanelProps) {
  const { stores, services, advanceClock } = simulator;
  const offsetMs = useStore(stores.clock, (state) => state.offsetMs);

  /** Permissions change in the system settings, so the app sees them when it returns. */
  function returnFromSettings(): void {
    services.device.setForeground(false);
    services.device.setForeground(true);
  }

  return (
    <>
      <Section title="Device">
        <StoreSwitch label="App in the foreground" store={stores.device} field="isInForeground" />
        <StoreChoice
          label="Network"
          store={stores.network}
          field="mode"
          options={{ online: 'Online', offline: 'Offline', 'lost-responses': 'Responses lost' }}
        />
        <StoreChoice
          label="Audio"
          store={stores.audio}
          field="result"
          options={{
            spoken: 'Normal',
            tone: 'In a call',
            suppressed: 'Refused',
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
        <StoreSwitch label="SMS service" store={stores.sms} field="hasService" />
        <div className="row">
          Clock {offsetMs >= MINUTE_MS && `+${Math.floor(offsetMs / MINUTE_MS)} min`}
          <div className="actions">
            {CLOCK_STEPS_MINUTES.map((minutes) => (
              <button key={minutes} onClick={() => advanceClock(minutes * MINUTE_MS)}>
                +{minutes}′
              </button>
            ))}
            <button onClick={() => advanceClock(-offsetMs)}>Reset</button>
          </div>
        </div>
      </Section>
      <Section title="Permissions">
        <div onChange={returnFromSettings}>
          <StoreChoice
            label="Location"
            store={stores.location}
            field="permission"
            options={{ ...PERMISSION_OPTIONS, approximate: 'Approximate' }}
          />
          <StoreChoice
            label="Notifications"
            store={stores.notifications}
            field="permission"
            options={PERMISSION_OPTIONS}
          />
          <StoreChoice
            label="Exact alarms"
            store={stores.notifications}
            field="exactAlarmPermission"
            options={{ ...DECISION_OPTIONS, unknown: 'Unknown' }}
          />
          <StoreChoice
            label="Camera"
            store={stores.sensors}
            field="cameraPermission"
            options={DECISION_OPTIONS}
          />
        </div>
      </Section>
    </>
  );
}
