import { createSerialQueue } from '@guide/core/async';
import { vehicleRoutes } from '@guide/core/contracts/parking';
import {
  applyVehicleChange,
  vehicleChangeSchema,
  vehicleSchema,
  type Vehicle,
  type VehicleChange,
} from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

const storedVehiclesSchema = z.object({
  guestVehicles: z.array(vehicleSchema).default([]),
  /** The server's latest list for each member who has used this device. */
  vehiclesByUserId: z.record(z.string(), z.array(vehicleSchema)).default({}),
});

export interface VehicleService {
  /** The vehicles of the guest, or those of the signed-in member with unsent changes applied. */
  store: StoreApi<{ vehicles: Vehicle[] }>;
  saveVehicle: (vehicle: Vehicle) => Promise<void>;
  deleteVehicle: (id: string) => Promise<void>;
}

export async function createVehicleService(context: RuntimeContext): Promise<VehicleService> {
  const { userDatabase, session, outbox, sync, addDisposer } = context;
  const storage = await openPersistentStore(userDatabase, 'vehicles', storedVehiclesSchema);
  const enqueueRequest = createSerialQueue();

  /** Requests are serialized, so that an older list never replaces a newer one. */
  function storeResponse(userId: string, sendRequest: () => Promise<{ vehicles: Vehicle[] }>) {
    return enqueueRequest(async () => {
      const { vehicles } = await sendRequest();
      await storage.updateState(({ vehiclesByUserId }) =>
        userId === session.getUserId()
          ? { vehiclesByUserId: { ...vehiclesByUserId, [userId]: vehicles } }
          : {},
      );
    });
  }

  const changes = await outbox.openQueue({
    type: 'vehicle',
    payloadSchema: vehicleChangeSchema,
    sendPayload: ({ id, vehicle }, { api, userId }) =>
      storeResponse(userId, () =>
        vehicle
          ? api.request(vehicleRoutes.saveVehicle, { params: { id }, body: vehicle })
          : api.request(vehicleRoutes.deleteVehicle, { params: { id } }),
      ),
  });

  function listVehicles(): Vehicle[] {
    const userId = session.getUserId();
    const { guestVehicles, vehiclesByUserId } = storage.store.getState();
    if (userId === null) return guestVehicles;
    const pendingChanges = changes.store.getState().entries.map(({ payload }) => payload);
    return pendingChanges.reduce(applyVehicleChange, vehiclesByUserId[userId] ?? []);
  }

  function submitChange(change: VehicleChange): Promise<void> {
    const userId = session.getUserId();
    if (userId !== null) return changes.addEntry({ userId, id: change.id, payload: change });
    return storage.updateState(({ guestVehicles }) => ({
      guestVehicles: applyVehicleChange(guestVehicles, change),
    }));
  }

  const saveVehicle = ({ id, ...vehicle }: Vehicle) => submitChange({ id, vehicle });

  /** Idempotent. It also runs at launch, in case the process ended during a sign-in. */
  async function transferGuestVehicles(): Promise<void> {
    const { guestVehicles } = storage.store.getState();
    if (session.getUserId() === null || guestVehicles.length === 0) return;
    for (const vehicle of guestVehicles) await saveVehicle(vehicle);
    await storage.updateState({ guestVehicles: [] });
  }

  const store = createStore(() => ({ vehicles: listVehicles() }));
  for (const source of [storage.store, changes.store]) {
    addDisposer(source.subscribe(() => store.setState({ vehicles: listVehicles() })));
  }
  await transferGuestVehicles().catch(context.platform.reportError);
  session.addUserListener(transferGuestVehicles);
  session.addDeletionListener((userId) =>
    storage.updateState(({ vehiclesByUserId: { [userId]: deletedVehicles, ...remaining } }) => ({
      vehiclesByUserId: remaining,
    })),
  );
  sync.registerTask({
    intervalMs: SYNC_INTERVAL_MS,
    async synchronizeData() {
      const userId = session.getUserId();
      if (userId === null) return;
      const api = session.createUserApi(userId);
      await storeResponse(userId, () => api.request(vehicleRoutes.listVehicles, {}));
    },
  });

  return { store, saveVehicle, deleteVehicle: (id) => submitChange({ id, vehicle: null }) };
}
