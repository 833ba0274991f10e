import { useEffect, useState } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import { isTransientError } from '../../../sync/request-errors';
import { useSubmissionService } from '../context';

/** Returns `null` while the photo is loading, and when its request fails. */
export function usePhotoUri(id: string, pickedBase64: string | undefined): string | null {
  const { platform } = useRuntime();
  const submissions = useSubmissionService();
  const [storedUri, setStoredUri] = useState<string | null>(null);

  useEffect(() => {
    if (pickedBase64) return;
    submissions.loadPhotoPreview(id).then(setStoredUri, (error: unknown) => {
      if (!isTransientError(error)) platform.reportError(error);
    });
  }, [id, pickedBase64, platform, submissions]);

  return pickedBase64 ? formatPhotoDataUri(pickedBase64) : storedUri;
}
