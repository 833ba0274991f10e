import { promotionRoutes } from '@guide/core/contracts/promotions';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { PromotionCategory, PromotionContent } from '@guide/core/promotions';
import type { Language } from '@guide/core/text';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createPromotionContent,
  findPublicRecord,
  publishContent,
  publishListing,
  registerDevice,
  runInterruptedBroadcast,
  savePromotionCategories,
  startTestServer,
} from '../../../test';
import { BROADCAST_CHUNK_SIZE } from './broadcast';
import { expirePromotionsJob } from './promotion-writes';

const server = await startTestServer();
afterAll(() => server.stopServer());
beforeEach(() => void server.push.messages.splice(0));
const moderator = await server.createMember({ role: 'moderator' });
const owner = await server.createMember();
const placeId = await publishListing(owner, moderator);

const findPromotion = (id: string) => findPublicRecord(server, promotionRoutes.listChanges, id);

function publishPromotion(overrides: Partial<PromotionContent>): Promise<string> {
  return publishContent(owner, moderator, createPromotionContent(placeId, overrides));
}

async function createSubscriber(categories: PromotionCategory[], language: Language = 'hu') {
  const member = await server.createMember({ language });
  await savePromotionCategories(member, categories);
  return { ...member, ...(await registerDevice(member)) };
}

describe('promotions', () => {
  it('reaches only the members who are opted in at send time @acceptance-11', async () => {
    const hungarianSubscriber = await createSubscriber(['fashion', 'sport']);
    const englishSubscriber = await createSubscriber(['fashion'], 'en');
    const formerSubscriber = await createSubscriber(['fashion']);
    await registerDevice(await server.createMember());

    await publishPromotion({ category: 'fashion' });
    await savePromotionCategories(formerSubscriber, ['sport']);
    await server.runDueJobs();

    expect(server.push.messages).toMatchObject(
      Array(2).fill({ body: 'Tavaszi vásár', path: `/places/${placeId}` }),
    );
    expect(
      Object.fromEntries(server.push.messages.map(({ pushToken, title }) => [pushToken, title])),
    ).toEqual({
      [hungarianSubscriber.pushToken]: 'Új akció: Fűzfa Divat',
      [englishSubscriber.pushToken]: 'New promotion: Fűzfa Divat',
    });
  });

  it('tells only its author how many members it was sent to, counting each once', async () => {
    const subscribers = await Promise.all(
      Array.from({ length: 30 }, () => createSubscriber(['dining'])),
    );
    // 120 devices, so some members have one in each chunk.
    for (let index = 0; index < 3; index += 1)
      await Promise.all(
        subscribers.map(async ({ user: { email } }) =>
          registerDevice(await server.createMember({ email })),
        ),
      );
    const id = await publishPromotion({ category: 'dining' });
    const findCount = async ({ api }: typeof owner) =>
      (await api.request(promotionRoutes.listRecipientCounts, {})).promotions.find(
        (promotion) => promotion.id === id,
      )?.recipientCount;
    expect(await findCount(owner)).toBeUndefined();

    await server.runDueJobs();

    expect(server.push.messages.length).toBeGreaterThan(BROADCAST_CHUNK_SIZE);
    expect([await findCount(owner), await findCount(moderator)]).toEqual([30, undefined]);
  });

  it('broadcasts no promotion that its owner ended or a moderator removed', async () => {
    await createSubscriber(['home']);
    const endedId = await publishPromotion({ category: 'home' });
    const removedId = await publishPromotion({ category: 'home' });

    await owner.api.request(promotionRoutes.endPromotion, { params: { id: endedId } });
    await moderator.api.request(promotionRoutes.removePromotion, {
      params: { id: removedId },
      body: { reason: 'Misleading' },
    });
    await server.runDueJobs();

    expect(server.push.messages).toEqual([]);
    expect([await findPromotion(endedId), await findPromotion(removedId)]).toEqual([
      undefined,
      undefined,
    ]);
    const { submissions } = await owner.api.request(submissionRoutes.listSubmissions, {});
    expect(submissions[0]).toMatchObject({ status: 'removed', reason: 'Misleading' });
  });

  it('lets a moderator find a promotion by its text and shop', async () => {
    const id = await publishPromotion({ category: 'services', title: 'Ingyenes felhajtás' });

    const query = { search: 'felhajtas fuzfa' };

    expect(await moderator.api.request(promotionRoutes.listPromotions, { query })).toMatchObject({
      promotions: [{ id, placeName: 'Fűzfa Divat' }],
      totalCount: 1,
    });
  });

  it('expires at the end of validTo in Budapest', async () => {
    const id = await publishPromotion({ category: 'leisure', validTo: '2027-03-11' });
    const findPromotionAt = async (timestamp: string) => {
      server.clock.setTime(timestamp);
      await expirePromotionsJob.runJob({}, server.context);
      await server.refreshFeeds();
      return findPromotion(id);
    };

    expect(await findPromotionAt('2027-03-11T22:59:59Z')).toBeDefined();
    expect(await findPromotionAt('2027-03-11T23:00:00Z')).toBeUndefined();
  });

  it('resumes after a killed worker, repeats one chunk, and does not block a parking warning', async () => {
    const deviceCount = 2000;

    const messages = await runInterruptedBroadcast(deviceCount);

    const pushTokens = messages
      .filter(({ channel }) => channel === 'promotion')
      .map(({ pushToken }) => pushToken);
    expect(new Set(pushTokens).size).toBe(deviceCount);
    expect(pushTokens).toHaveLength(deviceCount + BROADCAST_CHUNK_SIZE);
    expect(messages.findIndex(({ channel }) => channel === 'parking')).toBe(deviceCount / 2);
  });
});
