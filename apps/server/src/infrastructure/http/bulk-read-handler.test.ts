import { EventEmitter } from 'node:events';
import { expect, test } from 'vitest';
import { createPauseCalculator } from './bulk-read-handler';

test('a bulk read pauses after queued or other requests, and not after its own alone', () => {
  const server = new EventEmitter();
  const getPauseMs = createPauseCalculator(server);

  const pausesMs = [1, 1, 2, 0, 1].map((requestCount) => {
    for (let index = 0; index < requestCount; index += 1) server.emit('request');
    return getPauseMs(5);
  });

  expect(pausesMs).toEqual([0, 0, 20, 20, 0]);
});
