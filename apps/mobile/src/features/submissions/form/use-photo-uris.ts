import { useEffect, useState } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import { isTransientError } from '../../../sync/request-errors';
import { useSubmissionService } from '../context';

type TextsById = Readonly<Record<string, string | undefined>>;

/** A photo has no URI while it is loading, and when its request fails. */
export function usePhotoUris(ids: readonly string[], pickedPhotosById: TextsById): TextsById {
  const { platform } = useRuntime();
  const submissions = useSubmissionService();
  const [storedUrisById, setStoredUrisById] = useState<TextsById>({});
  const storedIdList = ids.filter((id) => !pickedPhotosById[id]).join();

  useEffect(() => {
    for (const id of storedIdList.split(',').filter(Boolean)) {
      submissions.loadPhotoPreview(id).then(
        (uri) => setStoredUrisById((previous) => ({ ...previous, [id]: uri })),
        (error: unknown) => {
          if (!isTransientError(error)) platform.reportError(error);
        },
      );
    }
  }, [storedIdList, platform, submissions]);

  return Object.fromEntries(
    ids.map((id) => {
      const base64 = pickedPhotosById[id];
      return [id, base64 ? formatPhotoDataUri(base64) : storedUrisById[id]];
    }),
  );
}

export function usePhotoUri(id: string, pickedBase64: string | undefined): string | null {
  return usePhotoUris([id], { [id]: pickedBase64 })[id] ?? null;
}
