import type { RoadEvent } from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';

export function useEventLocation({ street, settlement }: RoadEvent): string {
  const { t } = useTranslation('roadEvents');
  return [street || t('unnamedRoad'), settlement].filter(Boolean).join(', ');
}
