import { formatRouteUrl, type RouteDefinition } from '@guide/core/api';
import type { Clock } from '@guide/core/time';
import { rateLimitWindows } from '../../src/infrastructure/rate-limits/tables';
import { createRoadEventClient } from '../road-event-client';
import type { TestMember, TestServer } from '../test-server';
import { ACCOUNT_SAMPLES } from './account-samples';
import { BUSINESS_SAMPLES } from './business-samples';
import { CARD_SAMPLES } from './card-samples';
import { DATASET_SAMPLES } from './dataset-samples';
import { PARKING_SAMPLES } from './parking-samples';
import { ROAD_EVENT_SAMPLES } from './road-event-samples';
import type { SampleDefinition, SampleInput } from './sample-definition';

const SAMPLES = [
  ...ACCOUNT_SAMPLES,
  ...BUSINESS_SAMPLES,
  ...CARD_SAMPLES,
  ...DATASET_SAMPLES,
  ...PARKING_SAMPLES,
  ...ROAD_EVENT_SAMPLES,
];

export interface SampleRequest extends Pick<SampleDefinition, 'route' | 'renewInput'> {
  /** Creates a caller and the records for one successful request. */
  prepareRequest: () => Promise<{
    input: SampleInput;
    sendRequest: (input: SampleInput) => Promise<Response>;
  }>;
}

/** A route without a listed sample is a feed, or requires no input. */
function getSamples(route: RouteDefinition): SampleDefinition[] {
  const samples = SAMPLES.filter((sample) => sample.route === route);
  const query: SampleInput['query'] = route.path.endsWith('/changes') ? { sinceRevision: 0 } : {};
  return samples.length > 0 ? samples : [{ route, createInput: () => ({ query }) }];
}

/** Returns at least one request for every route of `server`, which must have a dataset. */
export async function listSampleRequests(server: TestServer<Clock>): Promise<SampleRequest[]> {
  const moderator = await server.createMember({ role: 'moderator' });
  const roadEvents = createRoadEventClient(server);
  const samples = server.routeTable.flatMap(({ definition }) =>
    definition ? getSamples(definition) : [],
  );
  let unusedMember: TestMember | undefined;

  return samples.map(({ route, createInput, renewInput }) => ({
    route,
    renewInput,
    async prepareRequest() {
      // All requests come from one client address.
      await server.database.delete(rateLimitWindows);
      server.context.rejectionCache.clear();
      const member = (unusedMember ??= await server.createMember());
      const context = {
        server,
        moderator,
        roadEvents,
        get member() {
          unusedMember = undefined;
          return member;
        },
      };
      const { accessToken } = route.access === 'member' ? context.member : moderator;
      return {
        input: await createInput(context),
        sendRequest: (input) =>
          fetch(formatRouteUrl(server.url, route, input), {
            method: route.method,
            headers: {
              origin: server.url,
              ...(route.access !== 'public' && { authorization: `Bearer ${accessToken}` }),
              ...(input.body !== undefined && { 'content-type': 'application/json' }),
            },
            body: JSON.stringify(input.body),
          }),
      };
    },
  }));
}
