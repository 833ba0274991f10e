import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { usePlaceQuery } from './use-place-query';

/** Reads the events and notices that have not ended, sorted by `startAt`. */
export function useEvents() {
  const timeMs = useCurrentTimeMs();
  return usePlaceQuery(['events', timeMs], (places) => places.listEvents());
}
