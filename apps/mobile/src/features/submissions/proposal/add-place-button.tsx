import type { PlaceCategory } from '@guide/core/places';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui';

interface AddPlaceButtonProps {
  /** Preselected in the form. */
  category?: PlaceCategory;
  variant?: 'primary' | 'secondary';
}

export function AddPlaceButton({ category, variant = 'secondary' }: AddPlaceButtonProps) {
  const { t } = useTranslation('submissions');
  return (
    <Button
      variant={variant}
      icon={MapPinPlus}
      label={t('proposal.title')}
      onPress={() => router.push({ pathname: '/submissions/add', params: { category } })}
    />
  );
}
