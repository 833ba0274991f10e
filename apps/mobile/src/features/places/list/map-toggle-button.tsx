import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton, useIsMapAvailable } from '../../../ui';

interface MapToggleButtonProps {
  isMapShown: boolean;
  onChange: (isMapShown: boolean) => void;
}

/** Switches between a list and its map. Renders nothing in a build without a map. */
export function MapToggleButton({ isMapShown, onChange }: MapToggleButtonProps) {
  const { t } = useTranslation('places');
  if (!useIsMapAvailable() && !isMapShown) return null;
  return (
    <IconButton
      icon={isMapShown ? List : MapIcon}
      label={t(isMapShown ? 'list.showList' : 'list.showMap')}
      isRepeatable
      onPress={() => {
        Keyboard.dismiss();
        onChange(!isMapShown);
      }}
    />
  );
}
