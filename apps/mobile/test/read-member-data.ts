import { parkingRecordSchema } from '@guide/core/parking';
import type { TestDevice } from './test-device';

/** Returns every kind of member data that `device` shows, in a form that devices have in common. */
export async function readMemberData({ runtime }: TestDevice) {
  const { account, notificationPreferences, parking, submissions, wallet } = runtime;
  const { promoCategories, mutedRoadTypes } = notificationPreferences.store.getState();
  return {
    cards: await wallet.loadAllCards(),
    vehicles: parking.vehicles.store.getState().vehicles,
    history: (await parking.listHistory()).map((record) => parkingRecordSchema.parse(record)),
    promoCategories,
    mutedRoadTypes,
    displayName: account.profileStore.getState().value.displayName ?? '',
    submissions: submissions.store.getState().submissions,
  };
}
