export { runCommand } from '../src/run-command';
export { DEMO_EMAILS } from './demo/demo-users';
export { seedDemoContent } from './demo/seed-demo-content';
export { withDatasetLock } from './dev-database';
export { startDevServer } from './dev-server';
