import { extractListing } from '@guide/core/places';
import type { SubmissionContent } from '@guide/core/submissions';
import { DAY_MS, formatLocalDate, formatTimestamp, HOUR_MS } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { ProblemError } from '../../src/infrastructure/http';
import { cardRequests } from '../../src/modules/club/tables';
import { findNearestStreet } from '../../src/modules/dataset';
import { submitContent } from '../../src/modules/listings';
import { convertToPlace } from '../../src/modules/places';
import { places } from '../../src/modules/places/tables';
import { createEventRow, saveEvent, withEventLock } from '../../src/modules/road-events';
import { roadEvents, roadEventVotes } from '../../src/modules/road-events/tables';
import { openRoadReview } from '../../src/modules/submissions';
import { submissions } from '../../src/modules/submissions/tables';
import type { ServerContext } from '../../src/server-module';
import { createDemoId } from './demo-id';
import { insertDemoPhoto } from './demo-photo';
import { drawPriceBoard, drawStorefront } from './demo-pictures';
import { DEMO_SHOP_IDS } from './demo-shops';
import type { DemoUsers } from './demo-users';

/** Away from the route of the demo drive. */
const DEMO_ROAD_REVIEWS = [
  { type: 'fixedCamera', lat: 47.48301, lon: 19.06852 },
  { type: 'goneCamera', lat: 47.47689, lon: 19.04101 },
  { type: 'goneEvent', lat: 47.49848, lon: 19.07655 },
  { type: 'longClosure', lat: 47.48572, lon: 19.05495 },
] as const;

function createMemberContents(nowMs: number): SubmissionContent[] {
  const startMs = (Math.floor(nowMs / DAY_MS) + 20) * DAY_MS + 17 * HOUR_MS;
  return [
    {
      type: 'claim',
      placeId: DEMO_SHOP_IDS.florist,
      evidence: 'Minta: én vagyok az üzletvezető, a bolt telefonszámán visszahívhattok.',
    },
    {
      type: 'place',
      place: {
        category: 'attraction',
        name: 'Rejtett kert',
        lat: 47.4932,
        lon: 19.0594,
        address: 'Budapest, Magyar utca 20.',
        description: 'Csendes belső udvar szökőkúttal.',
      },
    },
    {
      type: 'event',
      event: {
        kind: 'cycling',
        name: 'Esti bringatúra',
        lat: 47.5131,
        lon: 19.0477,
        address: 'Budapest, Jászai Mari tér',
        description: 'Két kör a Margitszigeten. Lámpát hozz!',
        startAt: formatTimestamp(startMs),
        endAt: formatTimestamp(startMs + 2 * HOUR_MS),
      },
    },
    {
      type: 'wrongInfo',
      placeId: DEMO_SHOP_IDS.sport,
      message: 'Minta: szombaton csak 14 óráig van nyitva.',
    },
  ];
}

async function createOwnerContents(
  { database, clock }: ServerContext,
  authorId: string,
): Promise<SubmissionContent[]> {
  const bytes = await drawStorefront({ color: '#A8621A', symbol: 'bread' });
  const cafeRows = await database.select().from(places).where(eq(places.id, DEMO_SHOP_IDS.cafe));
  const isSampleCarPark = and(eq(places.category, 'carpark'), eq(places.isSample, true));
  const carParkRows = await database.select().from(places).where(isSampleCarPark).limit(1);
  const tariffPerHour = 650;
  const photoId = await insertDemoPhoto(
    database,
    { bytes: await drawPriceBoard(tariffPerHour), authorId },
    clock,
  );
  return [
    {
      type: 'listing',
      listing: extractListing({
        category: 'shop',
        name: 'Morzsa Pékség',
        lat: 47.4992,
        lon: 19.0583,
        address: 'Budapest, Király utca 12.',
        hours: 'Mo-Sa 06:00-18:00',
        description: 'Kovászos kenyerek és péksütemények.',
        website: 'https://example.com',
        photos: [await insertDemoPhoto(database, { bytes, authorId }, clock)],
      }),
    },
    ...cafeRows.map((row): SubmissionContent => ({
      type: 'revision',
      placeId: row.id,
      listing: {
        ...extractListing(convertToPlace(row)),
        hours: 'Mo-Su 07:00-22:00',
        discountPercent: 20,
      },
    })),
    {
      type: 'promotion',
      placeId: DEMO_SHOP_IDS.fashion,
      promotion: {
        title: 'Sálak és sapkák hete',
        description: 'Minden kötött kiegészítőre.',
        category: 'fashion',
        discountPercent: 25,
        validTo: formatLocalDate(clock.getTimeMs() + 30 * DAY_MS),
      },
    },
    ...carParkRows.map(({ id }): SubmissionContent => ({
      type: 'tariff',
      placeId: id,
      tariff: { tariffPerHour, photoId },
    })),
  ];
}

function seedRoadReviews({ database, clock }: ServerContext, reporterId: string): Promise<void> {
  const createdAt = formatTimestamp(clock.getTimeMs());
  return withEventLock(database, async (transaction) => {
    for (const { type, ...position } of DEMO_ROAD_REVIEWS) {
      const id = `demo-review-${type}`;
      if ((await transaction.$count(roadEvents, eq(roadEvents.id, id))) > 0) continue;
      const isGone = type === 'goneCamera' || type === 'goneEvent';
      const row = createEventRow({
        type: 'speedcam',
        ...position,
        ...(await findNearestStreet(transaction, position)),
        ...(type === 'longClosure' && {
          type: 'closure',
          note: 'Minta: hídfelújítás.',
          requestedValidTo: formatTimestamp(clock.getTimeMs() + 40 * DAY_MS),
        }),
        ...(type === 'goneEvent' && {
          type: 'roadworks',
          source: 'Minta Útinfó',
          isReviewed: true,
        }),
        ...(type.endsWith('Camera') && { isFixed: true, isReviewed: isGone, speedLimit: 50 }),
        id,
        createdAt,
        reporterId: isGone ? null : reporterId,
      });
      await saveEvent(transaction, row, clock);
      if (isGone) {
        const vote = { eventId: id, voteType: 'gone', observedAt: createdAt } as const;
        await transaction.insert(roadEventVotes).values([vote, vote, vote]);
        await saveEvent(transaction, row, clock);
      }
      await openRoadReview(
        transaction,
        { type, roadEventId: id, authorId: row.reporterId, title: row.street },
        clock,
      );
    }
  });
}

/** Seeds a card request and one queue item of each type. A decided one is not recreated. */
export async function seedDemoSubmissions(
  context: ServerContext,
  { member, owner }: DemoUsers,
): Promise<void> {
  const { database, clock } = context;

  async function submitContents(authorId: string, contents: SubmissionContent[]): Promise<void> {
    for (const content of contents) {
      const submission = { id: createDemoId(`submission-${content.type}`), authorId, content };
      try {
        await database.transaction((transaction) => submitContent(transaction, submission, clock));
      } catch (error) {
        // A developer may have removed or transferred the shop that the submission refers to.
        if (!(error instanceof ProblemError)) throw error;
      }
    }
  }

  if ((await database.$count(submissions, eq(submissions.authorId, owner.id))) === 0)
    await submitContents(owner.id, await createOwnerContents(context, owner.id));
  await submitContents(member.id, createMemberContents(clock.getTimeMs()));
  await seedRoadReviews(context, owner.id);
  await database
    .insert(cardRequests)
    .values({
      id: createDemoId('card-request'),
      userId: owner.id,
      name: owner.displayName,
      postalAddress: '1051 Budapest, Minta utca 1.',
      createdAt: formatTimestamp(clock.getTimeMs()),
    })
    .onConflictDoNothing();
}
