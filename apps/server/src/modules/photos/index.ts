import type { ServerModule } from '../../server-module';
import { exportPhotos } from './photo-store';

export { encodePhoto, encodePhotoVariants } from './encode-photo';
export { deletePhotos, photoView, readPhoto, storePhoto } from './photo-store';

export const photosModule: ServerModule = {
  exportAccountData: async (userId, { database }) => ({
    listingPhotos: exportPhotos(database, userId),
  }),
};
