import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createFakeHaptics } from '../../../dev/stand-ins/fake-haptics';
import { SharedRuntimeContext } from '../../hooks/use-runtime';
import { SwitchRow } from '../controls/switch-row';
import { FeedbackProvider } from './feedback-provider';
import { SlideIn } from './motion';

jest.useFakeTimers();

async function renderWithFeedback(children: ReactNode, isMotionReduced: boolean) {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  const runtime = { platform: { haptics: createFakeHaptics(), reportError: jest.fn() } };
  const wrapContent = (content: ReactNode) => (
    <SharedRuntimeContext value={runtime}>
      <FeedbackProvider>{content}</FeedbackProvider>
    </SharedRuntimeContext>
  );
  render(wrapContent(null));
  await act(async () => undefined);
  screen.rerender(wrapContent(children));
  return runtime.platform.haptics.store;
}

test.each([
  [false, 24],
  [true, 0],
])(
  'with isMotionReduced %s, a view starts %d dp from its place',
  async (isMotionReduced, translateY) => {
    await renderWithFeedback(<SlideIn from="bottom" aria-label="Sheet" />, isMotionReduced);

    expect(screen.getByLabelText('Sheet')).toHaveStyle({ transform: [{ translateY }] });
  },
);

test('a switch confirms a tap with haptic feedback', async () => {
  const store = await renderWithFeedback(
    <SwitchRow title="Voice" value onChange={jest.fn()} />,
    true,
  );

  fireEvent.press(screen.getByRole('switch'));

  expect(store.getState().playedFeedback).toEqual(['selection']);
});
