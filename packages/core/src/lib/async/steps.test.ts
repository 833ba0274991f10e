import { expect, onTestFinished, test, vi } from 'vitest';
import { runSteps, runStepsInSlices, scaleProgress, type Steps } from './steps';

function* createSteps(onStep: () => void): Steps<string> {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    onStep();
    yield progress;
  }
  return 'result';
}

test('runSteps returns the result after the last step', () => {
  expect(runSteps(createSteps(() => undefined))).toBe('result');
});

test('a waiting timer runs between two slices, each of which reports its progress', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const events: unknown[] = [];
  const steps = createSteps(() => vi.advanceTimersByTime(10));
  setTimeout(() => events.push('timer'), 0);

  events.push(await runStepsInSlices(scaleProgress(steps, 0.5, 1), (value) => events.push(value)));

  expect(events).toEqual([0.75, 'timer', 1, 'result']);
});
