import { Section, StoreChoice, type PanelProps } from './controls';

const DECISION_OPTIONS = { granted: 'Granted', denied: 'Denied' };
const PERMISSION_OPTIONS = { ...DECISION_OPTIONS, undetermined: 'Not asked yet' };

export function PermissionControls({ simulator: { stores, services } }: PanelProps) {
  /** Simulates a change in the system settings, which the app reads on its return to the foreground. */
  function returnFromSettings(): void {
    services.device.setForeground(false);
    services.device.setForeground(true);
  }

  return (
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
  );
}
