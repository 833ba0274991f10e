CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('documents', 1);
INSERT INTO schema_versions VALUES ('accounts', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('onboarding', 1);
INSERT INTO schema_versions VALUES ('preferences', 1);
INSERT INTO schema_versions VALUES ('vehicles', 1);
INSERT INTO schema_versions VALUES ('parking', 3);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 3);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', '5628ff35-6eac-4157-893a-13986dd9efa0');
INSERT INTO key_values VALUES ('card-backup-restored', '');
INSERT INTO key_values VALUES ('onboarding', '{"isCompleted":true}');
INSERT INTO key_values VALUES ('card-writer-id', 'a697ae7a-1a59-431e-b549-5d521725e8d2');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"c02ab457-a85c-459f-8e5e-4a5f308ba4df","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('drive-settings', '{"nightMode":"on","isBuiltUpModeEnabled":true,"isVoiceEnabled":true,"isOverspeedWarningEnabled":false,"isTurnLearningEnabled":true}');
INSERT INTO key_values VALUES ('parking', '{"carrier":"30","hasOpenedAlarmSettings":false}');
INSERT INTO key_values VALUES ('settings', '{"language":"hu","navigatorId":"waze","dismissedLocationPermission":null}');
INSERT INTO key_values VALUES ('trip-settings', '{"isArrivalOfferEnabled":false}');
INSERT INTO key_values VALUES ('parked-car-photo', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO key_values VALUES ('parked-car', '{"car":{"position":{"lat":47.5,"lon":19.05},"note":"2. szint","hasPhoto":true,"parkedAt":"2027-03-10T09:01:00.000Z"}}');
CREATE TABLE documents (
    owner_id TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (owner_id, name)
  );
INSERT INTO documents VALUES ('', 'preference-change', '{"promoCategories":[],"mutedRoadTypes":["police"],"revision":0,"versions":{"police":0}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'road-event-withdrawal', '{"events":[],"versions":{}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'profile-change', '{"displayName":"","language":"en","versions":{}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'submission', '{"submissions":[],"versions":{}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'card-request', '{"requests":[],"versions":{}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'vehicle', '{"vehicles":[{"id":"00b647df-61f8-4bae-a2d4-c49b4ee6db5e","plate":"ABC123","label":""}],"versions":{"00b647df-61f8-4bae-a2d4-c49b4ee6db5e":1804669200000}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'preference-change', '{"promoCategories":["fashion"],"mutedRoadTypes":["police"],"revision":2,"versions":{"police":0,"fashion":1804669200000}}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'parking-session-cursor', '{"epoch":"1a0d2b26f379","revision":2}');
INSERT INTO documents VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'search', '{"home":{"name":"Hajós utca 15","area":"Budapest","lat":47.5,"lon":19.05},"work":null,"recentDestinations":[{"name":"Hajós utca 15","area":"Budapest","lat":47.5,"lon":19.05}],"bankId":"otp"}');
CREATE TABLE accounts (id TEXT PRIMARY KEY, email TEXT);
INSERT INTO accounts VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'driver@example.com');
CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    payload TEXT NOT NULL,
    rejection_code TEXT,
    UNIQUE (user_id, type, id)
  );
INSERT INTO outbox VALUES (24, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'card-photo', 'd6c770c0-8a24-4c88-b049-b342116f0f98', '{"id":"d6c770c0-8a24-4c88-b049-b342116f0f98","photoId":"59e5f8f9-139e-4e51-b1fc-d3a6e849b45c"}', NULL);
INSERT INTO outbox VALUES (26, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'card', 'd7a873f0-3783-4fce-bbb5-71b3e63b6436', '"d7a873f0-3783-4fce-bbb5-71b3e63b6436"', NULL);
INSERT INTO outbox VALUES (27, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (28, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (32, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'parking-session', '461864aa-ba27-460c-8c0d-f61b8933cfdd', '{"record":{"id":"461864aa-ba27-460c-8c0d-f61b8933cfdd","version":3,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":true,"isStopAutomatic":true},"deviceId":"5628ff35-6eac-4157-893a-13986dd9efa0"}', NULL);
INSERT INTO outbox VALUES (33, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'vehicle', 'a63d6df8-3560-4cf4-8c80-2f2e9bd742c7', '{"id":"a63d6df8-3560-4cf4-8c80-2f2e9bd742c7","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (34, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"5628ff35-6eac-4157-893a-13986dd9efa0","baseRevision":2}', NULL);
INSERT INTO outbox VALUES (35, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'road-event-report', 'ddfe53d3-ea34-4729-ad9d-85073e1582d6', '{"id":"ddfe53d3-ea34-4729-ad9d-85073e1582d6","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (36, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'road-event-vote', '813f845a-7ec0-4038-9ee1-f731696c10e1', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"813f845a-7ec0-4038-9ee1-f731696c10e1"}', NULL);
INSERT INTO outbox VALUES (37, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'submission', 'ab79d3c6-4808-416a-ae47-cf51f7278e0f', '{"id":"ab79d3c6-4808-416a-ae47-cf51f7278e0f","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["21320346-4061-4426-8be7-95f995d96235"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (38, 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'card', '42f37f70-4ae3-4b7d-ae80-9d639ebe30d9', '"42f37f70-4ae3-4b7d-ae80-9d639ebe30d9"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, 'f0e0dec6-7449-4198-bedc-c0a041bba5df', 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 0, '{"id":"f0e0dec6-7449-4198-bedc-c0a041bba5df","version":4,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"costAccuracy":"noReply","isStartConfirmed":true,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"isTariffCurrent":false,"startConfirmedAt":"2027-03-10T09:00:00.000Z","pendingStop":null,"sentStop":{"earliestAt":"2027-03-10T09:00:00.000Z","sentAt":"2027-03-10T09:00:00.000Z"},"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (6, '461864aa-ba27-460c-8c0d-f61b8933cfdd', 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', 1, '{"id":"461864aa-ba27-460c-8c0d-f61b8933cfdd","version":3,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":true,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"isTariffCurrent":false,"startConfirmedAt":"2027-03-10T09:01:00.000Z","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE parking_records (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO parking_records VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'f0e0dec6-7449-4198-bedc-c0a041bba5df', '{"id":"f0e0dec6-7449-4198-bedc-c0a041bba5df","version":4,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"costAccuracy":"noReply","isStartConfirmed":true,"isStopAutomatic":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('21320346-4061-4426-8be7-95f995d96235', 'c02ab457-a85c-459f-8e5e-4a5f308ba4df', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE cards (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version_id TEXT NOT NULL,
    ancestor_ids TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    content TEXT,
    sort_key TEXT,
    is_acknowledged INTEGER NOT NULL,
    edits TEXT, own_fields TEXT NOT NULL DEFAULT '[]',
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO cards VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'd6c770c0-8a24-4c88-b049-b342116f0f98', '6a4acb90-f80d-4846-9930-799fb63fcfbd', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"59e5f8f9-139e-4e51-b1fc-d3a6e849b45c"}', '0korosi pekseg', 1, '{"existence":{"updatedAt":"2027-03-10T09:00:00.000Z","vector":[{"writerId":"a697ae7a-1a59-431e-b549-5d521725e8d2","counter":1804669200000}]}}', '["existence"]');
INSERT INTO cards VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'd76cfbe3-350a-487a-ad82-a22385a11499', 'c7042522-5301-4633-9602-517641b425dc', '["cef6f361-d740-4bc9-8de0-17f13e9e19f5"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, '{"existence":{"updatedAt":"2027-03-10T09:00:00.000Z","vector":[{"writerId":"a697ae7a-1a59-431e-b549-5d521725e8d2","counter":1804669200001}]}}', '["existence"]');
INSERT INTO cards VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'a62bedc1-241a-409b-86ee-51ef30629396', '3957952d-63c9-4b44-bdcf-e94a1eef329d', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, '{"existence":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"name":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"barcode":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"color":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"note":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"isFavorite":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"photoId":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]},"cardProgramId":{"updatedAt":"2027-03-10T09:01:00.000Z","vector":[{"writerId":"3957952d-63c9-4b44-bdcf-e94a1eef329d","counter":0}]}}', '[]');
INSERT INTO cards VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'd7a873f0-3783-4fce-bbb5-71b3e63b6436', 'a58188b9-327a-4da5-8b84-3fdbcc35f841', '["a4eda451-c1e4-4f07-8bc1-ef5b595a9e65"]', '2027-03-10T09:01:00.000Z', NULL, NULL, 0, '{"existence":{"updatedAt":"2027-03-10T09:01:00.000Z","isDeviceTime":true,"vector":[{"writerId":"a697ae7a-1a59-431e-b549-5d521725e8d2","counter":1804669260001}]}}', '["existence"]');
INSERT INTO cards VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', '42f37f70-4ae3-4b7d-ae80-9d639ebe30d9', '596267e9-748e-4db7-8f7c-2e709245c2ef', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"55b99af9-ecb5-4eb3-93ba-f80690956083"}', '1cafe', 0, '{"existence":{"updatedAt":"2027-03-10T09:01:00.000Z","isDeviceTime":true,"vector":[{"writerId":"a697ae7a-1a59-431e-b549-5d521725e8d2","counter":1804669260000}]}}', '["existence"]');
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL, fields TEXT NOT NULL
    DEFAULT '["name","barcode","color","note","isFavorite","photoId","cardProgramId"]',
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'ed6eef63-25df-42d5-9d0d-cbfb2064839a:note', 'a62bedc1-241a-409b-86ee-51ef30629396', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}', '["note"]');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', '59e5f8f9-139e-4e51-b1fc-d3a6e849b45c', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', '55b99af9-ecb5-4eb3-93ba-f80690956083', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE guest_cards (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version_id TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO guest_cards VALUES ('c02ab457-a85c-459f-8e5e-4a5f308ba4df', 'd7a873f0-3783-4fce-bbb5-71b3e63b6436', 'a58188b9-327a-4da5-8b84-3fdbcc35f841');
CREATE VIEW card_photo_references AS
    SELECT owner_id, cards.id AS card_id, content ->> side.value AS photo_id, sort_key, is_acknowledged
    FROM cards, (SELECT 'photoId' AS value UNION ALL SELECT 'backPhotoId') AS side
    WHERE photo_id IS NOT NULL;
