import { ActiveParkingScreen } from './active/active-parking-screen';
import { useStopLink } from './active/use-stop-link';
import { StartParkingScreen } from './start/start-parking-screen';
import { useUnresolvedSession } from './use-parking-state';

export function ParkingScreen() {
  const session = useUnresolvedSession();
  useStopLink();
  return session ? <ActiveParkingScreen session={session} /> : <StartParkingScreen />;
}
