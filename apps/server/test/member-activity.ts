import { randomUUID } from 'node:crypto';
import type { ApiClient, RouteDefinition, RouteInput } from '@guide/core/api';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { cardRoutes } from '@guide/core/contracts/cards';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { notificationRoutes } from '@guide/core/contracts/notifications';
import { parkingRoutes, vehicleRoutes } from '@guide/core/contracts/parking';
import { photoRoutes } from '@guide/core/contracts/photos';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { SubmissionContent } from '@guide/core/submissions';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import {
  createImage,
  createListing,
  createPromotionContent,
  publishContent,
  publishListing,
  uploadPhoto,
} from './business-fixtures';
import { createActiveParkingRecord } from './parking-record';
import { createRoadEventClient } from './road-event-client';
import type { TestMember, TestServer } from './test-server';

export interface PreparedRequest {
  route: RouteDefinition;
  sendRequest(api: ApiClient): Promise<unknown>;
}

function prepareRequest<TRoute extends RouteDefinition>(
  route: TRoute,
  input: NoInfer<RouteInput<TRoute>>,
): PreparedRequest {
  return { route, sendRequest: (api) => api.request(route, input) };
}

/** Values that identify the member, and that occur nowhere else. */
export const PERSONAL_DATA = {
  email: 'private.member@example.com',
  displayName: 'Private Name',
  postalAddress: '1051 Budapest, Private utca 7.',
  phone: '+36 1 555 0177',
  plate: 'PRVT777',
  cardNumber: 'PRIVATE-CARD-7',
  pushToken: 'ExponentPushToken[private]',
};

/** Creates a member who owns a shop, and prepares their requests to every module. */
export async function prepareMemberActivity(server: TestServer, moderator: TestMember) {
  const { email, displayName, postalAddress, phone, plate, cardNumber, pushToken } = PERSONAL_DATA;
  const member = await server.createMember({ email });
  const roadEvents = createRoadEventClient(server);
  const nowMs = server.clock.getTimeMs();

  const shopId = await publishListing(member, moderator, {
    name: displayName,
    email,
    phone,
    photos: [await uploadPhoto(member)],
  });
  const promotionId = await publishContent(
    member,
    moderator,
    createPromotionContent(shopId, { title: displayName }),
  );
  const votedEvent = await roadEvents.sendReport();
  const imageBase64 = (await createImage().jpeg().toBuffer()).toString('base64');
  const ids = {
    card: randomUUID(),
    cardRequest: randomUUID(),
    device: randomUUID(),
    photo: randomUUID(),
    report: randomUUID(),
    revision: randomUUID(),
    vehicle: randomUUID(),
  };
  const cardPhotoParams = { id: ids.card, photoId: randomUUID() };
  const revision: SubmissionContent = {
    type: 'revision',
    placeId: shopId,
    listing: createListing({ email }),
  };
  const prepareSubmission = (content: SubmissionContent, id: string = randomUUID()) =>
    prepareRequest(submissionRoutes.createSubmission, { body: { id, content } });

  const writes = [
    prepareRequest(accountRoutes.updateAccount, { body: { displayName } }),
    prepareRequest(notificationRoutes.registerDevice, {
      params: { id: ids.device },
      body: { pushToken },
    }),
    prepareRequest(notificationRoutes.changePreference, {
      body: { topic: 'sport', isEnabled: true, deviceId: ids.device, baseRevision: 0 },
    }),
    prepareRequest(vehicleRoutes.saveVehicle, {
      params: { id: ids.vehicle },
      body: { plate, label: displayName },
    }),
    prepareRequest(parkingRoutes.saveSession, {
      body: {
        deviceId: ids.device,
        record: { ...createActiveParkingRecord(nowMs + HOUR_MS), plate },
      },
    }),
    prepareRequest(cardRoutes.uploadVersion, {
      body: {
        version: {
          id: ids.card,
          versionId: randomUUID(),
          ancestorIds: [],
          updatedAt: formatTimestamp(nowMs),
          content: {
            name: displayName,
            barcodeFormat: 'code128',
            barcodeValue: cardNumber,
            color: '#14603C',
            note: '',
            isFavorite: false,
            photoId: cardPhotoParams.photoId,
          },
        },
      },
    }),
    prepareRequest(cardRoutes.uploadPhoto, { params: cardPhotoParams, body: { imageBase64 } }),
    prepareRequest(cardRequestRoutes.createRequest, {
      body: { id: ids.cardRequest, name: displayName, postalAddress },
    }),
    prepareRequest(roadEventRoutes.createReport, {
      body: {
        id: ids.report,
        type: 'speedcam',
        isFixed: true,
        note: displayName,
        ...roadEvents.createPosition(),
      },
    }),
    prepareRequest(roadEventRoutes.setVote, {
      params: { id: votedEvent.id },
      body: { voteType: 'confirm' },
    }),
    prepareRequest(photoRoutes.uploadPhoto, { params: { id: ids.photo }, body: { imageBase64 } }),
    prepareSubmission(revision, ids.revision),
  ];

  // After `writes`, these succeed for the member and are rejected for every other member.
  const ownerRequests = [
    prepareRequest(cardRoutes.getPhoto, { params: cardPhotoParams }),
    prepareRequest(photoRoutes.getPhotoPreview, { params: { id: ids.photo, variant: 'full' } }),
    prepareRequest(submissionRoutes.withdrawSubmission, { params: { id: ids.revision } }),
    prepareRequest(promotionRoutes.endPromotion, { params: { id: promotionId } }),
    prepareSubmission(revision),
    prepareSubmission(createPromotionContent(shopId)),
  ];

  // These name an id, but apply only to the caller's own rows.
  const callerScopedRequests = [
    prepareRequest(cardRequestRoutes.cancelRequest, { params: { id: ids.cardRequest }, query: {} }),
    prepareRequest(placeRoutes.dismissFormerPlace, { params: { id: shopId } }),
    prepareRequest(roadEventRoutes.withdrawReport, { params: { id: ids.report } }),
    prepareRequest(roadEventRoutes.getVote, { params: { id: votedEvent.id } }),
    prepareRequest(vehicleRoutes.deleteVehicle, { params: { id: ids.vehicle }, query: {} }),
  ];

  return { member, ids, shopId, writes, ownerRequests, callerScopedRequests };
}
