import { useStore } from 'zustand';
import { trip as tripTexts } from '../../src/i18n/locales/en/trip';
import type { BrowserSimulator } from './browser-simulator';
import { NotificationList } from './notification-list';
import '../workbench/simulator.css';

/** Simulates the navigation app that covers the app, with the notifications that appear over it. */
export function NavigatorApp({ services }: Pick<BrowserSimulator, 'services'>) {
  const navigatorId = useStore(services.links.store, (state) => state.openNavigatorId);
  const speedMps = useStore(services.location.store, (state) => state.lastFix?.speedMps ?? 0);
  if (!navigatorId) return null;
  const returnToApp = () => services.device.setForeground(true);
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="simulator navigator-app"
      aria-label="Navigation app"
      onCancel={returnToApp}
    >
      <h2>{tripTexts.navigators[navigatorId]}, simulated</h2>
      <p className="hint">It covers Traffic Guide, which is in the background.</p>
      <NotificationList services={services} />
      <p className="speed">{Math.round(speedMps * 3.6)} km/h</p>
      <button className="primary" onClick={returnToApp}>
        Switch to Traffic Guide
      </button>
    </dialog>
  );
}
