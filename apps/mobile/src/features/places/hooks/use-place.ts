import { usePlaceQuery } from './use-place-query';

/** Reads one place from the replica. Its `data` is `null` when there is none with that `id`. */
export function usePlace(id: string) {
  return usePlaceQuery(['local-place', id], (places) => places.getPlace(id));
}
