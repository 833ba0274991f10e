CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', '11710e76-8ad6-47d0-886d-c507e9bf9f63');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"a9c1af04-fc68-4383-a592-f7975c18437b","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"a9c1af04-fc68-4383-a592-f7975c18437b":[{"id":"e854d4f4-6853-4eb9-b24a-1f25aa5d4e90","plate":"ABC123","label":""}]}}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"a9c1af04-fc68-4383-a592-f7975c18437b","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","police","authorityCheck","accident","closure"],"revision":1}}');
INSERT INTO key_values VALUES ('settings', '{"language":"hu","alertedRoadEventTypes":["speedcam","superSpeedcam","police","authorityCheck","accident","closure"]}');
INSERT INTO key_values VALUES ('drive-settings', '{"nightMode":"on","isBuiltUpModeEnabled":true,"isVoiceEnabled":true,"isOverspeedWarningEnabled":false}');
INSERT INTO key_values VALUES ('parking', '{"carrier":"30","hasOpenedAlarmSettings":false}');
CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    payload TEXT NOT NULL,
    rejection_code TEXT,
    UNIQUE (user_id, type, id)
  );
INSERT INTO outbox VALUES (18, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'card-photo', 'e0032f73-8d6c-49b9-b392-440bdae9a213', '{"id":"e0032f73-8d6c-49b9-b392-440bdae9a213","photoId":"a8276d19-d2a1-4e72-93e3-4b674b0fbf52"}', NULL);
INSERT INTO outbox VALUES (20, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (21, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (22, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'vehicle', '649cf427-c355-48ab-9f73-a140f430330b', '{"id":"649cf427-c355-48ab-9f73-a140f430330b","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (25, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'parking-session', '7ce5b532-6054-45d6-a9b2-58f6ae7c1bcb', '{"record":{"id":"7ce5b532-6054-45d6-a9b2-58f6ae7c1bcb","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"11710e76-8ad6-47d0-886d-c507e9bf9f63"}', NULL);
INSERT INTO outbox VALUES (26, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"11710e76-8ad6-47d0-886d-c507e9bf9f63","baseRevision":1}', NULL);
INSERT INTO outbox VALUES (27, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'road-event-report', '2fdb04a9-09d2-4fa9-9b59-f7ac56bca32e', '{"id":"2fdb04a9-09d2-4fa9-9b59-f7ac56bca32e","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (28, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'road-event-vote', '64bcf984-279d-4363-bd6f-45f105f88e13', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"64bcf984-279d-4363-bd6f-45f105f88e13"}', NULL);
INSERT INTO outbox VALUES (29, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'submission', 'ef82d1a9-c088-4957-82c4-e0b5836af48b', '{"id":"ef82d1a9-c088-4957-82c4-e0b5836af48b","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["dd09e035-fc07-40a8-839a-c53b968caaf0"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (30, 'a9c1af04-fc68-4383-a592-f7975c18437b', 'card', '5aa5b328-5137-4cf9-bd3b-f92b676f7051', '"5aa5b328-5137-4cf9-bd3b-f92b676f7051"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, 'a217ab1e-816e-446d-9015-4bbfbe098c49', 'a9c1af04-fc68-4383-a592-f7975c18437b', 0, '{"id":"a217ab1e-816e-446d-9015-4bbfbe098c49","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, '7ce5b532-6054-45d6-a9b2-58f6ae7c1bcb', 'a9c1af04-fc68-4383-a592-f7975c18437b', 1, '{"id":"7ce5b532-6054-45d6-a9b2-58f6ae7c1bcb","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('dd09e035-fc07-40a8-839a-c53b968caaf0', 'a9c1af04-fc68-4383-a592-f7975c18437b', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE cards (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version_id TEXT NOT NULL,
    ancestor_ids TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    content TEXT,
    sort_key TEXT,
    is_acknowledged INTEGER NOT NULL,
    is_own_edit INTEGER NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO cards VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', 'e0032f73-8d6c-49b9-b392-440bdae9a213', '3e9da89e-a18b-4fa3-8616-34131c6dc2f6', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"a8276d19-d2a1-4e72-93e3-4b674b0fbf52"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', 'cdbf9e64-0c76-48fb-a9b6-78fc0a518702', '97fdd1ce-9f03-46e7-aa47-35621b5c5a33', '["6a91c92f-b56b-41f8-95dc-f96da257fcaa"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', 'b985f135-47ca-4ddc-ba61-e766e2aae187', '6ba40c20-fa6e-482f-9c6f-b130820dc3d4', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', '5aa5b328-5137-4cf9-bd3b-f92b676f7051', '05264912-c402-42d8-a3e3-ee3a1cb77838', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"eee76bb4-3ab7-4efe-b497-5ad3c1a9ab93"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', '2be11304-0bfd-4938-9ccf-644a7a9122e5', 'b985f135-47ca-4ddc-ba61-e766e2aae187', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', 'a8276d19-d2a1-4e72-93e3-4b674b0fbf52', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', 'eee76bb4-3ab7-4efe-b497-5ad3c1a9ab93', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('a9c1af04-fc68-4383-a592-f7975c18437b', 'driver@example.com', '15b5e3072fbe', 4);
