CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', '2dcfc956-219c-4592-9d94-57a599f0da6a');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"506f3403-9fc4-4d5e-9105-90071be00a59","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"506f3403-9fc4-4d5e-9105-90071be00a59":[{"id":"5929443c-f195-4a43-99c3-3055db05effa","plate":"ABC123","label":""}]}}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"506f3403-9fc4-4d5e-9105-90071be00a59","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","police","authorityCheck","accident","closure"],"revision":1}}');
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
INSERT INTO outbox VALUES (19, '506f3403-9fc4-4d5e-9105-90071be00a59', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (20, '506f3403-9fc4-4d5e-9105-90071be00a59', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (21, '506f3403-9fc4-4d5e-9105-90071be00a59', 'vehicle', '63bd0b97-6141-4177-97bd-a2f4baca80ae', '{"id":"63bd0b97-6141-4177-97bd-a2f4baca80ae","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (24, '506f3403-9fc4-4d5e-9105-90071be00a59', 'parking-session', '802cf7bb-dcd7-4921-b4fd-43e24e8accd1', '{"record":{"id":"802cf7bb-dcd7-4921-b4fd-43e24e8accd1","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"2dcfc956-219c-4592-9d94-57a599f0da6a"}', NULL);
INSERT INTO outbox VALUES (25, '506f3403-9fc4-4d5e-9105-90071be00a59', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"2dcfc956-219c-4592-9d94-57a599f0da6a","baseRevision":1}', NULL);
INSERT INTO outbox VALUES (26, '506f3403-9fc4-4d5e-9105-90071be00a59', 'road-event-report', '99777f1a-6caa-4258-9227-fc6e89e9b097', '{"id":"99777f1a-6caa-4258-9227-fc6e89e9b097","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (27, '506f3403-9fc4-4d5e-9105-90071be00a59', 'road-event-vote', '7405f745-ade4-49bc-af5f-bbbd5f5af85f', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"7405f745-ade4-49bc-af5f-bbbd5f5af85f"}', NULL);
INSERT INTO outbox VALUES (28, '506f3403-9fc4-4d5e-9105-90071be00a59', 'submission', '8e2f73d0-5939-40e1-afc1-0be07d4a7e44', '{"id":"8e2f73d0-5939-40e1-afc1-0be07d4a7e44","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["a702c2d9-4915-4a5e-b095-ab71d4f9cfc6"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (29, '506f3403-9fc4-4d5e-9105-90071be00a59', 'card', '21af8fd5-7bec-491a-9808-de1207cf6305', '"21af8fd5-7bec-491a-9808-de1207cf6305"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, 'f01b1e61-8085-462f-ad0b-78b2c3c0aee7', '506f3403-9fc4-4d5e-9105-90071be00a59', 0, '{"id":"f01b1e61-8085-462f-ad0b-78b2c3c0aee7","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, '802cf7bb-dcd7-4921-b4fd-43e24e8accd1', '506f3403-9fc4-4d5e-9105-90071be00a59', 1, '{"id":"802cf7bb-dcd7-4921-b4fd-43e24e8accd1","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('a702c2d9-4915-4a5e-b095-ab71d4f9cfc6', '506f3403-9fc4-4d5e-9105-90071be00a59', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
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
INSERT INTO cards VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '915ef153-9b76-4817-a891-0cbee83466f6', 'cdcf9911-8bf1-49d3-ba7b-db29916cb0b2', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"6df38091-fe8c-4cca-990c-18a11f9e741f"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '6e85eb01-11bf-4399-a37e-3f67e2be5610', 'bef77e93-40a9-4dd5-a4bc-85e189f7a5f8', '["8c77adfa-579a-4912-b7d2-cc30c8e4cd33"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '0ef0fe8d-a479-4f9a-bbc6-a3521a895d4d', '1e5a6b57-da88-4a40-840c-4ccc14a6efb8', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '21af8fd5-7bec-491a-9808-de1207cf6305', '210ed761-ee93-496e-af57-fe3a0f5bbdbc', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"1471ecd9-8f8d-4b46-b63c-4c54c585a853"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '95904aba-7090-4bd8-aa87-d44dc1170747', '0ef0fe8d-a479-4f9a-bbc6-a3521a895d4d', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '6df38091-fe8c-4cca-990c-18a11f9e741f', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', '1471ecd9-8f8d-4b46-b63c-4c54c585a853', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('506f3403-9fc4-4d5e-9105-90071be00a59', 'driver@example.com', 'ab8f736f1d1b', 4);
