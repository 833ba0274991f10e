import type { ApiClient } from '@guide/core/api';
import { photoRoutes } from '@guide/core/contracts/photos';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { Submission, SubmissionContent } from '@guide/core/submissions';
import { formatTimestamp } from '@guide/core/time';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createDerivedStore } from '../../../storage/derived-store';
import { openMemberDocument } from '../../../sync/member-document';
import { isPermanentRejection, isTransientError } from '../../../sync/request-errors';
import { applySubmissionChange, mergeSubmissions } from '../own-submission';
import { deletePhotos, migratePhotoTable, readPhoto, writePhoto } from './photo-table';
import {
  computeQueueState,
  listSupersededIds,
  queuedSubmissionSchema,
  type QueuedSubmission,
} from './queued-submission';

export interface SubmissionDraft extends Pick<
  QueuedSubmission,
  'content' | 'title' | 'replacesId'
> {
  /** The JPEG data, in base64, of the photos that were picked in the form. */
  pickedPhotosById?: Readonly<Record<string, string>>;
}

function listPhotoIds(content: SubmissionContent): string[] {
  if (content.type === 'tariff' && content.tariff.photoId) return [content.tariff.photoId];
  return 'listing' in content ? content.listing.photos : [];
}

/** Keeps each submission and its photos on the device until the server has stored them. */
export async function createSubmissionService(context: RuntimeContext) {
  const { api, memberData, platform, session, userDatabase } = context;
  await migratePhotoTable(userDatabase);
  memberData.registerTables({ ownerColumns: { submission_photos: 'user_id' } });
  // On a poor connection, each attempt continues where the previous one failed.
  const uploadedPhotoIds = new Set<string>();

  const document = await openMemberDocument(context, {
    name: 'submission',
    valueSchema: submissionRoutes.listSubmissions.response,
    changeSchema: queuedSubmissionSchema,
    defaultValue: { submissions: [], versions: {} },
    fetchValue: (senderApi) => senderApi.request(submissionRoutes.listSubmissions, {}),
    async sendChange(payload, senderApi, list) {
      const supersededIds = listSupersededIds(payload);
      if (payload.isWithdrawn) await sendWithdrawals(senderApi, supersededIds);
      const submission = payload.isWithdrawn ? undefined : await sendSubmission(senderApi, payload);
      await deletePhotos(userDatabase, listPhotoIds(payload.content));
      return applySubmissionChange(list, supersededIds, submission);
    },
    createChange(id, list, serverList) {
      const [submission, serverSubmission] = [list, serverList].map(({ submissions }) =>
        submissions.find((candidate) => candidate.id === id),
      );
      if (!submission) return serverSubmission && { ...serverSubmission, isWithdrawn: true };
      // A moderator has already decided against any other.
      return ['pending', 'approved'].includes(submission.status) ? submission : undefined;
    },
  });
  const store = createDerivedStore(document.store, ({ value, entries }) => {
    const queueState = computeQueueState(entries);
    return { ...queueState, submissions: mergeSubmissions(value.submissions, queueState) };
  });

  async function uploadPhoto(senderApi: ApiClient, id: string): Promise<void> {
    const imageBase64 = uploadedPhotoIds.has(id) ? null : await readPhoto(userDatabase, id);
    if (imageBase64 === null) return;
    await senderApi.request(photoRoutes.uploadPhoto, { params: { id }, body: { imageBase64 } });
    uploadedPhotoIds.add(id);
  }

  async function sendSubmission(
    senderApi: ApiClient,
    { id, content, replacesId }: QueuedSubmission,
  ): Promise<Submission> {
    for (const photoId of listPhotoIds(content)) await uploadPhoto(senderApi, photoId);
    const { submission } = await senderApi
      .request(submissionRoutes.createSubmission, { body: { id, content, replacesId } })
      .catch((error: unknown) => {
        // The server deletes photos that stay unattached, so a correction uploads them again.
        if (!isTransientError(error)) uploadedPhotoIds.clear();
        throw error;
      });
    await discardVersions(replacesId);
    return submission;
  }

  async function sendWithdrawals(senderApi: ApiClient, ids: readonly string[]): Promise<void> {
    for (const id of ids) {
      await senderApi
        .request(submissionRoutes.withdrawSubmission, { params: { id } })
        .catch((error: unknown) => {
          // After a rejection, the submission either never arrived or is listed with its decision.
          if (!isPermanentRejection(error)) throw error;
        });
    }
  }

  function findEntry(id: string | undefined) {
    return store.getState().entries.find((entry) => entry.id === id);
  }

  /** Lists the queued submission `id` and the queued versions that it replaces, oldest first. */
  function listQueuedVersions(id: string | undefined): QueuedSubmission[] {
    const payload = findEntry(id)?.payload;
    return payload ? [...listQueuedVersions(payload.replacesId), payload] : [];
  }

  /** Deletes those photos of `content` that no queued submission uses. */
  function releasePhotos(content: SubmissionContent): Promise<void> {
    const usedIds = store
      .getState()
      .entries.flatMap(({ payload }) => listPhotoIds(payload.content));
    return deletePhotos(
      userDatabase,
      listPhotoIds(content).filter((id) => !usedIds.includes(id)),
    );
  }

  async function discardVersion({ id, content }: QueuedSubmission): Promise<void> {
    await document.discardChange(id);
    await releasePhotos(content);
  }

  async function discardVersions(id: string | undefined): Promise<void> {
    for (const version of listQueuedVersions(id)) await discardVersion(version);
  }

  return {
    store,
    synchronizeData: document.synchronizeData,

    async submitDraft({ pickedPhotosById = {}, ...draft }: SubmissionDraft): Promise<void> {
      const userId = session.requireUserId();
      // A pending entry is sent and then replaced like any other, and a rejected one is discarded. An
      // earlier attempt of either may have been stored, so the correction never reuses its id.
      const original = findEntry(draft.replacesId);
      const rejected = original?.rejectionCode ? original.payload : null;
      const payload: QueuedSubmission = {
        ...draft,
        id: platform.createUuid(),
        replacesId: rejected?.replacesId ?? draft.replacesId,
        createdAt: formatTimestamp(platform.clock.getTimeMs()),
      };
      await document.runTransaction(async ({ sql, addEntry }) => {
        for (const id of listPhotoIds(draft.content)) {
          const base64 = pickedPhotosById[id];
          if (base64) await writePhoto(sql, { id, userId, base64 });
        }
        await addEntry({ id: payload.id, payload });
      });
      if (rejected) await discardVersion(rejected);
    },

    /** Needs a connection unless the submission is still on the device. */
    async withdrawSubmission(id: string): Promise<void> {
      const userId = session.requireUserId();
      const entry = findEntry(id);
      if (!entry) {
        await document.storeResponse(userId, async (userApi, list) => {
          await userApi.request(submissionRoutes.withdrawSubmission, { params: { id } });
          return applySubmissionChange(list, [id]);
        });
      } else if (entry.rejectionCode !== null) {
        await discardVersions(id);
      } else {
        const versions = listQueuedVersions(id);
        await document.runTransaction(async ({ addEntry }) => {
          for (const version of versions) {
            await addEntry({ id: version.id, payload: { ...version, isWithdrawn: true } });
          }
        });
      }
    },

    /** Resolves to the data URI of a queued, pending or published photo. */
    async loadPhotoPreview(id: string): Promise<string> {
      const base64 = await readPhoto(userDatabase, id);
      if (base64 !== null) return formatPhotoDataUri(base64);
      const params = { id, variant: 'thumbnail' } as const;
      return (await api.request(photoRoutes.getPhotoPreview, { params })).dataUri;
    },
  };
}
