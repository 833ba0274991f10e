import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../i18n/create-i18n';
import { ThemeProvider } from '../theme';
import { ConfirmDialogProvider, useConfirm } from './confirm-dialog';
import { ToastProvider } from './toast';

function Questions({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const requestConfirmation = useConfirm();
  useEffect(() => {
    for (const confirmLabel of ['Send STOP', 'Retry'])
      void requestConfirmation({ title: 'Question', confirmLabel }).then(onAnswer);
  }, [onAnswer, requestConfirmation]);
  return null;
}

test('on iOS the answer waits until the modal has gone, so that a composer can open', async () => {
  const handleAnswer = jest.fn();
  render(
    <I18nextProvider i18n={await createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ThemeProvider>
          <ToastProvider>
            <ConfirmDialogProvider>
              <Questions onAnswer={handleAnswer} />
            </ConfirmDialogProvider>
          </ToastProvider>
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );

  await act(async () => fireEvent.press(screen.getByText('Send STOP')));
  if (Platform.OS === 'ios') {
    expect(handleAnswer).not.toHaveBeenCalled();
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }

  expect(handleAnswer.mock.calls).toEqual([[true]]);
  expect(screen.getByText('Retry')).toBeVisible();
});
