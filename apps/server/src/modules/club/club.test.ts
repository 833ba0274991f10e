import type { CardRequestDecision } from '@guide/core/club';
import { cardRoutes } from '@guide/core/contracts/cards';
import { cardProgramRoutes, cardRequestRoutes } from '@guide/core/contracts/club';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { formatPhotoUrl } from '@guide/core/contracts/photos';
import { placeRoutes } from '@guide/core/contracts/places';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import {
  findPublicRecord,
  getProblemCode,
  publishCardProgram,
  publishListing,
  registerDevice,
  requestCard,
  startTestServer,
  uploadPhoto,
} from '../../../test';
import { cardRequests } from './tables';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

const createProgram = (logoPhotoId?: string) => publishCardProgram(moderator, { logoPhotoId });

function decideRequest(id: string, body: CardRequestDecision): Promise<void> {
  return moderator.api.request(cardRequestRoutes.decideRequest, { params: { id }, body });
}

describe('card programmes', () => {
  it('publishes a programme with its logo, and removes a deleted one from the listings', async () => {
    const logoPhotoId = await uploadPhoto(moderator);
    const id = await createProgram(logoPhotoId);
    const owner = await server.createMember();
    const placeId = await publishListing(owner, moderator, { acceptedCardProgramIds: [id] });
    expect(await findPublicRecord(server, cardProgramRoutes.listChanges, id)).toMatchObject({
      logoPhotoId,
    });
    expect((await fetch(formatPhotoUrl(server.url, logoPhotoId, 'thumbnail'))).status).toBe(200);

    await moderator.api.request(cardProgramRoutes.deleteProgram, { params: { id } });

    expect(await findPublicRecord(server, placeRoutes.listChanges, placeId)).not.toHaveProperty(
      'acceptedCardProgramIds',
    );
    expect(
      await getProblemCode(publishListing(owner, moderator, { acceptedCardProgramIds: [id] })),
    ).toBe('unknown-card-program');
  });
});

describe('card requests', () => {
  it('allows one open request per member, and another after a rejection', async () => {
    const member = await server.createMember();
    const id = await requestCard(member);
    expect(await requestCard(member, id)).toBe(id);
    expect(await getProblemCode(requestCard(member))).toBe('card-request-open');

    await decideRequest(id, { status: 'rejected', reason: 'Incomplete address' });
    await requestCard(member);

    expect(await member.api.request(cardRequestRoutes.listOwnRequests, {})).toMatchObject({
      requests: [{ status: 'requested' }, { status: 'rejected', reason: 'Incomplete address' }],
    });
  });

  it('stores a correction, and rejects a decision or a change that did not see the other', async () => {
    const member = await server.createMember();
    const id = await requestCard(member);
    const readRequest = async () => {
      const query = { search: member.user.email };
      return (await moderator.api.request(cardRequestRoutes.listRequests, { query })).requests[0]!;
    };
    const card = {
      status: 'sent',
      cardProgramId: await createProgram(),
      cardNumber: '1001',
    } as const;
    const outdatedVersion = (await readRequest()).version;
    const body = { id, name: 'Test Member', postalAddress: '6720 Szeged, Kárász utca 2.' };

    await member.api.request(cardRequestRoutes.createRequest, { body });

    const request = await readRequest();
    expect(request).toMatchObject({ ...body, correctedAt: expect.any(String) });
    expect(
      await getProblemCode(decideRequest(id, { ...card, expectedVersion: outdatedVersion })),
    ).toBe('item-changed');
    await decideRequest(id, { ...card, expectedVersion: request.version });
    const lateRequests = [
      member.api.request(cardRequestRoutes.createRequest, { body }),
      requestCard(member, id),
      member.api.request(cardRequestRoutes.cancelRequest, { params: { id }, query: {} }),
    ];
    expect(await Promise.all(lateRequests.map(getProblemCode))).toEqual([
      null,
      'already-decided',
      'already-decided',
    ]);
  });

  it('gives a number of a programme to one member, who can receive it again', async () => {
    const members = [await server.createMember(), await server.createMember()];
    const ids = await Promise.all(members.map((member) => requestCard(member)));
    const card = {
      status: 'sent',
      cardProgramId: await createProgram(),
      cardNumber: 'AB-1234',
    } as const;

    const problemCodes = await Promise.all([
      getProblemCode(decideRequest(ids[0]!, card)),
      getProblemCode(decideRequest(ids[1]!, { ...card, cardNumber: 'ab1234' })),
    ]);

    expect(problemCodes.filter(Boolean)).toEqual(['card-number-in-use']);
    const holderIndex = problemCodes.indexOf(null);
    await decideRequest(await requestCard(members[holderIndex]!), card);
    await decideRequest(ids[1 - holderIndex]!, { ...card, cardProgramId: await createProgram() });
  });

  it.each([
    ['by release 1.0', null],
    ['under another TOKEN_SECRET', 'hash-of-another-key'],
  ])('rejects a number that was sent %s', async (_, cardNumberHash) => {
    const sentId = await requestCard(await server.createMember());
    const openId = await requestCard(await server.createMember());
    const card = {
      status: 'sent',
      cardProgramId: await createProgram(),
      cardNumber: '7001',
    } as const;
    await decideRequest(sentId, card);
    await server.database
      .update(cardRequests)
      .set({ cardNumberHash })
      .where(eq(cardRequests.id, sentId));

    expect(await getProblemCode(decideRequest(openId, card))).toBe('card-number-in-use');
    await decideRequest(openId, { ...card, cardNumber: '7002' });
  });

  it('lists one page of the matching requests, and exports them all', async () => {
    const requestCount = PAGE_SIZE + 1;
    await Promise.all(
      Array.from({ length: requestCount }, async (_, index) =>
        requestCard(await server.createMember({ email: `bulk-${index}@example.com` })),
      ),
    );
    const filter = { search: 'bulk fo utca' };

    const lastPage = await moderator.api.request(cardRequestRoutes.listRequests, {
      query: { ...filter, offset: PAGE_SIZE },
    });
    const { requests } = await moderator.api.request(cardRequestRoutes.exportRequests, {
      body: filter,
    });

    expect(requests).toHaveLength(requestCount);
    expect(lastPage).toEqual({
      requests: requests.slice(PAGE_SIZE),
      hasMore: false,
      totalCount: requestCount,
    });
  });

  it('adds a sent card to the wallet once and notifies the member', async () => {
    const member = await server.createMember({ language: 'hu' });
    const { pushToken } = await registerDevice(member);
    const id = await requestCard(member);
    const decision = {
      status: 'sent',
      cardProgramId: await createProgram(),
      cardNumber: '00421337',
    } as const;

    const problemCodes = await Promise.all(
      [decideRequest(id, decision), decideRequest(id, decision)].map(getProblemCode),
    );
    await server.runDueJobs();

    expect(problemCodes.filter(Boolean)).toEqual(['already-decided']);
    const { upserts } = await member.api.request(cardRoutes.listChanges, {
      query: { sinceRevision: 0 },
    });
    expect(upserts).toMatchObject([
      { content: { name: 'Útitárs Klub', barcodeValue: '00421337' } },
    ]);
    expect(server.push.messages).toMatchObject([
      { pushToken, title: 'Postáztuk a kedvezménykártyádat', path: '/cards' },
    ]);
  });
});
