import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen, SectionHeading } from '../../../ui';

const CAR_LINK = { titleKey: 'trip:car.title', icon: MapPinned, path: '/car' } as const;
const LINKS = [
  { titleKey: 'carParks', icon: SquareParking, path: '/car-parks' },
  { titleKey: 'history.title', icon: ReceiptText, path: '/parking-history' },
  { titleKey: 'vehicles.title', icon: CarFront, path: '/vehicles' },
] as const;

interface ParkingTabProps extends ComponentProps<typeof Screen> {
  hasCarLink?: boolean;
}

/** The layout that the start screen and the active parking screen share. */
export function ParkingTab({ hasCarLink, children, ...screenProps }: ParkingTabProps) {
  const { t } = useTranslation(['parking', 'trip']);
  return (
    <Screen {...screenProps}>
      {children}
      <SectionHeading title={t('more')} />
      {(hasCarLink ? [CAR_LINK, ...LINKS] : LINKS).map(({ titleKey, icon, path }) => (
        <ListRow key={path} title={t(titleKey)} icon={icon} onPress={() => router.push(path)} />
      ))}
    </Screen>
  );
}
