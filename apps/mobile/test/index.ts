export { createSimulatedDevice } from '../dev/stand-ins/simulated-device';
export { signInDevice } from './sign-in-device';
export { createTestDataset } from './test-dataset';
export { createTestDevice } from './test-device';
export { createCardContent, synchronizeDevices } from './wallet/wallet-test-support';
