import { randomUUID } from 'node:crypto';
import type { CardVersion } from '@guide/core/cards';
import { cardRoutes } from '@guide/core/contracts/cards';
import { cardProgramRoutes, cardRequestRoutes } from '@guide/core/contracts/club';
import { formatTimestamp } from '@guide/core/time';
import { createImageBody } from './business-samples';
import { defineSample, type SampleContext } from './sample-definition';

const REQUEST_CONTENT = { name: 'Minta Név', postalAddress: '1051 Budapest, Minta utca 1.' };

export function createCardVersion(updatedAtMs: number, photoId?: string): CardVersion {
  return {
    id: randomUUID(),
    versionId: randomUUID(),
    ancestorIds: [],
    updatedAt: formatTimestamp(updatedAtMs),
    content: {
      name: 'Klubkártya',
      barcodeFormat: 'qr',
      barcodeValue: '0012345',
      color: '#14603C',
      note: '',
      isFavorite: false,
      photoId,
    },
  };
}

async function createPhotoInput({ server, member }: SampleContext) {
  const photoId = randomUUID();
  const version = createCardVersion(server.clock.getTimeMs(), photoId);
  await member.api.request(cardRoutes.uploadVersion, { body: { version } });
  return { params: { id: version.id, photoId }, body: await createImageBody() };
}

function createProgramInput() {
  const id = randomUUID();
  return { params: { id }, body: { name: `Klub ${id}`, description: '', color: '#14603C' } };
}

async function saveProgram({ moderator }: SampleContext): Promise<string> {
  const input = createProgramInput();
  await moderator.api.request(cardProgramRoutes.saveProgram, input);
  return input.params.id;
}

export const CARD_SAMPLES = [
  defineSample(cardRoutes.uploadVersion, ({ server }) => ({
    body: { version: createCardVersion(server.clock.getTimeMs()) },
  })),
  defineSample(cardRoutes.uploadPhoto, createPhotoInput),
  defineSample(cardRoutes.getPhoto, async (context) => {
    const input = await createPhotoInput(context);
    await context.member.api.request(cardRoutes.uploadPhoto, input);
    return { params: input.params };
  }),
  defineSample(cardProgramRoutes.saveProgram, createProgramInput),
  defineSample(cardProgramRoutes.deleteProgram, async (context) => ({
    params: { id: await saveProgram(context) },
  })),
  defineSample(cardRequestRoutes.createRequest, () => ({
    body: { id: randomUUID(), ...REQUEST_CONTENT },
  })),
  defineSample(cardRequestRoutes.cancelRequest, () => ({
    params: { id: randomUUID() },
    query: { version: 1 },
  })),
  defineSample(cardRequestRoutes.listRequests, () => ({ query: { status: 'sent' as const } })),
  defineSample(cardRequestRoutes.decideRequest, async (context) => {
    const id = randomUUID();
    await context.member.api.request(cardRequestRoutes.createRequest, {
      body: { id, ...REQUEST_CONTENT },
    });
    const cardProgramId = await saveProgram(context);
    return {
      params: { id },
      body: { status: 'sent' as const, cardProgramId, cardNumber: '0012345' },
    };
  }),
];
