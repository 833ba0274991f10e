import { getParkingRuleKey, type ParkingRuleContent } from '@guide/core/parking';
import { not } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { parkingRuleFeed } from './feeds';
import { parkingRules } from './tables';

export const parkingRuleImporter = createImporter<ParkingRuleContent, typeof parkingRules>({
  table: parkingRules,
  feed: parkingRuleFeed,
  isLive: not(parkingRules.isRemoved),
  getKey: getParkingRuleKey,
  getContentColumns: (content) => ({ content }),
  getInitialColumns: () => ({ isRemoved: false }),
  getRetiredColumns: () => ({ isRemoved: true }),
});
