import { createAccountService } from '../features/account/runtime';
import { createCardRequestService } from '../features/club/runtime';
import { createDriveService } from '../features/drive/runtime';
import { createMapUpdateService } from '../features/map-update/runtime';
import { createPreferenceService } from '../features/notification-preferences/runtime';
import { createOnboardingService } from '../features/onboarding/runtime';
import { createParkedCarService } from '../features/parked-car/runtime';
import { createParkingService } from '../features/parking/runtime';
import { createSearchService } from '../features/places/runtime';
import { createRoadEventService } from '../features/road-events/runtime';
import { createSubmissionService } from '../features/submissions/runtime';
import { createTripService } from '../features/trip/runtime';
import { createWalletService } from '../features/wallet/runtime';
import type { PlatformServices } from '../platform/platform-services';
import { createRuntimeContext, type RuntimeContext } from './runtime-context';

async function createFeatureServices(context: RuntimeContext) {
  const onboarding = await createOnboardingService(context);
  const roadEvents = await createRoadEventService(context);
  const notificationPreferences = await createPreferenceService(context);
  const drive = await createDriveService(context, roadEvents, notificationPreferences);
  const parking = await createParkingService(context);
  // It reads the document that a migration of parking writes.
  const parkedCar = await createParkedCarService(context);
  return {
    account: await createAccountService(context),
    cardRequests: await createCardRequestService(context),
    onboarding,
    roadEvents,
    drive,
    parking,
    parkedCar,
    trip: await createTripService(context, { drive, parkedCar, parking }),
    mapUpdate: await createMapUpdateService(context, drive),
    notificationPreferences,
    search: await createSearchService(context),
    submissions: await createSubmissionService(context),
    wallet: await createWalletService(context),
  };
}

export type AppRuntime = RuntimeContext &
  Awaited<ReturnType<typeof createFeatureServices>> & { dispose(): Promise<void> };

/**
 * Starts everything that works without a React tree. It waits for local storage only, never for the
 * network or the street file.
 */
export async function createAppRuntime(platform: PlatformServices): Promise<AppRuntime> {
  const disposers: (() => void | Promise<void>)[] = [];

  async function dispose(): Promise<void> {
    for (const runDisposer of disposers.splice(0).reverse()) await runDisposer();
  }

  try {
    const context = await createRuntimeContext(platform, (disposer) => disposers.push(disposer));
    const services = await createFeatureServices(context);
    context.sync.startPolling();
    disposers.push(() => context.sync.stopPolling());
    return { ...context, ...services, dispose };
  } catch (error) {
    await dispose();
    throw error;
  }
}
