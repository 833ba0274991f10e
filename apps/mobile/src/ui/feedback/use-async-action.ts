import { ApiError, NetworkError } from '@guide/core/api';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { getErrorMessageKey } from './error-message';
import { useToast } from './toast';

interface AsyncAction<TArguments extends unknown[]> {
  /** Ignores calls while `isRunning`, so a double tap runs the action once. */
  run: (...args: TArguments) => void;
  isRunning: boolean;
}

/** Replaces the general message for the errors that it knows. */
type ErrorMessageGetter = (error: unknown) => string | undefined;

/**
 * Returns a rejection handler that shows the error in a toast. Use it instead of `useAsyncAction`
 * where each call is a separate change, which must not be dropped while an earlier one is saved.
 */
export function useErrorToast(getErrorMessage?: ErrorMessageGetter): (error: unknown) => void {
  const { t } = useTranslation();
  const { reportError } = useRuntime().platform;
  const showToast = useToast();
  return (error) => {
    const message = getErrorMessage?.(error);
    const isExpected = message || error instanceof ApiError || error instanceof NetworkError;
    if (!isExpected) reportError(error);
    showToast({ message: message ?? t(getErrorMessageKey(error)), isError: true });
  };
}

/** Runs `action` from an event handler and shows its failure in a toast. */
export function useAsyncAction<TArguments extends unknown[]>(
  action: (...args: TArguments) => Promise<unknown>,
  getErrorMessage?: ErrorMessageGetter,
): AsyncAction<TArguments> {
  const showError = useErrorToast(getErrorMessage);
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(args: TArguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runAction(args), isRunning };
}
