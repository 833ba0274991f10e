import {
  applyServerVersion,
  listChangedFields,
  listLostFields,
  listPhotoIds,
  selectFeedAction,
  type CardVersion,
  type LocalCard,
} from '@guide/core/cards';
import type { FeedChanges } from '@guide/core/feeds';
import type { OwnerScope } from '../../../storage/owner-scope';
import { readLocalCard, readLocalCards, writeLocalCard } from './card-table';
import { writeConflict } from './conflict-table';

async function writeServerVersion(
  scope: OwnerScope,
  serverVersion: CardVersion,
  localCard: LocalCard | undefined,
): Promise<void> {
  const fields = localCard ? listLostFields(localCard, serverVersion) : [];
  if (localCard?.version.content && fields.length > 0) {
    const { id, versionId, content } = localCard.version;
    await writeConflict(scope, {
      id: `${versionId}:${fields.join()}`,
      cardId: id,
      content,
      fields,
    });
  }
  await writeLocalCard(scope, applyServerVersion(localCard, serverVersion));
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
    const action = localCard ? selectFeedAction(localCard, version) : 'replace';
    if (action === 'upload') uploadIds.add(version.id);
    if (action !== 'replace') continue;

    await writeServerVersion(scope, version, localCard);
    // A restored server can hold a card without its photo, which only an upload reveals.
    if (listPhotoIds(version.content).length === 0) uploadIds.delete(version.id);
  }
  changes.skippedIds?.forEach((id) => uploadIds.delete(id));
  return uploadIds;
}

/** Resolves to whether the card's content has changed. */
export async function applyUploadResult(
  scope: OwnerScope,
  { id, versionId, content }: CardVersion,
  serverVersion: CardVersion,
): Promise<boolean> {
  const localCard = await readLocalCard(scope, id);
  // An edit made during the request has an upload of its own.
  if (localCard?.version.versionId !== versionId) return false;
  await writeServerVersion(scope, serverVersion, localCard);
  return content && serverVersion.content
    ? listChangedFields(content, serverVersion.content).length > 0
    : content !== serverVersion.content;
}
