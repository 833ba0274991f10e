import { useStore } from 'zustand';
import type { BrowserSimulator } from './browser-simulator';

/** The visible notifications, with the buttons that tap them. */
export function NotificationList({ services }: Pick<BrowserSimulator, 'services'>) {
  const visible = useStore(services.notifications.store, (state) => state.visible);
  const driveNotification = useStore(services.location.store, (state) => state.driveNotification);

  function openNotification(notificationId: string, target: 'body' | 'action'): void {
    services.device.setForeground(true);
    services.notifications.openNotification(notificationId, target);
  }

  return (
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
  );
}
