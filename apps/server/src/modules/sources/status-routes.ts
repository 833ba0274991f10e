import { sourceRoutes } from '@guide/core/contracts/sources';
import type { Router } from '../../infrastructure/http';
import type { ModuleGauge, ServerContext } from '../../server-module';
import { listSourceStatuses } from './source-store';

export function registerSourceRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(sourceRoutes.listSources, async () => ({
    sources: await listSourceStatuses(database, clock),
  }));
}

export const sourceAgeGauge: ModuleGauge = {
  name: 'source_age_seconds',
  help: 'Time since a subscription was last updated',
  labelName: 'source',
  async readValues({ database, clock }) {
    return (await listSourceStatuses(database, clock))
      .filter(({ intervalMinutes }) => intervalMinutes !== undefined)
      .map(({ recordType, name, ageSeconds = Infinity }) => ({
        label: `${recordType}/${name}`,
        value: ageSeconds,
      }));
  },
};
