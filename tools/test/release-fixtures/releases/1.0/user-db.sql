CREATE TABLE schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO schema_versions VALUES ('key_values', 1);
INSERT INTO schema_versions VALUES ('outbox', 1);
INSERT INTO schema_versions VALUES ('parking', 1);
INSERT INTO schema_versions VALUES ('submission_photos', 1);
INSERT INTO schema_versions VALUES ('wallet', 1);
CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('device-id', '94b002fd-9064-434c-8ca7-ffe8803ed677');
INSERT INTO key_values VALUES ('session', '{"user":{"id":"8e2e57bf-429b-441a-b45c-ffcbd63ffc96","email":"driver@example.com","displayName":"","role":"member","language":"en","createdAt":"2027-03-10T09:00:00.000Z"},"isExpired":false}');
INSERT INTO key_values VALUES ('notification-preferences', '{"userId":"8e2e57bf-429b-441a-b45c-ffcbd63ffc96","preferences":{"promoCategories":["fashion"],"roadTypes":["speedcam","superSpeedcam","police","authorityCheck","accident","closure"],"revision":1}}');
INSERT INTO key_values VALUES ('vehicles', '{"guestVehicles":[],"vehiclesByUserId":{"8e2e57bf-429b-441a-b45c-ffcbd63ffc96":[{"id":"72ccf05a-9882-4a03-9ee9-3eadb2510c71","plate":"ABC123","label":""}]}}');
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
INSERT INTO outbox VALUES (19, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'card-photo', '31a3a7fc-b88f-4ad1-9aa8-df380873c403', '{"id":"31a3a7fc-b88f-4ad1-9aa8-df380873c403","photoId":"83ee5dd7-bd0e-4a75-87c2-71c945c531ba"}', NULL);
INSERT INTO outbox VALUES (21, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'profile-change', 'language', '{"language":"hu"}', NULL);
INSERT INTO outbox VALUES (22, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'profile-change', 'displayName', '{"displayName":"Minta Ödön"}', NULL);
INSERT INTO outbox VALUES (23, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'vehicle', 'af82d804-807e-4100-b323-58cc8686324e', '{"id":"af82d804-807e-4100-b323-58cc8686324e","vehicle":{"plate":"AABB123","label":""}}', NULL);
INSERT INTO outbox VALUES (26, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'parking-session', '6ff34ff8-e1da-4cfd-80c3-76280fc178b5', '{"record":{"id":"6ff34ff8-e1da-4cfd-80c3-76280fc178b5","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true},"deviceId":"94b002fd-9064-434c-8ca7-ffe8803ed677"}', NULL);
INSERT INTO outbox VALUES (27, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'preference-change', 'sport', '{"topic":"sport","isEnabled":true,"deviceId":"94b002fd-9064-434c-8ca7-ffe8803ed677","baseRevision":1}', NULL);
INSERT INTO outbox VALUES (28, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'road-event-report', 'f7ab0ae0-41e9-49bb-bc9f-173e3ae901d6', '{"id":"f7ab0ae0-41e9-49bb-bc9f-173e3ae901d6","type":"police","lat":47.5,"lon":19.05,"observedAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (29, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'road-event-vote', '4f453613-81cd-4281-a599-983ace6549e0', '{"observedAt":"2027-03-10T09:01:00.000Z","voteType":"confirm","eventId":"4f453613-81cd-4281-a599-983ace6549e0"}', NULL);
INSERT INTO outbox VALUES (30, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'submission', '6da125fc-0125-45f5-9279-0e6095fd2fd1', '{"id":"6da125fc-0125-45f5-9279-0e6095fd2fd1","content":{"type":"listing","listing":{"category":"shop","name":"Fűzfa Divat","lat":47.4965,"lon":19.0515,"address":"Váci utca 1, Budapest","description":"","phone":"","website":"","email":"","hours":"","photos":["9a346d6e-843d-4892-8b32-cca21853e22a"],"discountText":"","acceptedCardProgramIds":[]}},"title":"Fűzfa Divat","createdAt":"2027-03-10T09:01:00.000Z"}', NULL);
INSERT INTO outbox VALUES (31, '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'card', 'ad9cc2bf-efc4-45f8-9326-fdd084f2cbfb', '"ad9cc2bf-efc4-45f8-9326-fdd084f2cbfb"', NULL);
CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  );
INSERT INTO parking_sessions VALUES (1, '964565ba-5cb3-401d-83b0-c58f773292fc', '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 0, '{"id":"964565ba-5cb3-401d-83b0-c58f773292fc","version":3,"state":"ended","plate":"ABC123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:00:00.000Z","plannedEndAt":null,"endAt":"2027-03-10T09:00:00.000Z","costEstimate":150,"isStartConfirmed":false,"isStopAutomatic":false,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
INSERT INTO parking_sessions VALUES (5, '6ff34ff8-e1da-4cfd-80c3-76280fc178b5', '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 1, '{"id":"6ff34ff8-e1da-4cfd-80c3-76280fc178b5","version":2,"state":"active","plate":"AABB123","zoneCode":"Z1","city":"Budapest","smsNumber":"+12025550101","startAt":"2027-03-10T09:01:00.000Z","plannedEndAt":"2027-03-10T11:01:00.000Z","endAt":null,"costEstimate":0,"isStartConfirmed":false,"isStopAutomatic":true,"tariff":{"tariffPerHour":600},"carPosition":{"lat":47.5,"lon":19.05},"carNote":"","pendingStop":null,"unansweredStopAt":null,"isClosed":false}');
CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL);
INSERT INTO submission_photos VALUES ('9a346d6e-843d-4892-8b32-cca21853e22a', '8e2e57bf-429b-441a-b45c-ffcbd63ffc96', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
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
INSERT INTO cards VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', '31a3a7fc-b88f-4ad1-9aa8-df380873c403', 'f980e184-adeb-42c7-aa3b-633077606aca', '[]', '2027-03-10T09:00:00.000Z', '{"barcodeFormat":"ean13","barcodeValue":"0036000291452","name":"Kőrösi Pékség","color":"#14603C","note":"","isFavorite":true,"photoId":"83ee5dd7-bd0e-4a75-87c2-71c945c531ba"}', '0korosi pekseg', 1, 1);
INSERT INTO cards VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', '77770517-9a59-4835-b21f-c233949ca9d9', '669e4aae-fda0-40b1-9cab-38a7503191cb', '["8594602f-f7c0-44e6-aa55-3c57d92c6104"]', '2027-03-10T09:00:00.000Z', NULL, NULL, 1, 1);
INSERT INTO cards VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'd7728fcd-0641-4694-be0f-2dce6f8cdd5a', 'a51db6f1-51da-483a-88ce-4acbd0b36a6f', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"","isFavorite":false,"cardProgramId":"club"}', '1klub', 1, 0);
INSERT INTO cards VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'ad9cc2bf-efc4-45f8-9326-fdd084f2cbfb', 'aeddfd60-97a2-4038-8f6d-876ba3fc3b7f', '[]', '2027-03-10T09:01:00.000Z', '{"barcodeFormat":"qr","barcodeValue":"Café\u001d007","barcodeEncoding":"ISO-8859-1","name":"Café","color":"#14603C","note":"-10%, \"kedd\"\n\nÚj sor","isFavorite":false,"photoId":"d1dc1a53-d0bd-4b5d-9889-f2df9c9b5aac"}', '1cafe', 0, 1);
CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_conflicts VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'e5ffb0d1-22d0-4b12-83b4-b02a9a7992ae', 'd7728fcd-0641-4694-be0f-2dce6f8cdd5a', '{"barcodeFormat":"code128","barcodeValue":"d053","name":"Klub","printedNumber":"0053","color":"#14603C","note":"Losing edit","isFavorite":false,"cardProgramId":"club"}');
CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
INSERT INTO card_photos VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', '83ee5dd7-bd0e-4a75-87c2-71c945c531ba', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
INSERT INTO card_photos VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'd1dc1a53-d0bd-4b5d-9889-f2df9c9b5aac', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AjAFlmwAAAAAAAAAAAAAAAAAAAAAD/9k=');
CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  );
INSERT INTO card_owners VALUES ('8e2e57bf-429b-441a-b45c-ffcbd63ffc96', 'driver@example.com', 'ee43095dc414', 4);
