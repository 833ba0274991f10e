import { vehicleRoutes } from '@guide/core/contracts/parking';
import { applyVehicleChange, vehicleChangeSchema, type Vehicle } from '@guide/core/parking';
import { migrateDatabase } from '@guide/replica/sqlite';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createDerivedStore } from '../../../storage/derived-store';
import { openMemberDocument } from '../../../sync/member-document';

const MIGRATIONS = [
  `INSERT INTO documents (owner_id, name, value)
  WITH stored (json) AS (SELECT value FROM key_values WHERE key = 'vehicles' AND json_valid(value))
  SELECT key, 'vehicle', json_object('vehicles', json(value), 'versions', json_object())
  FROM stored, json_each(stored.json, '$.vehiclesByUserId')
  UNION ALL
  SELECT '', 'vehicle', json_object('vehicles', json -> 'guestVehicles', 'versions', json((
    SELECT json_group_object(value ->> 'id', 0) FROM json_each(stored.json, '$.guestVehicles')
  ))) FROM stored;
  INSERT OR IGNORE INTO accounts (id) SELECT owner_id FROM documents WHERE owner_id <> '';
  DELETE FROM key_values WHERE key = 'vehicles' AND json_valid(value)`,
];

export async function createVehicleService(context: RuntimeContext) {
  await migrateDatabase(context.userDatabase, 'vehicles', MIGRATIONS);
  const document = await openMemberDocument(context, {
    name: 'vehicle',
    valueSchema: vehicleRoutes.listVehicles.response,
    changeSchema: vehicleChangeSchema,
    defaultValue: { vehicles: [], versions: {} },
    fetchValue: (api) => api.request(vehicleRoutes.listVehicles, {}),
    sendChange: ({ id, vehicle, version }, api) =>
      vehicle
        ? api.request(vehicleRoutes.saveVehicle, { params: { id }, body: { ...vehicle, version } })
        : api.request(vehicleRoutes.deleteVehicle, { params: { id }, query: { version } }),
    applyChange: (value, change) => ({
      ...value,
      vehicles: applyVehicleChange(value.vehicles, change),
    }),
    createChange: (id, { vehicles }) => ({
      id,
      vehicle: vehicles.find((vehicle) => vehicle.id === id) ?? null,
    }),
  });

  return {
    store: createDerivedStore(document.store, ({ value, entries }) => ({
      vehicles: value.vehicles,
      /** The changes that the server rejected, which `vehicles` leaves out. */
      rejections: entries.flatMap(({ id, payload: { vehicle }, rejectionCode }) =>
        vehicle && rejectionCode !== null ? { id, plate: vehicle.plate, rejectionCode } : [],
      ),
    })),
    saveVehicle: ({ id, ...vehicle }: Vehicle) =>
      document.submitChange({ id, payload: { id, vehicle } }),
    deleteVehicle: async (id: string) => {
      await document.submitChange({ id, payload: { id, vehicle: null } });
      // The deletion frees quota, so a vehicle that the server rejected may now be stored.
      await document.retryRejectedChanges(() => true);
    },
    discardRejection: document.discardChange,
  };
}
