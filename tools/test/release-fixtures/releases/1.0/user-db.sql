CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', 'dc41496f-34ec-49a2-88ec-7551180e7301');
INSERT INTO key_values VALUES ('guest-preferences', '{"preferences":{"promoCategories":[],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":0}}');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"7ed777e2-acda-49f0-9973-73a330716d96","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"7ed777e2-acda-49f0-9973-73a330716d96","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":2}}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"7ed777e2-acda-49f0-9973-73a330716d96":[{"id":"ae92e2a2-5951-4b39-8d96-0efd595daed8","plate":"ABC123","label":""}]}}');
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
INSERT INTO outbox VALUES (19, '7ed777e2-acda-49f0-9973-73a330716d96', 'card-photo', '47d346bc-a53c-41d1-9d17-fc945f1b9f16', '{"id":"47d346bc-a53c-41d1-9d17-fc945f1b9f16","photoId":"ba9d299d-184a-46bb-a85e-fb73ac4d34bb"}', NULL);
INSERT INTO outbox VALUES (21, '7ed777e2-acda-49f0-9973-73a330716d96', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (22, '7ed777e2-acda-49f0-9973-73a330716d96', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (23, '7ed777e2-acda-49f0-9973-73a330716d96', 'vehicle', '3c607d07-ab44-4055-af31-052d12039f06', '{"id":"3c607d07-ab44-4055-af31-052d12039f06","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (26, '7ed777e2-acda-49f0-9973-73a330716d96', 'parking-session', 'a30520dd-e96f-4985-8984-03168543bbc7', '{"record":{"id":"a30520dd-e96f-4985-8984-03168543bbc7","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"dc41496f-34ec-49a2-88ec-7551180e7301"}', NULL);
INSERT INTO outbox VALUES (27, '7ed777e2-acda-49f0-9973-73a330716d96', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"dc41496f-34ec-49a2-88ec-7551180e7301","baseRevision":2}', NULL);
INSERT INTO outbox VALUES (28, '7ed777e2-acda-49f0-9973-73a330716d96', 'road-event-report', '1d8c758d-894b-4585-9863-c007751bfebc', '{"id":"1d8c758d-894b-4585-9863-c007751bfebc","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (29, '7ed777e2-acda-49f0-9973-73a330716d96', 'road-event-vote', 'f1e35fd5-9bf1-40da-8782-0e069ddb3ddb', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"f1e35fd5-9bf1-40da-8782-0e069ddb3ddb"}', NULL);
INSERT INTO outbox VALUES (30, '7ed777e2-acda-49f0-9973-73a330716d96', 'submission', '252c3732-1295-4da8-ac20-c6540c768aa9', '{"id":"252c3732-1295-4da8-ac20-c6540c768aa9","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["9831df80-8bdc-490c-8f9a-c0a25f86f8d5"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (31, '7ed777e2-acda-49f0-9973-73a330716d96', 'card', 'c7c24c7d-572d-40dc-8305-e2d018bc2e32', '"c7c24c7d-572d-40dc-8305-e2d018bc2e32"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, 'e760e788-082e-49c5-bf0c-d27b2b2e9781', '7ed777e2-acda-49f0-9973-73a330716d96', 0, '{"id":"e760e788-082e-49c5-bf0c-d27b2b2e9781","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, 'a30520dd-e96f-4985-8984-03168543bbc7', '7ed777e2-acda-49f0-9973-73a330716d96', 1, '{"id":"a30520dd-e96f-4985-8984-03168543bbc7","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('9831df80-8bdc-490c-8f9a-c0a25f86f8d5', '7ed777e2-acda-49f0-9973-73a330716d96', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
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
INSERT INTO cards VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', '47d346bc-a53c-41d1-9d17-fc945f1b9f16', '89b89b7a-aaa6-4386-b07e-dd5787988bf9', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"ba9d299d-184a-46bb-a85e-fb73ac4d34bb"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', '46a6a959-47d6-4438-b7b5-88fcdee4d7af', '8ce70491-5e4d-426f-b806-24ac6c903977', '["024f143b-7da8-47e7-80fc-301eddb52847"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', '19e30c95-45f9-4db9-8d23-5145d871b8a3', '663f36e5-48e3-4621-91e5-1c691bae6b72', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', 'c7c24c7d-572d-40dc-8305-e2d018bc2e32', '3dd600c5-2450-49b4-8732-54cbddd612c2', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"4bf9715f-0b51-48a9-8d28-023854cd67b9"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', '5075c88f-474f-49b1-a3ea-c43621181849', '19e30c95-45f9-4db9-8d23-5145d871b8a3', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', 'ba9d299d-184a-46bb-a85e-fb73ac4d34bb', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', '4bf9715f-0b51-48a9-8d28-023854cd67b9', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('7ed777e2-acda-49f0-9973-73a330716d96', 'driver@example.com', 'f1327e9df86b', 4);
