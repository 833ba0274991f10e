import {
  carrierSchema,
  MAX_VEHICLE_COUNT,
  type ParkingRequest,
  type ParkingSession,
  type UserSessionEvent,
} from '@guide/core/parking';
import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';
import { createReminderPermissions } from './reminder-permissions';
import { createRemoteSessions } from './remote-sessions';
import { createSessionController } from './session-controller';
import { openSessionRepository } from './session-repository';
import { createVehicleService } from './vehicle-service';
import { createZoneDirectory } from './zone-directory';

const preferencesSchema = z.object({
  /** Belongs to the SIM, so it is not synchronized. */
  carrier: carrierSchema.nullable().default(null),
  /** Hides the hint about a permission that the default Android build cannot read. */
  hasOpenedAlarmSettings: z.boolean().default(false),
});

export type ParkingService = Awaited<ReturnType<typeof createParkingService>>;

export async function createParkingService(context: RuntimeContext) {
  const { platform, userDatabase, i18n, addDisposer } = context;
  const preferences = await openPersistentStore(userDatabase, 'parking', preferencesSchema);
  const vehicles = await createVehicleService(context);
  const zones = createZoneDirectory(context);
  const remoteSessions = createRemoteSessions(context, zones);
  const repository = await openSessionRepository(context, remoteSessions.reloadSessions);
  await remoteSessions.reloadSessions();
  const controller = await createSessionController(context, repository);
  const permissions = createReminderPermissions(platform);

  function requestRefresh(): void {
    permissions.refreshPermissions().catch(platform.reportError);
    controller.refreshSession().catch(platform.reportError);
  }

  async function saveNewPlate({ id, plate }: ParkingSession): Promise<void> {
    if (!(await repository.isLatestOwnSession(id))) return;
    const savedPlates = vehicles.store.getState().vehicles.map((vehicle) => vehicle.plate);
    if (savedPlates.includes(plate) || savedPlates.length >= MAX_VEHICLE_COUNT) return;
    await vehicles.saveVehicle({ id: platform.createUuid(), plate, label: '' });
  }

  requestRefresh();
  addDisposer(platform.sms.addAttemptListener(requestRefresh));
  // Android does not make existing alarms exact when the user grants that in the settings.
  addDisposer(
    platform.device.addForegroundListener((isInForeground) => {
      if (isInForeground) requestRefresh();
    }),
  );
  i18n.on('languageChanged', requestRefresh);
  addDisposer(() => void i18n.off('languageChanged', requestRefresh));

  return {
    ...controller,
    preferences,
    vehicles,
    zones,
    remoteSessionStore: remoteSessions.store,
    permissionStore: permissions.store,
    openAlarmSettings: async (): Promise<void> => {
      await platform.notifications.openExactAlarmSettings();
      await preferences.updateState({ hasOpenedAlarmSettings: true });
    },
    listSessions: () => repository.listSessions(),
    listHistory: repository.listHistory,
    synchronizeHistory: repository.synchronizeHistory,
    async startSession(request: ParkingRequest): Promise<void> {
      // Before the composer opens, since the user may not return to the app from there.
      await permissions.requestPermission().catch(platform.reportError);
      await controller.startSession(request);
    },
    updateSession: async (event: UserSessionEvent): Promise<void> => {
      const wasConfirmed = controller.store.getState().session?.isStartConfirmed;
      await controller.updateSession(event);
      const { session } = controller.store.getState();
      // A plate that the operator has not accepted may be mistyped.
      if (wasConfirmed || !session?.isStartConfirmed) return;
      await saveNewPlate(session).catch(platform.reportError);
    },
  };
}
