import { createStore } from 'zustand/vanilla';
import type { PushGateway } from '../../src/platform/notifications/push-gateway';
import type { FakeNetwork } from './fake-network';

export function createFakePushGateway(network: FakeNetwork) {
  const store = createStore<{ pushToken: string | null }>(() => ({
    pushToken: `ExponentPushToken[${crypto.randomUUID()}]`,
  }));

  const gateway: PushGateway = {
    async getPushToken() {
      if (network.store.getState().mode !== 'online') throw new TypeError('Network request failed');
      return store.getState().pushToken;
    },
  };
  return { ...gateway, store };
}
