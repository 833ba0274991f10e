import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../ui';
import { ROAD_SIDES, type RoadSide } from './road-side';

interface SideControlProps {
  value: RoadSide;
  size?: 'drive';
  onChange: (side: RoadSide) => void;
}

export function SideControl(props: SideControlProps) {
  const { t } = useTranslation('roadEvents');
  return (
    <SegmentedControl
      {...props}
      label={t('fields.direction')}
      options={ROAD_SIDES.map((value) => ({ value, label: t(`sides.${value}`) }))}
    />
  );
}
