import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import type { ParkingRuleContent } from '@guide/core/parking';
import { and, not, sql, type SQL } from 'drizzle-orm';
import { matchSearchWords, selectPage } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { convertToParkingRule } from './feeds';
import { parkingRules } from './tables';

function selectProperty(name: keyof ParkingRuleContent): SQL {
  return sql`(${parkingRules.content} ->> ${name}::text)`;
}

export function registerRuleRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(routes.listRules, async ({ query: { search, offset } }) => {
    const scope = [selectProperty('code'), selectProperty('city')];
    const isListed = and(not(parkingRules.isRemoved), matchSearchWords(search, scope));
    const matches = database.select().from(parkingRules).where(isListed);
    const order = [...scope, selectProperty('startDate'), parkingRules.id];
    const { rows, ...page } = await selectPage(database, matches, order, offset);
    return { ...page, rules: rows.map(convertToParkingRule) };
  });
}
