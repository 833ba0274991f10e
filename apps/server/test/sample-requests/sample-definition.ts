import type { RouteDefinition, RouteInput } from '@guide/core/api';
import type { Clock } from '@guide/core/time';
import type { createRoadEventClient } from '../road-event-client';
import type { TestMember, TestServer } from '../test-server';

export interface SampleContext {
  server: TestServer<Clock>;
  /** New for each request, so that no limit applies. */
  member: TestMember;
  moderator: TestMember;
  roadEvents: ReturnType<typeof createRoadEventClient>;
}

export interface SampleInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number>;
  body?: unknown;
}

/** Creates what a route needs, and an input with which it succeeds. */
export interface SampleDefinition {
  route: RouteDefinition;
  createInput(context: SampleContext): SampleInput | Promise<SampleInput>;
  /** Returns the input of a further write, where the records of `createInput` are costly. */
  renewInput?: (input: SampleInput) => SampleInput;
}

export function defineSample<TRoute extends RouteDefinition>(
  route: TRoute,
  createInput: (
    context: SampleContext,
  ) => NoInfer<RouteInput<TRoute> | Promise<RouteInput<TRoute>>>,
): SampleDefinition {
  return { route, createInput } as SampleDefinition;
}

export const REASON = { reason: 'Téves adat' };
