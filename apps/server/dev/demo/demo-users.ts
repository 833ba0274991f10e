import type { User } from '@guide/core/accounts';
import { findOrCreateUser } from '../../src/modules/accounts';
import type { ServerContext } from '../../src/server-module';

export const DEMO_EMAILS = {
  member: 'member@example.com',
  owner: 'owner@example.com',
  moderator: 'moderator@example.com',
};

export type DemoUsers = Record<keyof typeof DEMO_EMAILS, User>;

export async function seedDemoUsers({ database, clock }: ServerContext): Promise<DemoUsers> {
  const seedUser = (profile: Pick<User, 'email' | 'displayName' | 'role'>) =>
    findOrCreateUser(database, profile, clock);
  return {
    member: await seedUser({
      email: DEMO_EMAILS.member,
      displayName: 'Demo member',
      role: 'member',
    }),
    owner: await seedUser({
      email: DEMO_EMAILS.owner,
      displayName: 'Demo owner',
      role: 'business',
    }),
    moderator: await seedUser({
      email: DEMO_EMAILS.moderator,
      displayName: 'Demo moderator',
      role: 'moderator',
    }),
  };
}
