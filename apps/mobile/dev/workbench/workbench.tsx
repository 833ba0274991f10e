import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_700Bold } from '@expo-google-fonts/fira-sans/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState } from 'react';
import { SIMULATOR_READY_MESSAGE, type BrowserSimulator } from '../browser/browser-simulator';
import { ActivityLog } from './activity-log';
import { Choice, Section } from './controls';
import { DeviceControls } from './device-controls';
import { DriveControls } from './drive-controls';
import { NotificationTray } from './notification-tray';
import { PanelHeader } from './panel-header';
import { PermissionControls } from './permission-controls';
import { PositionControls } from './position-controls';
import { ShortcutControls } from './shortcut-controls';
import { StatusBar } from './status-bar';
import { TripControls } from './trip-controls';
import './simulator.css';
import './workbench.css';

/** Shows the app in a phone frame, beside the controls and logs of its simulated device. */
export function Workbench() {
  useFonts({ FiraSans_400Regular, FiraSans_700Bold });
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [simulator, setSimulator] = useState<BrowserSimulator>();
  const [orientation, setOrientation] = useState<'portrait' | 'landscape'>('portrait');

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === SIMULATOR_READY_MESSAGE)
        setSimulator(frameRef.current?.contentWindow?.simulator);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div className="simulator workbench">
      <main className="stage">
        <div className={`phone ${orientation}`}>
          {simulator && <StatusBar simulator={simulator} />}
          <iframe ref={frameRef} title="Phone" src={window.location.href} />
        </div>
      </main>
      {simulator && (
        <aside className="panel" aria-label="Simulator">
          <PanelHeader simulator={simulator} />
          <div>
            <TripControls simulator={simulator} />
            <DriveControls simulator={simulator} />
            <PositionControls simulator={simulator} />
            <DeviceControls simulator={simulator} />
            <PermissionControls simulator={simulator} />
          </div>
          <div>
            <Section title="Phone">
              <Choice
                label="Orientation"
                options={{ portrait: 'Portrait', landscape: 'Landscape' }}
                value={orientation}
                onChange={setOrientation}
              />
              <div className="actions">
                <button onClick={() => frameRef.current?.contentWindow?.location.replace('/')}>
                  Kill and restart the app
                </button>
              </div>
            </Section>
            <ShortcutControls simulator={simulator} />
            <NotificationTray simulator={simulator} />
            <ActivityLog simulator={simulator} />
          </div>
        </aside>
      )}
    </div>
  );
}
