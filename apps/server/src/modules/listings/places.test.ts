import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@guide/core/api';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { placeModerationRoutes as routes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { SourcePlace } from '@guide/core/dataset';
import type { Listing } from '@guide/core/places';
import { formatTimestamp } from '@guide/core/time';
import fc from 'fast-check';
import { afterAll, assert, describe, expect, it } from 'vitest';
import {
  approveSubmission,
  createListing,
  createPromotionContent,
  findPublicRecord,
  getProblemCode,
  publishContent,
  publishListing,
  startTestServer,
  submitContent,
} from '../../../test';
import { placeImporter } from '../imports';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

const findPlace = (id: string) => findPublicRecord(server, placeRoutes.listChanges, id);

function savePlace(id: string, body: RouteInput<typeof routes.savePlace>['body']): Promise<void> {
  return moderator.api.request(routes.savePlace, { params: { id }, body });
}

function searchPlaces(search: string, offset = 0) {
  return moderator.api.request(routes.searchPlaces, { query: { search, offset } });
}

/** Imports one place per entry of `records`, all named after the source. Resolves to an id. */
async function importPlaces(sourceName: string, records: Partial<SourcePlace>[]): Promise<string> {
  const places = records.map((record, index): SourcePlace => ({
    sourceId: `${sourceName}/${index}`,
    category: 'shop',
    name: sourceName,
    address: '',
    lat: 47.5,
    lon: 19.05,
    ...record,
  }));
  await server.database.transaction(async (transaction) => {
    const plan = await placeImporter.planImport(transaction, places, {
      sourceName,
      isSample: false,
    });
    await plan.applyChanges(formatTimestamp(server.clock.getTimeMs()));
  });
  await server.refreshFeeds();
  const [match] = (await searchPlaces(sourceName)).places;
  assert(match);
  return match.place.id;
}

async function claimAndRevise(placeId: string, changes: Partial<Listing>) {
  const owner = await server.createMember();
  await publishContent(owner, moderator, { type: 'claim', placeId, evidence: 'Tax number 123' });
  await publishContent(owner, moderator, {
    type: 'revision',
    placeId,
    listing: createListing(changes),
  });
  return owner;
}

describe('the place search', () => {
  it('ignores case, accents and word order', async () => {
    const id = randomUUID();
    const carPark = { tariffPerHour: 400 };
    await savePlace(id, { ...createListing({ category: 'carpark', name: 'Őrmező P+R' }), carPark });

    expect(await searchPlaces('vaci p+r ORMEZO')).toMatchObject({
      places: [{ place: { id, carPark } }],
      totalCount: 1,
    });
  });

  it('treats pattern characters as text', async () => {
    const id = randomUUID();
    const unit = fc.constantFrom(...'\\^$.*+?()[]{}|%_-:#\'"aŐ');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (text) => {
        await savePlace(id, createListing({ name: `${text}qq` }));
        expect((await searchPlaces(`${text}qq`)).places).toMatchObject([{ place: { id } }]);
      }),
      { numRuns: 20, examples: [['***=']] },
    );
    expect((await searchPlaces('.*.*.*')).places).toEqual([]);
  });

  it('pages through equally named places without a gap or a repeat', async () => {
    const placeCount = PAGE_SIZE + 10;
    await importPlaces(
      'chain',
      Array.from({ length: placeCount }, () => ({})),
    );

    const pages = [await searchPlaces('chain'), await searchPlaces('chain', PAGE_SIZE)];

    expect(pages.map(({ totalCount }) => totalCount)).toEqual([placeCount, placeCount]);
    const ids = pages.flatMap(({ places }) => places.map(({ place }) => place.id));
    expect(new Set(ids).size).toBe(placeCount);
  });
});

describe("a moderator's edit", () => {
  it('does not overwrite a change made after its expectedVersion', async () => {
    const id = await importPlaces('bakery', [{}]);
    const { version } = await moderator.api.request(routes.getPlace, { params: { id } });
    await claimAndRevise(id, { hours: '24/7' });

    const save = savePlace(id, { ...createListing(), expectedVersion: version });

    expect(await getProblemCode(save)).toBe('record-changed');
    expect(await findPlace(id)).toMatchObject({ hours: '24/7' });
  });

  it.each([
    { website: 'javascript:alert(1)' },
    { website: 'intent://scan/#Intent;end' },
    { website: 'data:text/html,text' },
    { email: 'shop@example.com?bcc=other@example.com' },
    { phone: '*#06#' },
  ])("rejects the link %o, as an owner's listing does", async (link) => {
    const listing = createListing(link);
    const requests = [
      savePlace(randomUUID(), listing),
      submitContent(moderator, { type: 'listing', listing }),
    ];
    expect(await Promise.all(requests.map(getProblemCode))).toEqual(
      Array(2).fill('invalid-request'),
    );
  });
});

describe('revoking a claim', () => {
  const reason = 'Forged evidence';
  const revokeClaim = (id: string, ownerId: string) =>
    moderator.api.request(routes.revokeClaim, { params: { id }, body: { ownerId, reason } });

  it('restores an imported listing, ends its promotions and gives the claimant the reason', async () => {
    const id = await importPlaces('locksmith', [{ phone: '+36 1 555 0100' }]);
    const importedPlace = await findPlace(id);
    const claimant = await claimAndRevise(id, {
      name: 'Renamed',
      category: 'pharmacy',
      discountPercent: 50,
    });
    const promotionId = await publishContent(claimant, moderator, createPromotionContent(id));

    await revokeClaim(id, claimant.user.id);

    expect(await findPlace(id)).toEqual(importedPlace);
    expect(
      await findPublicRecord(server, promotionRoutes.listChanges, promotionId),
    ).toBeUndefined();
    const { submissions } = await claimant.api.request(submissionRoutes.listSubmissions, {});
    expect(submissions.filter(({ status }) => status === 'rejected')).toMatchObject([
      { content: { type: 'claim' }, reason },
    ]);
  });

  it('transfers a shop to its previous owner, once', async () => {
    const owner = await server.createMember();
    const id = await publishListing(owner, moderator);
    const claimant = await claimAndRevise(id, { discountPercent: 5 });

    await revokeClaim(id, claimant.user.id);

    expect(await getProblemCode(revokeClaim(id, claimant.user.id))).toBe('already-decided');
    expect(await getProblemCode(revokeClaim(id, owner.user.id))).toBe('already-decided');
    const { places } = await owner.api.request(placeRoutes.listOwnPlaces, {});
    expect(places).toMatchObject([{ place: { id } }]);
    expect(await claimant.api.request(placeRoutes.listOwnPlaces, {})).toEqual({ places: [] });
  });
});

describe("a moderator's correction of the phone number", () => {
  const [wrongPhone, phone] = ['+36 1 555 0100', '+36 1 555 0199'];
  const listing = createListing({ phone: wrongPhone, hours: '24/7', description: 'New' });

  it.each(['revision', 'listing', 'changedFields'])(
    'survives an outdated form that relies on its %s',
    async (base) => {
      const owner = await server.createMember();
      const placeId = await publishListing(owner, moderator, { phone: wrongPhone });
      const revision = { type: 'revision', placeId, listing } as const;
      const revisionId = await submitContent(owner, {
        ...revision,
        listing: { ...listing, description: '' },
      });
      await savePlace(placeId, createListing({ phone }));
      const body = {
        revision: { content: revision, replacesId: revisionId },
        listing: { content: { type: 'listing', listing }, replacesId: placeId },
        changedFields: { content: { ...revision, changedFields: ['hours', 'description'] } },
      }[base];

      const id = randomUUID();
      await owner.api.request(submissionRoutes.createSubmission, { body: { ...body, id } });
      await approveSubmission(moderator, id);

      expect(await findPlace(placeId)).toMatchObject({ phone, hours: '24/7', description: 'New' });
    },
  );
});

describe('an import', () => {
  it("keeps an owner's edit until that owner deletes their account", async () => {
    const id = await importPlaces('florist', [{ phone: '+36 1 555 0101' }]);
    const owner = await claimAndRevise(id, { name: 'Own florist', phone: '+36 30 555 0102' });

    await importPlaces('florist', [{ phone: '+36 1 555 0103' }]);
    expect(await findPlace(id)).toMatchObject({ name: 'Own florist', phone: '+36 30 555 0102' });

    await owner.api.request(accountRoutes.deleteAccount, {});
    expect(await findPlace(id)).toMatchObject({ name: 'florist', phone: '+36 1 555 0103' });
    await importPlaces('florist', [{ phone: '+36 1 555 0104' }]);
    expect(await findPlace(id)).toMatchObject({ phone: '+36 1 555 0104' });
  });

  it("keeps a moderator's edit, also after a claim and the owner's account deletion", async () => {
    const id = await importPlaces('kiosk', [{}]);
    const correction = { name: 'kiosk', category: 'tobacco' } as const;
    await savePlace(id, createListing(correction));
    await (await claimAndRevise(id, correction)).api.request(accountRoutes.deleteAccount, {});

    await importPlaces('kiosk', [{ discountPercent: 5 }]);

    const { category, discountPercent } = (await findPlace(id)) ?? {};
    expect({ category, discountPercent }).toEqual({ category: 'tobacco' });
  });

  it('cannot store a discount of a tobacco shop, whatever its parser accepts', async () => {
    await expect(
      importPlaces('tobacconist', [{ category: 'tobacco', discountPercent: 5 }]),
    ).rejects.toMatchObject({ cause: { constraint: 'places_tobacco_advertising_check' } });
  });
});
