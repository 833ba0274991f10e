import { beforeEach, expect, test } from 'vitest';
import { ignoreRepeatedTaps } from './ignore-repeated-taps';

let timestamp = 0;
let pressedLabels: string[] = [];

function tapControl(label: string, delayMs: number, pageY = 700): void {
  timestamp += delayMs;
  ignoreRepeatedTaps(() => pressedLabels.push(label), { isRepeatable: label === '+30 min' })({
    nativeEvent: { pageX: 180, pageY, timestamp },
  });
}

beforeEach(() => {
  timestamp += 60_000;
  pressedLabels = [];
});

test('a triple tap presses once, and a later tap presses again', () => {
  for (const delayMs of [0, 250, 250]) tapControl('Send code', delayMs);
  tapControl('Retry', 600);
  expect(pressedLabels).toEqual(['Send code', 'Retry']);
});

test('the second tap does not press the control that replaced the first', () => {
  tapControl('Discard first', 0);
  tapControl('Discard second', 150, 710);
  expect(pressedLabels).toEqual(['Discard first']);
});

test('a repeatable control counts every tap, and the control that replaces it none', () => {
  for (const label of ['+30 min', '+30 min', '+30 min', 'Stop']) tapControl(label, 150);
  expect(pressedLabels).toEqual(['+30 min', '+30 min', '+30 min']);
});

test('a triple tap does not press a repeatable control that replaced the first', () => {
  for (const label of ['Start', '+30 min', '+30 min']) tapControl(label, 150);
  expect(pressedLabels).toEqual(['Start']);
});

test('a quick tap at another position presses', () => {
  tapControl('Report', 0);
  tapControl('Police', 150, 500);
  expect(pressedLabels).toEqual(['Report', 'Police']);
});

test('an activation without a position always presses', () => {
  tapControl('Next', 0);
  const handlePress = ignoreRepeatedTaps(() => pressedLabels.push('Save'));
  handlePress({ nativeEvent: {} });
  handlePress({ nativeEvent: {} });
  expect(pressedLabels).toEqual(['Next', 'Save', 'Save']);
});
