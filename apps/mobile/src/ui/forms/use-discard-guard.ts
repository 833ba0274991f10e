import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, type ConfirmOptions } from '../feedback/confirm-dialog';

export function useDiscardConfirmOptions(): ConfirmOptions {
  const { t } = useTranslation();
  return {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  };
}

/**
 * Requests confirmation before navigation away from unsaved input. Returns a function that disables
 * the guard: call it after a successful save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const discardConfirmOptions = useDiscardConfirmOptions();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
      return;
    }
    void requestConfirmation(discardConfirmOptions).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
