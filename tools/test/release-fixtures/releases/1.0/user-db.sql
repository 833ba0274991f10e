CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', '089cc0fc-ebd6-44e7-8dff-a4350d56d1a9');
INSERT INTO key_values VALUES ('guest-preferences', '{"preferences":{"promoCategories":[],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":0}}');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"a1181dfd-5160-4bd3-a2d2-cfd151753b65","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"a1181dfd-5160-4bd3-a2d2-cfd151753b65":[{"id":"7c4e4c46-0f2a-40f2-9017-8450e8310d26","plate":"ABC123","label":""}]}}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"a1181dfd-5160-4bd3-a2d2-cfd151753b65","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":2}}');
INSERT INTO key_values VALUES ('settings', '{"language":"hu","alertedRoadEventTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"]}');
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
INSERT INTO outbox VALUES (19, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'card-photo', 'beb997a4-1273-4727-848f-36125083037a', '{"id":"beb997a4-1273-4727-848f-36125083037a","photoId":"31c78030-bf8a-4f9f-a796-86dfee26230f"}', NULL);
INSERT INTO outbox VALUES (21, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (22, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (23, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'vehicle', '032c80cf-38a6-4971-98fb-60a278e5b291', '{"id":"032c80cf-38a6-4971-98fb-60a278e5b291","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (26, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'parking-session', '146c7449-a2b8-4cd1-93dc-1995f68683de', '{"record":{"id":"146c7449-a2b8-4cd1-93dc-1995f68683de","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"089cc0fc-ebd6-44e7-8dff-a4350d56d1a9"}', NULL);
INSERT INTO outbox VALUES (27, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"089cc0fc-ebd6-44e7-8dff-a4350d56d1a9","baseRevision":2}', NULL);
INSERT INTO outbox VALUES (28, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'road-event-report', 'b8086415-5570-45e5-9632-78f487b283ca', '{"id":"b8086415-5570-45e5-9632-78f487b283ca","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (29, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'road-event-vote', '7ce44258-cd03-472a-b015-bf60a89ca1ef', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"7ce44258-cd03-472a-b015-bf60a89ca1ef"}', NULL);
INSERT INTO outbox VALUES (30, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'submission', '3f0ba038-4490-4730-aba8-fd84704db6b4', '{"id":"3f0ba038-4490-4730-aba8-fd84704db6b4","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["20a78e7f-4e25-4197-ae66-f96e006e1180"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (31, 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'card', '6c137f86-502e-467a-98c6-3be4067bcc94', '"6c137f86-502e-467a-98c6-3be4067bcc94"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, '4c752ae3-d7e8-4965-b443-0ce39f11e1b5', 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 0, '{"id":"4c752ae3-d7e8-4965-b443-0ce39f11e1b5","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, '146c7449-a2b8-4cd1-93dc-1995f68683de', 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', 1, '{"id":"146c7449-a2b8-4cd1-93dc-1995f68683de","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('20a78e7f-4e25-4197-ae66-f96e006e1180', 'a1181dfd-5160-4bd3-a2d2-cfd151753b65', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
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
INSERT INTO cards VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'beb997a4-1273-4727-848f-36125083037a', 'aeb4766e-96d2-4641-835c-1a924005e37c', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"31c78030-bf8a-4f9f-a796-86dfee26230f"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', '45d42796-f88a-4c81-95f4-c14e5ad058ae', 'dda4772e-b150-4a36-a3b9-4f176222bd08', '["d5243521-a1c6-423e-9926-921d01d29647"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', '118066b0-9893-4851-9057-b2eb5b36d488', '7b280923-22d7-4b83-a69c-cc1dd302c2b4', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', '6c137f86-502e-467a-98c6-3be4067bcc94', '88ebe570-e302-46d3-be3c-0f1749328487', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"5bc76e8d-d579-4324-bc1c-0812928a5b71"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'b0b3e439-1a11-4796-8c9c-1a5f182410d1', '118066b0-9893-4851-9057-b2eb5b36d488', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', '31c78030-bf8a-4f9f-a796-86dfee26230f', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', '5bc76e8d-d579-4324-bc1c-0812928a5b71', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('a1181dfd-5160-4bd3-a2d2-cfd151753b65', 'driver@example.com', 'a04c0139cc9b', 4);
