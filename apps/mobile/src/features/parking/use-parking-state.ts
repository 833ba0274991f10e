import type { SwappedDays } from '@guide/core/calendar';
import {
  isUnresolved,
  type ParkingSession,
  type RuleIndex,
  type Vehicle,
  type ZoneIndex,
} from '@guide/core/parking';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { useParkingService } from './context';

export function useLatestSession(): ParkingSession | null {
  return useStore(useParkingService().store, (state) => state.session);
}

export function useUnresolvedSession(): ParkingSession | null {
  const session = useLatestSession();
  return session && isUnresolved(session) ? session : null;
}

export function useIsSendingMessage(): boolean {
  return useStore(useParkingService().store, (state) => state.isSendingMessage);
}

export function useVehicles(): Vehicle[] {
  return useStore(useParkingService().vehicles.store, (state) => state.vehicles);
}

export function useSwappedDays(): SwappedDays {
  return useStore(useRuntime().publicData.swappedDays.store, (state) => state.records);
}

export function useZoneIndex(): ZoneIndex {
  const { zones } = useParkingService();
  return useStore(useRuntime().publicData.parkingZones.store, zones.getZoneIndex);
}

export function useRuleIndex(): RuleIndex {
  const { zones } = useParkingService();
  return useStore(useRuntime().publicData.parkingRules.store, zones.getRuleIndex);
}

/** The scheduled STOP needs an exact alarm, which Android 14 denies by default. */
export function useCanStopAutomatically(): boolean {
  const { platform } = useRuntime();
  const parking = useParkingService();
  const exactAlarms = useStore(parking.permissionStore, (state) => state.exactAlarms);
  return platform.sms.canSendUnattended && exactAlarms !== 'denied';
}
