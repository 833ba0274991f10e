import { ActiveParkingScreen } from './active/active-parking-screen';
import { useStopLink } from './active/use-stop-link';
import { StartParkingScreen } from './start/start-parking-screen';
import { useUnresolvedSession } from './use-parking-state';

export function ParkingScreen() {
  const session = useUnresolvedSession();
  useStopLink();
  if (!session) return <StartParkingScreen />;
  // A new key resets the scroll offset, so that the question of these states is in view.
  const isBlocked = session.state === 'stopping' || session.state === 'failed';
  return <ActiveParkingScreen key={isBlocked ? session.state : 'running'} session={session} />;
}
