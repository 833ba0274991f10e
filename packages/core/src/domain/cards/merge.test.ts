import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatTimestamp } from '../../lib/time';
import { IMPLICIT_FIELDS, type CardContent, type CardVersion, type LocalCard } from './card';
import { applyCardEdit, listAncestorIds } from './field-edits';
import { applyServerVersion, listLostFields, resolveCardUpload, selectFeedAction } from './merge';

const SERVER_TIME_MS = 5000;
const CONTENT: CardContent = {
  name: 'base',
  barcodeFormat: 'other',
  barcodeValue: '1',
  color: '#000000',
  note: '',
  isFavorite: false,
};

/** Has no `edits`, like a version of release 1.0. */
function createVersion(
  versionId: string,
  updatedAtMs: number,
  baseVersion?: CardVersion,
): CardVersion {
  return {
    id: 'card',
    versionId,
    ancestorIds: baseVersion ? listAncestorIds(baseVersion) : [],
    updatedAt: formatTimestamp(updatedAtMs),
    content: { ...CONTENT, name: versionId },
  };
}

const baseVersion = createVersion('base', 1000);
const currentVersion = createVersion('current', 3000, baseVersion);
const downloadCard = (version: CardVersion) => applyServerVersion(undefined, version);
const baseCard = downloadCard(baseVersion);

function editCard(
  card: LocalCard,
  writerId: string,
  timeMs: number,
  changes: Partial<CardContent> | null,
) {
  const content = changes && { ...card.version.content!, ...changes };
  return applyCardEdit(card, { id: 'card', versionId: randomUUID(), content, writerId, timeMs });
}

const uploadCards = (...cards: Pick<LocalCard, 'version'>[]) =>
  cards.reduce(
    (stored, { version }) => resolveCardUpload(stored, { version }, SERVER_TIME_MS),
    baseVersion,
  );

describe('a version without edits', () => {
  test.each([
    ['a later concurrent edit wins', 4000, baseVersion, undefined, 4000],
    ['an earlier concurrent edit loses', 2000, baseVersion, undefined, null],
    ['the stored version wins a tie', 3000, baseVersion, undefined, null],
    ['a future timestamp is clamped', 9000, baseVersion, undefined, SERVER_TIME_MS],
    ['an edit follows its base', 10, currentVersion, undefined, 3001],
    ['an earlier edit with a fast clock loses', 62_000, baseVersion, 65_000, null],
    ['a later edit with a slow clock wins', 500, baseVersion, 1500, 4000],
  ])('%s', (_, updatedAtMs, editedVersion, sentAtMs, expectedAtMs) => {
    const version = createVersion('edit', updatedAtMs, editedVersion);
    const sentAt = sentAtMs === undefined ? undefined : formatTimestamp(sentAtMs);
    expect(resolveCardUpload(currentVersion, { version, sentAt }, SERVER_TIME_MS)).toEqual(
      expectedAtMs === null
        ? currentVersion
        : { ...version, updatedAt: formatTimestamp(expectedAtMs) },
    );
  });

  test.each([baseVersion, currentVersion])(
    'a retry of $versionId is idempotent',
    (retriedVersion) => {
      const version = { ...retriedVersion, updatedAt: formatTimestamp(9000) };
      expect(resolveCardUpload(currentVersion, { version }, SERVER_TIME_MS)).toBe(currentVersion);
    },
  );

  const laterVersion = createVersion('later', 4000, baseVersion);

  test.each([
    ['an edit of the local version', {}, createVersion('next', 4000, currentVersion), 'replace'],
    ['a later concurrent edit', {}, laterVersion, 'conflict'],
    ['a later concurrent deletion', {}, { ...laterVersion, content: null }, 'conflict'],
    [
      'an equal concurrent edit',
      {},
      { ...laterVersion, content: currentVersion.content },
      'replace',
    ],
    ['a conflict between other devices', { ownFields: [] }, laterVersion, 'replace'],
    ['any edit while an upload is pending', { isAcknowledged: false }, laterVersion, 'keep'],
    ['an ancestor from a restored backup', {}, baseVersion, 'upload'],
  ])('the feed brings %s', (_, flags, serverVersion, expectedResult) => {
    const card = {
      version: currentVersion,
      isAcknowledged: true,
      ownFields: [...IMPLICIT_FIELDS],
      ...flags,
    };
    const action = selectFeedAction(card, serverVersion);
    const isConflict = action === 'replace' && listLostFields(card, serverVersion).length > 0;
    expect(isConflict ? 'conflict' : action).toBe(expectedResult);
  });

  test('keeps the fields that its app does not know, and conflicts with no edit that it has seen', () => {
    const newFields = { expiryDate: '2030-01-31', backPhotoId: randomUUID() };
    const phone = editCard(baseCard, 'phone', 2000, { name: 'Phone', ...newFields });
    const merged = uploadCards(phone, { version: createVersion('older', 10, uploadCards(phone)) });

    expect(merged.content).toEqual({ ...CONTENT, name: 'older', ...newFields });
    expect(listLostFields(phone, merged)).toEqual([]);
  });

  test('is still uploaded when the card is edited again while it is queued', () => {
    const queuedCard = { version: currentVersion, isAcknowledged: false, ownFields: [] };
    expect(uploadCards(editCard(queuedCard, 'phone', 4000, { isFavorite: true })).content).toEqual({
      ...CONTENT,
      name: 'current',
      isFavorite: true,
    });
  });
});

describe('concurrent edits', () => {
  test('a barcode is never combined from two edits', () => {
    const phone = editCard(baseCard, 'phone', 2000, { barcodeFormat: 'qr', printedNumber: '7' });
    const merged = uploadCards(phone, editCard(baseCard, 'tablet', 3000, { barcodeValue: '2' }));

    expect(merged.content).toEqual({ ...CONTENT, barcodeValue: '2' });
    expect(listLostFields(phone, merged)).toEqual(['barcode']);
  });

  test.each([
    [{ isFavorite: true }, 4000, true, []],
    [{ note: 'Earlier' }, 2000, true, ['note']],
    [{ note: 'Later' }, 4000, false, []],
  ])('%j at %i ms against a deletion at 3000 ms', (changes, timeMs, isDeleted, lostFields) => {
    const phone = editCard(baseCard, 'phone', timeMs, changes);
    const tablet = editCard(baseCard, 'tablet', 3000, null);
    for (const merged of [uploadCards(phone, tablet), uploadCards(tablet, phone)]) {
      expect(merged.content).toEqual(isDeleted ? null : phone.version.content);
      expect(listLostFields(phone, merged)).toEqual(lostFields);
    }
  });

  test('a slow clock moves only the edits that the server has not stored', () => {
    const phone = editCard(baseCard, 'phone', 2000, { note: 'Earlier' });
    const stored = uploadCards(phone, editCard(baseCard, 'tablet', 3000, { note: 'Later' }));
    const { version } = editCard(downloadCard(uploadCards(phone)), 'phone', 0, { name: 'Phone' });

    const merged = resolveCardUpload(
      stored,
      { version, sentAt: formatTimestamp(0) },
      SERVER_TIME_MS,
    );

    expect(merged.content).toMatchObject({ name: 'Phone', note: 'Later' });
  });

  test('each field ends with its latest edit in any upload order, and only the others are lost', () => {
    const fields = ['name', 'note', 'color', 'expiryDate'] as const;
    const edit = fc.record({ deviceIndex: fc.nat(2), field: fc.constantFrom(...fields) });
    const uploadOrder = fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 });
    fc.assert(
      fc.property(
        fc.array(edit, { maxLength: 150, size: 'large' }),
        uploadOrder,
        (edits, order) => {
          const cards = [baseCard, baseCard, baseCard];
          const expectedContent = { ...CONTENT };
          for (const [index, { deviceIndex, field }] of edits.entries()) {
            expectedContent[field] = `Edit ${index}`;
            cards[deviceIndex] = editCard(
              cards[deviceIndex]!,
              `${deviceIndex}`,
              2000 + 10 * index,
              {
                [field]: expectedContent[field],
              },
            );
          }

          const merged = uploadCards(...order.map((index) => cards[index]!));

          expect(merged.content).toEqual(expectedContent);
          for (const card of cards) {
            const expectedFields = fields.filter(
              (field) =>
                ![CONTENT[field], expectedContent[field]].includes(card.version.content![field]),
            );
            expect(listLostFields(card, merged).sort()).toEqual(expectedFields.sort());
          }
        },
      ),
    );
  });
});
