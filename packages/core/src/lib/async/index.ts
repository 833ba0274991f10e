export * from './serial-queue';
export * from './steps';
