import { placeRoutes } from '@guide/core/contracts/places';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { Button, useAsyncAction } from '../../../ui';

interface DismissButtonProps {
  placeId: string;
  variant: 'secondary' | 'text';
  /** Reloads the list that contains the place. */
  onDismiss: () => Promise<unknown>;
}

/** Takes a removed or taken-over shop off the member's list. */
export function DismissButton({ placeId, variant, onDismiss }: DismissButtonProps) {
  const { t } = useTranslation('business');
  const { api } = useRuntime();
  const dismissAction = useAsyncAction(async () => {
    await api.request(placeRoutes.dismissFormerPlace, { params: { id: placeId } });
    await onDismiss();
  });
  return (
    <Button
      variant={variant}
      label={t('shop.dismiss')}
      isLoading={dismissAction.isRunning}
      onPress={dismissAction.run}
    />
  );
}
