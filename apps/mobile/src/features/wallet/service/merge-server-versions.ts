import {
  mergeFeedVersion,
  mergeUploadResult,
  type CardVersion,
  type LocalCard,
} from '@guide/core/cards';
import type { FeedChanges } from '@guide/core/feeds';
import type { OwnerScope } from '../../../storage/owner-scope';
import { readLocalCard, readLocalCards, writeLocalCard } from './card-table';
import { writeConflict } from './conflict-table';

function writeServerVersion(
  scope: OwnerScope,
  version: CardVersion,
  localCard: LocalCard | undefined,
): Promise<void> {
  const isOwnEdit = localCard?.version.versionId === version.versionId && localCard.isOwnEdit;
  return writeLocalCard(scope, { version, isAcknowledged: true, isOwnEdit });
}

/** Returns the ids of the cards to upload. A card's absence from a snapshot never deletes it. */
export async function applyCardChanges(
  scope: OwnerScope,
  changes: FeedChanges<CardVersion>,
): Promise<Set<string>> {
  const localCards = await readLocalCards(scope);
  const uploadIds = new Set(changes.isReset ? localCards.keys() : []);

  for (const version of changes.upserts) {
    const localCard = localCards.get(version.id);
    const action = localCard ? mergeFeedVersion(localCard, version) : 'replace';
    if (action === 'upload') uploadIds.add(version.id);
    if (action === 'upload' || action === 'keep') continue;

    if (localCard && action === 'conflict') await writeConflict(scope, localCard.version);
    await writeServerVersion(scope, version, localCard);
    // A restored server can hold a card without its photo, which only an upload reveals.
    if (version.content?.photoId === undefined) uploadIds.delete(version.id);
  }
  changes.skippedIds?.forEach((id) => uploadIds.delete(id));
  return uploadIds;
}

export async function applyUploadResult(
  scope: OwnerScope,
  uploadedVersion: CardVersion,
  serverVersion: CardVersion,
): Promise<void> {
  const localCard = await readLocalCard(scope, uploadedVersion.id);
  // An edit made during the request has an upload of its own.
  if (localCard?.version.versionId !== uploadedVersion.versionId) return;
  if (mergeUploadResult(localCard, serverVersion) === 'conflict') {
    await writeConflict(scope, localCard.version);
  }
  await writeServerVersion(scope, serverVersion, localCard);
}
