import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { useWalletService } from '../context';

/** Returns the photo in base64, or `null` until it has been downloaded and read. */
export function useCardPhoto(photoId: string | undefined): string | null {
  const { platform } = useRuntime();
  const wallet = useWalletService();
  const downloadedPhotoCount = useStore(wallet.store, (state) => state.downloadedPhotoCount);
  const [photo, setPhoto] = useState<{ id?: string; base64: string | null }>({ base64: null });
  const photoBase64 = photo.id === photoId ? photo.base64 : null;

  useEffect(() => {
    if (photoId === undefined || photoBase64 !== null) return;
    let isCurrent = true;
    wallet.readPhoto(photoId).then((base64) => {
      if (isCurrent) setPhoto({ id: photoId, base64 });
    }, platform.reportError);
    return () => {
      isCurrent = false;
    };
  }, [wallet, platform, photoId, photoBase64, downloadedPhotoCount]);

  return photoBase64;
}
