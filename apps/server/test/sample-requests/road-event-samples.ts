import { randomUUID } from 'node:crypto';
import { contributorRoutes } from '@guide/core/contracts/contributors';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { HOUR_MS } from '@guide/core/time';
import { getMailboxKey } from '../../src/modules/accounts';
import { defineSample, REASON, type SampleContext } from './sample-definition';

async function createEventInput({ roadEvents }: SampleContext) {
  return { params: { id: (await roadEvents.sendReport()).id } };
}

export const ROAD_EVENT_SAMPLES = [
  defineSample(roadEventRoutes.listEvents, ({ roadEvents }) => ({
    query: { activeAt: roadEvents.getTimestamp(-HOUR_MS) },
  })),
  defineSample(roadEventRoutes.createReport, ({ roadEvents }) => ({
    body: { id: randomUUID(), type: 'speedcam' as const, ...roadEvents.createPosition() },
  })),
  defineSample(roadEventRoutes.createReport, ({ roadEvents }) => ({
    body: {
      id: randomUUID(),
      type: 'closure' as const,
      validTo: roadEvents.getTimestamp(HOUR_MS),
      ...roadEvents.createPosition(),
    },
  })),
  defineSample(roadEventRoutes.getEvent, createEventInput),
  defineSample(roadEventRoutes.withdrawReport, async ({ roadEvents, member }) => ({
    params: { id: (await roadEvents.sendReport({}, member)).id },
  })),
  defineSample(roadEventRoutes.getVote, createEventInput),
  defineSample(roadEventRoutes.setVote, async (context) => ({
    ...(await createEventInput(context)),
    body: { voteType: 'confirm' as const },
  })),
  defineSample(roadEventModerationRoutes.listEvents, () => ({ query: { search: 'andrássy' } })),
  defineSample(roadEventModerationRoutes.getEvent, createEventInput),
  defineSample(roadEventModerationRoutes.removeEvent, async (context) => ({
    ...(await createEventInput(context)),
    body: REASON,
  })),
  defineSample(roadEventModerationRoutes.restoreEvent, async (context) => {
    const input = { ...(await createEventInput(context)), body: REASON };
    await context.moderator.api.request(roadEventModerationRoutes.removeEvent, input);
    return input;
  }),
  defineSample(contributorRoutes.listEventContributors, createEventInput),
  defineSample(contributorRoutes.acceptActivity, ({ member }) => ({
    body: { keys: [getMailboxKey(member.user.email)] },
  })),
  defineSample(contributorRoutes.undoContributions, async ({ roadEvents, member }) => {
    await roadEvents.sendReport({}, member);
    return { body: { memberIds: [member.user.id], shouldSuspend: true, ...REASON } };
  }),
  defineSample(roadEventModerationRoutes.saveFixedCamera, ({ roadEvents }) => ({
    params: { id: randomUUID() },
    body: { type: 'speedcam' as const, ...roadEvents.createPosition() },
  })),
];
