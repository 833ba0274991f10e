import { randomUUID } from 'node:crypto';
import { createTestRequest, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import type { AppRuntime } from '@guide/mobile/runtime';
import { createCardContent } from '@guide/mobile/test';
import { createImage, createListing } from '@guide/server/test';

const photoBase64 = (await createImage().jpeg().toBuffer()).toString('base64');

export function writeGuestData(runtime: AppRuntime): Promise<void> {
  return runtime.notificationPreferences.setTopicEnabled('police', false);
}

/** Resolves to the id of a card. */
export async function writeSynchronizedData(runtime: AppRuntime): Promise<string> {
  const { wallet, parking } = runtime;
  await runtime.onboarding.completeOnboarding();
  await parking.startSession(createTestRequest());
  await parking.updateSession({ type: 'startReplyReceived' });
  for (const { id } of await parking.listSessions()) await parking.stopSession(id);
  await runtime.notificationPreferences.setTopicEnabled('fashion', true);
  await wallet.addCard({ ...createCardContent({ isFavorite: true }), photoBase64 });
  await wallet.deleteCard(await wallet.addCard(createCardContent({ name: 'Deleted' })));
  return wallet.addCard(
    createCardContent({
      name: 'Klub',
      barcodeFormat: 'code128',
      barcodeValue: 'd053',
      printedNumber: '0053',
      cardProgramId: 'club',
    }),
  );
}

/** Writes each feature's settings and outbox entries. */
export async function writeOfflineData(runtime: AppRuntime, roadEventId: string): Promise<void> {
  const { account, drive, parking, roadEvents, wallet } = runtime;
  const plannedEndAt = formatTimestamp(runtime.platform.clock.getTimeMs() + 2 * HOUR_MS);
  const photoId = randomUUID();

  await account.setLanguage('hu');
  await account.setDisplayName('Minta Ödön');
  await drive.settings.updateState({ nightMode: 'on' });
  // The fixtures omit the secure store with the trips' key, so only the row's shape matters.
  await runtime.userDatabase.runStatement(
    'INSERT INTO trips (id, owner_id, ciphertext) VALUES (?, ?, ?)',
    [randomUUID(), runtime.session.requireUserId(), btoa('trip')],
  );
  await parking.preferences.updateState({ carrier: '30' });
  await runtime.settings.updateState({ navigatorId: 'waze' });
  await runtime.trip.settings.updateState({ isArrivalOfferEnabled: false });
  await runtime.parkedCar.saveDraft({ position: ZONE_CENTER, note: '2. szint', photoBase64 });
  await parking.startSession(createTestRequest({ plate: 'AABB123', plannedEndAt }));
  await parking.updateSession({ type: 'startReplyReceived' });
  const home = { name: 'Hajós utca 15', area: 'Budapest', ...ZONE_CENTER };
  await runtime.search.setFavorite('home', home);
  await runtime.search.addRecentDestination(home);
  await runtime.search.setBank('otp');
  await runtime.notificationPreferences.setTopicEnabled('sport', true);
  await roadEvents.submitReport({ type: 'police', ...ZONE_CENTER });
  await roadEvents.submitVote(roadEventId, 'confirm');
  await runtime.submissions.submitDraft({
    title: 'Fűzfa Divat',
    content: { type: 'listing', listing: createListing({ photos: [photoId] }) },
    pickedPhotosById: { [photoId]: photoBase64 },
  });
  await wallet.addCard({
    ...createCardContent({
      name: 'Café',
      barcodeFormat: 'qr',
      barcodeValue: 'Café\u001d007',
      barcodeEncoding: 'ISO-8859-1',
      note: '-10%, "kedd"\n\nÚj sor',
    }),
    photoBase64,
  });
}
