CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', 'ae316683-4f9b-4444-a96e-138076bd910c');
INSERT INTO key_values VALUES ('guest-preferences', '{"preferences":{"promoCategories":[],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":0}}');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"86c8af96-8734-40a5-93fc-7df59cfdf2a4","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"86c8af96-8734-40a5-93fc-7df59cfdf2a4":[{"id":"290f009d-97c7-4f2a-ad45-8feb7f6c90a3","plate":"ABC123","label":""}]}}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"86c8af96-8734-40a5-93fc-7df59cfdf2a4","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":2}}');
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
INSERT INTO outbox VALUES (19, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'card-photo', '9bd10467-9ced-4e1a-8b30-9b4cedc51f7e', '{"id":"9bd10467-9ced-4e1a-8b30-9b4cedc51f7e","photoId":"83213ab8-52f5-4157-87a7-1db09d619f08"}', NULL);
INSERT INTO outbox VALUES (21, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (22, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (23, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'vehicle', 'ec6d8cb7-318e-492a-bd19-38f4259e8e69', '{"id":"ec6d8cb7-318e-492a-bd19-38f4259e8e69","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (26, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'parking-session', '320a67e8-a7e9-46a3-98fb-d868c8dc3587', '{"record":{"id":"320a67e8-a7e9-46a3-98fb-d868c8dc3587","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"ae316683-4f9b-4444-a96e-138076bd910c"}', NULL);
INSERT INTO outbox VALUES (27, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"ae316683-4f9b-4444-a96e-138076bd910c","baseRevision":2}', NULL);
INSERT INTO outbox VALUES (28, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'road-event-report', '3a34fa85-c9bc-4e69-87ce-8adcf027f848', '{"id":"3a34fa85-c9bc-4e69-87ce-8adcf027f848","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (29, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'road-event-vote', '7ace97af-918b-41b5-b7a2-eb6b58ba06cc', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"7ace97af-918b-41b5-b7a2-eb6b58ba06cc"}', NULL);
INSERT INTO outbox VALUES (30, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'submission', '8472b58a-a36c-4a49-8a10-9854927e08b3', '{"id":"8472b58a-a36c-4a49-8a10-9854927e08b3","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["4a838fd5-36dd-47a0-b55e-6604c96bfd53"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (31, '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'card', 'ef57b194-55c5-4e6a-a140-3db3d05903c7', '"ef57b194-55c5-4e6a-a140-3db3d05903c7"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, '9ad969d7-c927-4fd6-9c42-c345b460981f', '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 0, '{"id":"9ad969d7-c927-4fd6-9c42-c345b460981f","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, '320a67e8-a7e9-46a3-98fb-d868c8dc3587', '86c8af96-8734-40a5-93fc-7df59cfdf2a4', 1, '{"id":"320a67e8-a7e9-46a3-98fb-d868c8dc3587","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('4a838fd5-36dd-47a0-b55e-6604c96bfd53', '86c8af96-8734-40a5-93fc-7df59cfdf2a4', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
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
INSERT INTO cards VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', '9bd10467-9ced-4e1a-8b30-9b4cedc51f7e', 'c039987b-b85d-4e9d-89f3-ec1ffa5c1b09', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"83213ab8-52f5-4157-87a7-1db09d619f08"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'e6de1bf7-f25d-4179-bc1e-f02757ff5422', '7008ea2c-85a7-4c97-ba07-0c709dc5c04e', '["93584b80-c54f-404b-8f46-522058d85360"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', '65d92a5a-d8c5-433e-9f24-b8dec8f7deb4', 'cc5186be-1f25-4369-a1c9-2cfd1ac3a663', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'ef57b194-55c5-4e6a-a140-3db3d05903c7', 'cc26e0d3-a7d3-47fe-9975-19517f0c8538', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"e605bd3c-1f14-42da-94c9-970a80f52300"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', '94572c2e-43ea-491d-b339-fa61e6e9ec00', '65d92a5a-d8c5-433e-9f24-b8dec8f7deb4', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', '83213ab8-52f5-4157-87a7-1db09d619f08', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'e605bd3c-1f14-42da-94c9-970a80f52300', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('86c8af96-8734-40a5-93fc-7df59cfdf2a4', 'driver@example.com', '95d5b890b781', 4);
