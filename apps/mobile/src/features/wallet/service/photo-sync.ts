import { ApiError, type ApiClient } from '@guide/core/api';
import { createSerialQueue, runStepsInSlices } from '@guide/core/async';
import { encodeBase64 } from '@guide/core/base64';
import { cardRoutes } from '@guide/core/contracts/cards';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { OwnerScope } from '../../../storage/owner-scope';
import type { OutboxQueue } from '../../../sync/outbox';
import { listMissingPhotos, readPhoto, writePhoto } from './photo-table';
import type { WalletStore } from './wallet-store';

const JPEG_MARKER_PREFIX = 0xff;

/** Replaces the card's entry in `uploads`. Without `photoId` it removes a pending or rejected one. */
export async function replacePhotoUpload(
  uploads: OutboxQueue<{ id: string; photoId: string }>,
  { userId, id }: { userId: string; id: string },
  photoId?: string,
): Promise<void> {
  if (photoId !== undefined) {
    await uploads.addEntry({ userId, id, payload: { id, photoId } });
  } else if (uploads.store.getState().entries.some((entry) => entry.id === id)) {
    await uploads.removeEntry(id);
  }
}

/** Each side has its own queue: a photo that times out or is rejected must not delay any card. */
export async function startPhotoSync(
  { userDatabase, session, outbox }: RuntimeContext,
  { store }: WalletStore,
) {
  const enqueueDownload = createSerialQueue();
  const openUploadQueue = (type: string) =>
    outbox.openQueue({
      type,
      payloadSchema: cardRoutes.uploadPhoto.params,
      async sendPayload(params, { api, userId }) {
        const imageBase64 = await readPhoto({ sql: userDatabase, ownerId: userId }, params.photoId);
        if (imageBase64 === null) return;
        await api.request(cardRoutes.uploadPhoto, { params, body: { imageBase64 } });
      },
    });

  async function downloadPhotos(api: ApiClient, scope: OwnerScope): Promise<void> {
    for (const params of await listMissingPhotos(scope)) {
      const bytes = await api
        .requestBytes(cardRoutes.getPhoto, { params })
        .catch((error: unknown) => {
          // The device that took the photo has not uploaded it yet.
          if (error instanceof ApiError && error.problem.status === 404) return null;
          throw error;
        });
      if (session.getUserId() !== scope.ownerId) return;
      // The response can be a captive portal's page instead of a JPEG.
      if (bytes?.[0] !== JPEG_MARKER_PREFIX) continue;
      await writePhoto(scope, params.photoId, await runStepsInSlices(encodeBase64(bytes)));
      store.setState((state) => ({ downloadedPhotoCount: state.downloadedPhotoCount + 1 }));
    }
  }

  return {
    frontUploads: await openUploadQueue('card-photo'),
    backUploads: await openUploadQueue('card-back-photo'),
    downloadPhotos: (api: ApiClient, scope: OwnerScope) =>
      enqueueDownload(() => downloadPhotos(api, scope)),
  };
}
