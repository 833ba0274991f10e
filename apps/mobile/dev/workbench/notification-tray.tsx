import { useStore } from 'zustand';
import { formatClockTime, Section, type PanelProps } from './controls';

export function NotificationTray({ simulator: { services, stores } }: PanelProps) {
  const { visible, scheduled } = useStore(stores.notifications);
  const driveNotification = useStore(stores.location, (state) => state.driveNotification);

  function openNotification(notificationId: string, target: 'body' | 'action'): void {
    services.device.setForeground(true);
    services.notifications.openNotification(notificationId, target);
  }

  return (
    <Section title="Notification tray">
      <ul>
        {driveNotification && (
          <li className="notification">
            <strong>{driveNotification.title}</strong>
            {driveNotification.body}
          </li>
        )}
        {visible.map(({ id, title, body, actionLabel }) => (
          <li key={id} className="notification">
            <strong>{title}</strong>
            {body}
            <div className="actions">
              <button onClick={() => openNotification(id, 'body')}>Open</button>
              {actionLabel && (
                <button onClick={() => openNotification(id, 'action')}>{actionLabel}</button>
              )}
            </div>
          </li>
        ))}
      </ul>
      <p className="hint">
        {scheduled[0]
          ? `${scheduled.length} scheduled, the next at ${formatClockTime(scheduled[0].triggerTimeMs)}.`
          : 'No reminder is scheduled.'}
      </p>
    </Section>
  );
}
