import type { ServerContext } from '../../src/server-module';
import { seedDemoCards } from './demo-cards';
import { seedDemoEvents } from './demo-events';
import { seedDemoParking } from './demo-parking';
import { seedDemoRoadEvents } from './demo-road-events';
import { seedDemoShops } from './demo-shops';
import { seedDemoSubmissions } from './demo-submissions';
import { seedDemoUsers, type DemoUsers } from './demo-users';

/** Runs at every start and on any dataset, so it must be idempotent. */
type DemoSeed = (context: ServerContext, users: DemoUsers) => Promise<void>;

const DEMO_SEEDS: DemoSeed[] = [
  // In the order in which they run.
  seedDemoCards,
  seedDemoRoadEvents,
  seedDemoShops,
  seedDemoEvents,
  seedDemoParking,
  seedDemoSubmissions,
];

export async function seedDemoContent(context: ServerContext): Promise<void> {
  const users = await seedDemoUsers(context);
  for (const seedContent of DEMO_SEEDS) await seedContent(context, users);
}
