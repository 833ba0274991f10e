import { memberRoutes } from '@guide/core/contracts/members';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { Listing } from '@guide/core/places';
import {
  approveSubmission,
  createImage,
  createListing,
  rejectSubmission,
  startTestServer,
} from '@guide/server/test';
import { afterAll, expect, it } from 'vitest';
import { signInDevice } from '../../../../test/sign-in-device';
import { createTestDevice } from '../../../../test/test-device';
import type { SubmissionDraft } from './submission-service';

const server = await startTestServer();
afterAll(() => server.stopServer());
const photoBase64 = (await createImage().jpeg().toBuffer()).toString('base64');

async function createAuthor() {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  await device.launchApp();
  const { user } = await server.createMember();
  await signInDevice(device, server, user.email);
  return {
    device,
    email: user.email,
    async submitListing(overrides: Partial<Listing>, options: Partial<SubmissionDraft> = {}) {
      const listing = createListing(overrides);
      await device.runtime.submissions.submitDraft({
        content: { type: 'listing', listing },
        title: listing.name,
        ...options,
      });
    },
    /** Uploads what can be uploaded, and returns the list that the author then sees. */
    async listSubmissions() {
      await device.runtime.sync.runAllTasks();
      await device.runtime.sync.runTask(device.runtime.submissions.synchronizeData);
      return device.runtime.submissions.store.getState().submissions;
    },
    listStoredPhotos: () =>
      device.runtime.userDatabase.selectRows('SELECT id FROM submission_photos'),
  };
}

it('keeps an offline listing and its photo across a restart, and uploads both', async () => {
  const { device, submitListing, listSubmissions, listStoredPhotos } = await createAuthor();
  const photoId = crypto.randomUUID();
  device.network.setMode('offline');
  await submitListing({ photos: [photoId] }, { pickedPhotosById: { [photoId]: photoBase64 } });
  await device.launchApp();
  expect(await listSubmissions()).toMatchObject([{ status: 'queued' }]);
  expect(await device.runtime.submissions.loadPhotoPreview(photoId)).toContain(photoBase64);

  device.network.setMode('online');

  expect(await listSubmissions()).toMatchObject([
    { status: 'pending', content: { listing: { photos: [photoId] } } },
  ]);
  expect(await listStoredPhotos()).toEqual([]);
  expect(await device.runtime.submissions.loadPhotoPreview(photoId)).toMatch(/^data:image\/jpeg/);
});

it.each(['offline', 'lost-responses'] as const)(
  'leaves one submission after an edit in mode %s',
  async (mode) => {
    const { device, submitListing, listSubmissions } = await createAuthor();
    device.network.setMode(mode);
    await submitListing({ name: 'Original' });
    const [original] = await listSubmissions();
    await submitListing({ name: 'Edited' }, { replacesId: original?.id });
    expect(await listSubmissions()).toMatchObject([{ title: 'Edited', status: 'queued' }]);

    device.network.setMode('online');

    expect(await listSubmissions()).toMatchObject([{ title: 'Edited', status: 'pending' }]);
  },
);

it('creates no second shop when the original is approved while its edit is queued', async () => {
  const { device, submitListing, listSubmissions } = await createAuthor();
  await submitListing({ name: 'Original' });
  const { id } = (await listSubmissions())[0]!;
  device.network.setMode('offline');
  await submitListing({ name: 'Edited' }, { replacesId: id });

  await approveSubmission(await server.createMember({ role: 'moderator' }), id);
  device.network.setMode('online');

  expect(await listSubmissions()).toMatchObject([
    { title: 'Edited', status: 'pending', content: { type: 'revision', placeId: id } },
    { title: 'Original', status: 'approved' },
  ]);
});

it('keeps a rejected correction with its photos until it is corrected in turn', async () => {
  const { submitListing, listSubmissions, listStoredPhotos } = await createAuthor();
  await submitListing({ name: 'Rejected' });
  const [rejected] = await listSubmissions();
  await rejectSubmission(
    await server.createMember({ role: 'moderator' }),
    rejected!.id,
    'Add a photo',
  );
  const [invalidId, validId] = [crypto.randomUUID(), crypto.randomUUID()];
  await submitListing(
    { name: 'Rejected', photos: [invalidId, validId] },
    { replacesId: rejected?.id, pickedPhotosById: { [invalidId]: 'AAAA', [validId]: photoBase64 } },
  );
  const submissions = await listSubmissions();
  expect(submissions).toMatchObject([
    { status: 'uploadRejected', rejectionCode: 'invalid-image' },
    { status: 'rejected', reason: 'Add a photo' },
  ]);

  await submitListing({ name: 'Corrected', photos: [validId] }, { replacesId: submissions[0]?.id });

  expect(await listSubmissions()).toMatchObject([{ title: 'Corrected', status: 'pending' }]);
  expect(await listStoredPhotos()).toEqual([]);
});

it('stores the correction of a submission whose response was lost and whose retry was rejected', async () => {
  const { device, submitListing, listSubmissions } = await createAuthor();
  const { api } = await server.createMember({ role: 'moderator' });
  const params = { id: device.runtime.session.requireUserId() };
  device.network.setMode('lost-responses');
  await submitListing({ name: 'Original' });
  await listSubmissions();
  await api.request(memberRoutes.suspendMember, { params, body: { reason: 'Spam' } });
  device.network.setMode('online');
  const [original] = await listSubmissions();
  expect(device.runtime.submissions.store.getState().entries).toMatchObject([
    { id: original?.id, rejectionCode: expect.any(String) },
  ]);
  await api.request(memberRoutes.reinstateMember, { params });

  await submitListing({ name: 'Corrected' }, { replacesId: original?.id });

  expect(await listSubmissions()).toMatchObject([{ title: 'Corrected', status: 'pending' }]);
});

it.each(['offline', 'lost-responses'] as const)(
  'withdraws every queued version of a submission in mode %s',
  async (mode) => {
    const { device, submitListing, listSubmissions } = await createAuthor();
    device.network.setMode(mode);
    await submitListing({});
    await submitListing({}, { replacesId: (await listSubmissions())[0]?.id });

    await device.runtime.submissions.withdrawSubmission((await listSubmissions())[0]!.id);
    await device.launchApp();
    expect(await listSubmissions()).toEqual([]);
    device.network.setMode('online');

    expect(await listSubmissions()).toEqual([]);
    expect(device.runtime.submissions.store.getState()).toEqual({
      entries: [],
      supersededIds: [],
      submissions: [],
    });
  },
);

it('withdraws a queued edit with its photos and the pending submission that it replaces', async () => {
  const { device, submitListing, listSubmissions, listStoredPhotos } = await createAuthor();
  await submitListing({});
  const [original] = await listSubmissions();
  const photoId = crypto.randomUUID();
  device.network.setMode('offline');
  await submitListing(
    { photos: [photoId] },
    { replacesId: original?.id, pickedPhotosById: { [photoId]: photoBase64 } },
  );

  await device.runtime.submissions.withdrawSubmission((await listSubmissions())[0]!.id);
  device.network.setMode('online');

  expect(await listSubmissions()).toEqual([]);
  expect(await listStoredPhotos()).toEqual([]);
});

it("hides a queued submission from the device's next member, and sends it for its author", async () => {
  const { device, email, submitListing, listSubmissions } = await createAuthor();
  device.network.setMode('offline');
  await submitListing({});
  await device.runtime.session.signOut();
  device.network.setMode('online');
  await signInDevice(device, server);

  expect(await listSubmissions()).toEqual([]);
  expect(await device.runtime.api.request(submissionRoutes.listSubmissions, {})).toEqual({
    submissions: [],
    versions: {},
  });

  await device.runtime.session.signOut();
  await signInDevice(device, server, email);
  expect(await listSubmissions()).toMatchObject([{ status: 'pending' }]);
});
