import type { ServerContext, ServerModule } from '../../server-module';
import { readCardVersions } from './card-store';
import { readCardPhoto } from './photo-store';
import { registerCardRoutes } from './routes';

export { addIssuedCard, listIssuedCards } from './issued-cards';
export { createRotateKeyCommand } from './key-rotation';

async function* exportCards(userId: string, context: ServerContext) {
  const versions = await readCardVersions(context.database, { userId }, context);
  for (const { id, updatedAt, content } of versions) {
    if (!content) continue;
    const { photoId, backPhotoId, ...fields } = content;
    const readBase64 = async (photoId?: string) =>
      photoId &&
      (await readCardPhoto({ userId, cardId: id, photoId }, context))?.toString('base64');
    yield {
      id,
      ...fields,
      updatedAt,
      photoJpegBase64: await readBase64(photoId),
      backPhotoJpegBase64: await readBase64(backPhotoId),
    };
  }
}

export const cardsModule: ServerModule = {
  routeGroups: [registerCardRoutes],
  exportAccountData: async (userId, context) => ({ cards: exportCards(userId, context) }),
};
