import { DestinationScreen, NavigateButton } from '../features/places';

export default function DestinationRoute() {
  return (
    <DestinationScreen
      renderNavigation={(destination) => <NavigateButton destination={destination} />}
    />
  );
}
