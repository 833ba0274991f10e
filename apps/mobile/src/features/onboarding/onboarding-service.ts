import { migrateDatabase } from '@guide/replica/sqlite';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { openPersistentStore } from '../../storage/persistent-store';

// Only a database that an earlier release has opened has the wallet's tables at this point.
const MIGRATIONS = [
  `INSERT INTO key_values (key, value)
  SELECT 'onboarding', '{"isCompleted":true}' FROM schema_versions WHERE name = 'wallet'`,
];

const progressSchema = z.object({ isCompleted: z.boolean().default(false) });

export type OnboardingService = Awaited<ReturnType<typeof createOnboardingService>>;

/** Must be created before the wallet's service. */
export async function createOnboardingService({ platform, userDatabase }: RuntimeContext) {
  await migrateDatabase(userDatabase, 'onboarding', MIGRATIONS);
  const progress = await openPersistentStore(userDatabase, 'onboarding', progressSchema);
  const store = createStore(() => ({ isVisible: !progress.store.getState().isCompleted }));
  const hideOnboarding = () => store.setState({ isVisible: false });

  return {
    store,
    /** The next launch shows it again. */
    postponeOnboarding: hideOnboarding,
    /** Never rejects, so that a full disk cannot keep the user out of the app. */
    completeOnboarding: async (): Promise<void> => {
      await progress.updateState({ isCompleted: true }).catch(platform.reportError);
      hideOnboarding();
    },
  };
}
