import { parkingRoutes } from '@guide/core/contracts/parking';
import { fetchFeedChanges } from '@guide/core/feeds';
import { createRuleIndex, type ParkingZone } from '@guide/core/parking';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../api';

/** `data` returns a zone's terms as the app applies them today, with the imported rules. */
export function useZoneTerms() {
  return useQuery({
    queryKey: ['public', 'zone-terms'],
    async queryFn() {
      const { upserts } = await fetchFeedChanges(null, (query) =>
        api.request(parkingRoutes.listRuleChanges, { query }),
      );
      const ruleIndex = createRuleIndex(upserts);
      const timeMs = Date.now();
      return (zone: ParkingZone) => ruleIndex.getTerms(zone, timeMs);
    },
  });
}
