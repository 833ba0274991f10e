CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', '371d72fc-9ff8-4834-b235-fc9e74dc5e4d');
INSERT INTO key_values VALUES ('guest-preferences', '{"preferences":{"promoCategories":[],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":0}}');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"e9d76062-b221-4f7b-87bc-7bf69f94661a","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"e9d76062-b221-4f7b-87bc-7bf69f94661a","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","authorityCheck","accident","closure"],"revision":2}}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"e9d76062-b221-4f7b-87bc-7bf69f94661a":[{"id":"ce4bd553-712e-40fc-a3b1-f6f5c2bcf59d","plate":"ABC123","label":""}]}}');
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
INSERT INTO outbox VALUES (19, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'card-photo', 'f37009e7-b1c1-4b8f-bd8b-90ddbe2d0b12', '{"id":"f37009e7-b1c1-4b8f-bd8b-90ddbe2d0b12","photoId":"28ee3b59-e00b-4651-a7b0-ed4ae0833efd"}', NULL);
INSERT INTO outbox VALUES (21, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (22, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (23, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'vehicle', '6576a3bc-52b7-435c-9321-ea9f08764571', '{"id":"6576a3bc-52b7-435c-9321-ea9f08764571","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (26, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'parking-session', 'af2807a1-97b4-4056-b1c5-18dc556070ee', '{"record":{"id":"af2807a1-97b4-4056-b1c5-18dc556070ee","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"371d72fc-9ff8-4834-b235-fc9e74dc5e4d"}', NULL);
INSERT INTO outbox VALUES (27, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"371d72fc-9ff8-4834-b235-fc9e74dc5e4d","baseRevision":2}', NULL);
INSERT INTO outbox VALUES (28, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'road-event-report', 'a635ad0d-2e7a-4b52-b76a-8b648ad12ed2', '{"id":"a635ad0d-2e7a-4b52-b76a-8b648ad12ed2","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (29, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'road-event-vote', '2e723480-3a66-4e39-b16d-5271abbf55da', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"2e723480-3a66-4e39-b16d-5271abbf55da"}', NULL);
INSERT INTO outbox VALUES (30, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'submission', '2c98eb5c-0c39-4106-95e3-b9e1e6277d88', '{"id":"2c98eb5c-0c39-4106-95e3-b9e1e6277d88","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["8e559be2-9a55-4864-be50-a2e12d87c2a9"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (31, 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 'card', '33e9cb70-de11-48f3-be14-b51fa03323bf', '"33e9cb70-de11-48f3-be14-b51fa03323bf"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, 'de1214ea-0b80-451d-854a-5e06fc1532d4', 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 0, '{"id":"de1214ea-0b80-451d-854a-5e06fc1532d4","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, 'af2807a1-97b4-4056-b1c5-18dc556070ee', 'e9d76062-b221-4f7b-87bc-7bf69f94661a', 1, '{"id":"af2807a1-97b4-4056-b1c5-18dc556070ee","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('8e559be2-9a55-4864-be50-a2e12d87c2a9', 'e9d76062-b221-4f7b-87bc-7bf69f94661a', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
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
INSERT INTO cards VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', 'f37009e7-b1c1-4b8f-bd8b-90ddbe2d0b12', '9b6596b4-3a69-405e-8acd-9c5d02eaf9c8', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"28ee3b59-e00b-4651-a7b0-ed4ae0833efd"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', 'ce7a12ff-6e2a-4393-8293-1cfb9dcbb34e', '1d9e21eb-3335-4072-842a-3e5f31e261ab', '["740a96de-6e24-4819-8b1f-0bd4c6b3cabd"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', 'bbec2882-e2bf-4142-bf1d-ade5fa18c1b2', '502cc301-319f-427f-af86-42f9e715f309', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', '33e9cb70-de11-48f3-be14-b51fa03323bf', 'e650aa45-5f86-4e9b-86b5-42037f16fb50', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"638e6200-d037-4bf1-b1e9-c3372a9b1d75"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', '40495ad5-ec46-4608-90ac-ea4d4208f4e3', 'bbec2882-e2bf-4142-bf1d-ade5fa18c1b2', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', '28ee3b59-e00b-4651-a7b0-ed4ae0833efd', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', '638e6200-d037-4bf1-b1e9-c3372a9b1d75', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('e9d76062-b221-4f7b-87bc-7bf69f94661a', 'driver@example.com', '36d5bdc7893c', 4);
