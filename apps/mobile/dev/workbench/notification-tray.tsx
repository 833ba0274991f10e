import { useStore } from 'zustand';
import { NotificationList } from '../browser/notification-list';
import { formatClockTime, Section, type PanelProps } from './controls';

export function NotificationTray({ simulator: { services, stores } }: PanelProps) {
  const scheduled = useStore(stores.notifications, (state) => state.scheduled);
  return (
    <Section title="Notification tray">
      <NotificationList services={services} />
      <p className="hint">
        {scheduled[0]
          ? `${scheduled.length} scheduled, the next at ${formatClockTime(scheduled[0].triggerTimeMs)}.`
          : 'No reminder is scheduled.'}
      </p>
    </Section>
  );
}
