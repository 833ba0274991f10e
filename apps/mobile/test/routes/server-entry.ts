// The real server with one member's records, in a child process: Jest's React Native environment
// cannot load it. It answers each message with the member's latest sign-in code.
import type { SubmissionContent } from '@guide/core/submissions';
import { DAY_MS, formatTimestamp, systemClock } from '@guide/core/time';
import {
  createListing,
  createPromotionContent,
  createRoadEventClient,
  loadSampleDataset,
  publishCardProgram,
  publishContent,
  publishListing,
  savePromotionCategories,
  startTestServer,
  submitContent,
  uploadPhoto,
  uploadPhoto,
} from '@guide/server/test';

export type ServerRecords = typeof records;

const server = await startTestServer({ clock: systemClock });
process.once('disconnect', () => void server.stopServer());
await loadSampleDataset(server);
const member = await server.createMember({ displayName: 'Teszt Elek' });
const moderator = await server.createMember({ role: 'moderator' });
const commonFields = { lat: 47.4965, lon: 19.0515, address: '', description: '' };

function createEventContent(kind: 'attraction' | 'cycling', name: string): SubmissionContent {
  const startAt = formatTimestamp(Date.now() + DAY_MS);
  const endAt = formatTimestamp(Date.now() + 2 * DAY_MS);
  return { type: 'event', event: { ...commonFields, kind, name, startAt, endAt } };
}

await savePromotionCategories(member, ['fashion']);
const cardProgramId = await publishCardProgram(moderator);
const shopId = await publishListing(member, moderator, {
  name: 'Own shop',
  hours: 'Mo-Fr 08:00-18:00',
  phone: '+1 202 555 0150',
  discountPercent: 10,
  acceptedCardProgramIds: [cardProgramId],
  photos: [await uploadPhoto(member)],
});
const carParkId = await publishListing(await server.createMember(), moderator, {
  name: 'Listed car park',
  category: 'carpark',
});
for (const content of [
  createPromotionContent(shopId, { title: 'Published promotion' }),
  createEventContent('attraction', 'Published concert'),
  createEventContent('cycling', 'Published bike tour'),
]) {
  await publishContent(member, moderator, content);
}

const records = {
  url: server.url,
  email: member.user.email,
  shopId,
  cardProgramId,
  carParkId,
  roadEventId: (
    await createRoadEventClient(server).sendReport({ type: 'accident', note: 'One lane is closed' })
  ).id,
  reportId: (
    await createRoadEventClient(server).sendReport({ type: 'police', note: 'Own note' }, member)
  ).id,
  submissionIds: {
    place: await submitContent(member, {
      type: 'place',
      place: { ...commonFields, category: 'attraction', name: 'Pending place' },
    }),
    event: await submitContent(member, createEventContent('attraction', 'Pending event')),
    listing: await submitContent(member, {
      type: 'listing',
      listing: createListing({ name: 'Pending shop' }),
    }),
    revision: await submitContent(member, {
      type: 'revision',
      placeId: shopId,
      listing: createListing({ name: 'Pending revision' }),
    }),
    claim: await submitContent(member, {
      type: 'claim',
      placeId: carParkId,
      evidence: 'Pending evidence of ownership',
    }),
    tariff: await submitContent(member, {
      type: 'tariff',
      placeId: carParkId,
      tariff: { tariffNote: 'Pending tariff', photoId: await uploadPhoto(member) },
    }),
    promotion: await submitContent(
      member,
      createPromotionContent(shopId, { title: 'Pending promotion' }),
    ),
  },
};
await server.refreshFeeds();

process.on('message', async () => process.send?.(await server.inbox.readSignInCode(records.email)));
process.send?.(records);
