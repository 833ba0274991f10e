import { expect, jest, test } from '@jest/globals';
import { createFakeDeviceState } from '../../../dev/stand-ins/fake-device-state';
import { createFakeNetwork } from '../../../dev/stand-ins/fake-network';
import { startExpoErrorReporter } from './expo-error-reporter';

/** Resolves to the body of the first request after the launch. */
function launchReporter(): Promise<unknown> {
  return new Promise((resolve) => {
    const network = createFakeNetwork(async (_, { body }) => {
      resolve(JSON.parse(body as string));
      throw new TypeError('Network request failed');
    });
    startExpoErrorReporter({
      apiUrl: 'https://server.invalid',
      fetch: network.fetch,
      application: { version: '1.1.0', storeUrl: undefined },
      device: createFakeDeviceState(network, []),
    });
  });
}

test("an uncaught error reaches React Native's handler, and the next launch sends it", async () => {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  void launchReporter();
  const error = new TypeError('undefined is not a function');

  ErrorUtils.getGlobalHandler()(error, true);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  expect(await launchReporter()).toMatchObject({
    appVersion: '1.1.0',
    isFatal: true,
    chain: [{ name: 'TypeError', message: error.message }],
  });
});
