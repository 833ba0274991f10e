import { findOperatorEnd, getKnownEndMs, type ParkingRecord } from '@guide/core/parking';
import { DAY_MS } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { readRemoteRunningRecords } from './session-table';
import type { ZoneDirectory } from './zone-directory';

/** The other device may be lost, and then never reports the end of a session that has no limit. */
const MAX_REMOTE_SESSION_AGE_MS = DAY_MS;

export interface RemoteSession {
  record: ParkingRecord;
  /** When the session has presumably ended without a further upload. */
  endMs: number;
}

/** Tracks the running sessions that the member's other devices have started. */
export function createRemoteSessions(
  { memberData, publicData }: RuntimeContext,
  zones: ZoneDirectory,
) {
  const store = createStore<{ sessions: RemoteSession[] }>(() => ({ sessions: [] }));

  function getEndMs({ zoneCode, startAt, plannedEndAt, isStopAutomatic }: ParkingRecord): number {
    const startMs = Date.parse(startAt);
    const zone = zones.findZoneByCode(zoneCode, null);
    const swappedDays = publicData.swappedDays.store.getState().records;
    const operatorEndMs = getKnownEndMs(zone && findOperatorEnd(zone, startMs, swappedDays));
    return Math.min(
      operatorEndMs < Infinity ? operatorEndMs : startMs + MAX_REMOTE_SESSION_AGE_MS,
      isStopAutomatic && plannedEndAt ? Date.parse(plannedEndAt) : Infinity,
    );
  }

  async function reloadSessions(): Promise<void> {
    const records = await readRemoteRunningRecords(memberData.getScope());
    store.setState({ sessions: records.map((record) => ({ record, endMs: getEndMs(record) })) });
  }

  memberData.addReloadListener(reloadSessions);
  return { store, reloadSessions };
}
