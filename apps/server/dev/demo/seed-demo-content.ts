import type { ServerContext } from '../../src/server-module';
import { seedDemoCards } from './demo-cards';
import { seedDemoRoadEvents } from './demo-road-events';
import { seedDemoUsers, type DemoUsers } from './demo-users';

/** Runs at every start and on any dataset, so it must be idempotent. */
type DemoSeed = (context: ServerContext, users: DemoUsers) => Promise<void>;

const DEMO_SEEDS: DemoSeed[] = [
  // In the order in which they run.
  seedDemoCards,
  seedDemoRoadEvents,
];

export async function seedDemoContent(context: ServerContext): Promise<void> {
  const users = await seedDemoUsers(context);
  for (const seedContent of DEMO_SEEDS) await seedContent(context, users);
}
