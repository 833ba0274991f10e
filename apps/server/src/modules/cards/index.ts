import type { ServerModule } from '../../server-module';
import { readCardVersions } from './card-store';
import { readCardPhoto } from './photo-store';
import { registerCardRoutes } from './routes';

export { addIssuedCard } from './add-issued-card';

export const cardsModule: ServerModule = {
  registerRoutes: registerCardRoutes,
  async exportAccountData(userId, context) {
    const cards = [];
    for (const { id, updatedAt, content } of await readCardVersions(
      context,
      context.database,
      userId,
    )) {
      if (!content) continue;
      const { photoId, ...fields } = content;
      const photo = photoId ? await readCardPhoto(context, { userId, cardId: id, photoId }) : null;
      cards.push({ id, ...fields, updatedAt, photoJpegBase64: photo?.toString('base64') });
    }
    return { cards };
  },
};
