import type { ApiClient } from '@guide/core/api';
import { submissionRoutes, submissionSchema, type SubmissionContent } from '@guide/core/moderation';
import { photoRoutes } from '@guide/core/photos';
import { formatTimestamp } from '@guide/core/time';
import type { z } from 'zod';
import type { Unsubscribe } from '../../../platform/subscription';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { OutboxQueue } from '../../../sync/outbox';
import { isTransientError } from '../../../sync/sync-scheduler';
import {
  deletePhotos,
  deleteUserPhotos,
  migratePhotoTable,
  readPhoto,
  writePhoto,
} from './photo-table';

const queuedSubmissionSchema = submissionRoutes.createSubmission.body.extend(
  submissionSchema.pick({ title: true, createdAt: true }).shape,
);
export type QueuedSubmission = z.infer<typeof queuedSubmissionSchema>;

export interface SubmissionDraft extends Pick<
  QueuedSubmission,
  'content' | 'title' | 'replacesId'
> {
  /** The JPEG data, in base64, of the listing's photos that were picked in the form. */
  pickedPhotosById?: Readonly<Record<string, string>>;
}

function listPhotoIds(content: SubmissionContent): string[] {
  return 'listing' in content ? content.listing.photos : [];
}

/** Keeps each submission and its photos on the device until the server has stored them. */
export async function createSubmissionService({
  api,
  outbox,
  platform,
  session,
  userDatabase,
}: RuntimeContext) {
  await migratePhotoTable(userDatabase);
  const uploadListeners = new Set<() => Promise<void>>();
  // On a poor connection, each attempt continues where the previous one failed.
  const uploadedPhotoIds = new Set<string>();

  const queue: OutboxQueue<QueuedSubmission> = await outbox.openQueue({
    type: 'submission',
    payloadSchema: queuedSubmissionSchema,
    async sendPayload({ id, content, replacesId }, sender) {
      for (const photoId of listPhotoIds(content)) await uploadPhoto(sender.api, photoId);
      await sender.api
        .request(submissionRoutes.createSubmission, { body: { id, content, replacesId } })
        .catch((error: unknown) => {
          // The server deletes photos that stay unattached, so a correction uploads them again.
          if (!isTransientError(error)) uploadedPhotoIds.clear();
          throw error;
        });
      await deletePhotos(userDatabase, listPhotoIds(content));
      await discardEntry(replacesId);
      await Promise.all([...uploadListeners].map((listener) => listener()));
    },
  });

  async function uploadPhoto(senderApi: ApiClient, id: string): Promise<void> {
    const imageBase64 = uploadedPhotoIds.has(id) ? null : await readPhoto(userDatabase, id);
    if (imageBase64 === null) return;
    await senderApi.request(photoRoutes.uploadPhoto, { params: { id }, body: { imageBase64 } });
    uploadedPhotoIds.add(id);
  }

  function findEntry(id: string | undefined) {
    return queue.store.getState().entries.find((entry) => entry.id === id);
  }

  /** Deletes those photos of `content` that no queued submission uses. */
  function releasePhotos(content: SubmissionContent): Promise<void> {
    const usedIds = queue.store
      .getState()
      .entries.flatMap(({ payload }) => listPhotoIds(payload.content));
    return deletePhotos(
      userDatabase,
      listPhotoIds(content).filter((id) => !usedIds.includes(id)),
    );
  }

  /** Removes an entry and the queued versions that it replaces. */
  async function discardEntry(id: string | undefined): Promise<void> {
    const entry = findEntry(id);
    if (!entry) return;
    await discardEntry(entry.payload.replacesId);
    await queue.removeEntry(entry.id);
    await releasePhotos(entry.payload.content);
  }

  session.addDeletionListener((userId) => deleteUserPhotos(userDatabase, userId));

  return {
    /** The member's submissions that wait for a connection or that the server refused. */
    store: queue.store,

    async submitDraft({ pickedPhotosById = {}, ...draft }: SubmissionDraft): Promise<void> {
      const userId = session.getUserId();
      if (userId === null) throw new Error('submitDraft requires a signed-in member');

      // The server has not stored a refused entry, so its correction overwrites it. A waiting entry
      // may have arrived without a response, so it is sent and then replaced like any other.
      const original = findEntry(draft.replacesId);
      const refused = original?.rejectionCode ? original.payload : null;
      const payload: QueuedSubmission = {
        ...draft,
        id: refused?.id ?? platform.createUuid(),
        replacesId: (refused ?? draft).replacesId,
        createdAt: formatTimestamp(platform.clock.getTimeMs()),
      };
      await queue.runTransaction(async (transaction, addEntry) => {
        for (const id of listPhotoIds(draft.content)) {
          const base64 = pickedPhotosById[id];
          if (base64) await writePhoto(transaction, { id, userId, base64 });
        }
        await addEntry({ userId, id: payload.id, payload });
      });
      if (refused) await releasePhotos(refused.content);
    },

    /** Needs a connection unless the submission is still on the device. */
    withdrawSubmission: (id: string): Promise<void> =>
      findEntry(id)
        ? discardEntry(id)
        : api.request(submissionRoutes.withdrawSubmission, { params: { id } }),

    /** Resolves to the data URI of a queued, pending or published photo. */
    async loadPhotoPreview(id: string): Promise<string> {
      const base64 = await readPhoto(userDatabase, id);
      if (base64 !== null) return `data:image/jpeg;base64,${base64}`;
      const params = { id, variant: 'thumbnail' } as const;
      return (await api.request(photoRoutes.getPhotoPreview, { params })).dataUri;
    },

    /** Awaited after the server has stored a submission, before its entry leaves `store`. */
    addUploadListener(listener: () => Promise<void>): Unsubscribe {
      uploadListeners.add(listener);
      return () => void uploadListeners.delete(listener);
    },
  };
}
