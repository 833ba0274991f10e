import type { PlaceCategory } from '@guide/core/places';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui';

/** `category` is preselected in the form. */
export function openProposalForm(category?: PlaceCategory): void {
  router.push({ pathname: '/submissions/add', params: { category } });
}

export function AddPlaceButton({ variant = 'secondary' }: { variant?: 'primary' | 'secondary' }) {
  const { t } = useTranslation('submissions');
  return (
    <Button
      variant={variant}
      icon={MapPinPlus}
      label={t('proposal.title')}
      onPress={() => openProposalForm()}
    />
  );
}
