import type { RoadEvent } from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-language';

export function useEventLocation({ street, settlement }: RoadEvent): string {
  const { t } = useTranslation('roadEvents');
  return useFormatter().formatRoadLocation(street || t('unnamedRoad'), settlement);
}
