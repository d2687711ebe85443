CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`pleasure` real NOT NULL,
	`arousal` real,
	`dominance` real,
	`label` text,
	`situations` text NOT NULL,
	`lat` real,
	`lng` real,
	`accuracy` real,
	`place_name` text,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`local_date` text NOT NULL,
	`hidden_at` integer,
	`note` text
);
CREATE INDEX `entries_by_time` ON `entries` (`local_date`,`created_at`,`id`);
CREATE INDEX `entries_located` ON `entries` (`local_date`,`created_at`) WHERE lat is not null;
CREATE INDEX `entries_hidden` ON `entries` (`hidden_at`) WHERE hidden_at is not null;
CREATE TABLE `health_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`steps` integer,
	`sleep_hours` real
);
CREATE INDEX `health_by_date` ON `health_readings` (`date`);
CREATE TABLE `insights` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`period_start` text NOT NULL,
	`period_end` text NOT NULL,
	`locale` text NOT NULL,
	`text` text,
	`factors` text,
	`note_entry_ids` text NOT NULL,
	`created_at` integer NOT NULL
);
CREATE INDEX `insights_by_period` ON `insights` (`kind`,`period_end`);
CREATE TABLE `named_places` (
	`id` text PRIMARY KEY NOT NULL,
	`lat` real,
	`lng` real,
	`category` text
);
CREATE TABLE `own_situations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`hidden` integer NOT NULL
);
CREATE TABLE `prompt_windows` (
	`id` text PRIMARY KEY NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`enabled` integer NOT NULL
);
CREATE TABLE `recommendations` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`action_key` text NOT NULL,
	`minutes` integer NOT NULL,
	`rank` integer NOT NULL,
	`reason` text,
	`reason_locale` text,
	`status` text NOT NULL,
	`premium_only` integer NOT NULL
);
CREATE INDEX `recommendations_by_entry` ON `recommendations` (`entry_id`);
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
CREATE TABLE `wrapped_keys` (
	`id` text PRIMARY KEY NOT NULL,
	`envelope` text NOT NULL
);
CREATE TABLE `local_values` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
CREATE TABLE `row_versions` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`install_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unsent` integer NOT NULL,
	`lineage` text,
	`locked` text,
	`unknown` text,
	`rivals` text,
	PRIMARY KEY(`kind`, `id`)
);
CREATE INDEX `row_versions_unsent` ON `row_versions` (`kind`,`id`) WHERE unsent = 1;
CREATE INDEX `row_versions_locked` ON `row_versions` (`kind`,`id`) WHERE locked is not null;
CREATE INDEX `row_versions_rivals` ON `row_versions` (`id`) WHERE rivals is not null;
INSERT INTO entries VALUES ('7c0a34eb-1ce0-44f4-892d-53a695d1330e', 0.5, 0.2, 0.1, NULL, '["19017860-41af-4961-b50b-e4cb93678485"]', 37.5283, 126.9326, NULL, NULL, 'manual', 1799300460000, 540, '2027-01-07', NULL, '한강 산책 🌊
It''s calm');
INSERT INTO entries VALUES ('e9bed01d-fd00-433c-bbbb-b360f35d2e53', 0.9, 0.2, 0.1, NULL, '[]', NULL, NULL, NULL, NULL, 'manual', 1799300460000, 540, '2027-01-07', NULL, NULL);
INSERT INTO entries VALUES ('45193094-e47b-4b02-ae67-69998ed458a6', 0.5, 0.2, 0.1, NULL, '[]', NULL, NULL, NULL, NULL, 'manual', 1799300460000, 540, '2027-01-07', 1799376645609, NULL);
INSERT INTO entries VALUES ('32235247-1331-4ace-a665-54a41aacf55c', 0.5, 0.2, 0.1, NULL, '[]', NULL, NULL, NULL, NULL, 'manual', 1799300460000, 540, '2027-01-07', NULL, 'Written on a second phone');
INSERT INTO entries VALUES ('27a33927-c4e2-4e91-adec-6b12de5195c8', 0.5, 0.2, 0.1, NULL, '[]', NULL, NULL, NULL, NULL, 'manual', 1799300460000, 540, '2027-01-07', NULL, NULL);
INSERT INTO health_readings VALUES ('2027-01-07:import', '2027-01-07', 8200, 7.25);
INSERT INTO insights VALUES ('6b2f5bd3-f676-41f8-a6e7-3b5cbc610d41', 'daily', '2027-01-07', '2027-01-07', 'ko', '차분한 하루였어요.', '{}', '["7c0a34eb-1ce0-44f4-892d-53a695d1330e"]', 1799376645609);
INSERT INTO named_places VALUES ('1ba75077-c9fa-4422-837c-295e837697fe', 37.5283, 126.9326, 'outdoors');
INSERT INTO own_situations VALUES ('19017860-41af-4961-b50b-e4cb93678485', '도예', 0);
INSERT INTO prompt_windows VALUES ('00000000-0000-4000-8000-000000000001', '21:00', '01:00', 1);
INSERT INTO recommendations VALUES ('1f25d107-7ba0-458e-b735-7df1c8cc6982', '7c0a34eb-1ce0-44f4-892d-53a695d1330e', 'savour', 2, 0, NULL, NULL, 'shown', 0);
INSERT INTO settings VALUES ('locale', '"ko"');
INSERT INTO settings VALUES ('onboarded', 'true');
INSERT INTO settings VALUES ('promptsPerDay', '2');
INSERT INTO wrapped_keys VALUES ('8e32f13e6114f527:9ee4db741c815fb2', 'v1.9ee4db741c815fb2.kP626p2MAN2YHFMm.y5wAQN_zZBCB56mFY5r2BculrrYP5n2jDc9rYBaJjtvjKNv3XWVkhkvFwfKE1cYlrtJvmacKLjmBOTxRxQ');
INSERT INTO wrapped_keys VALUES ('9ee4db741c815fb2:8e32f13e6114f527', 'v1.8e32f13e6114f527.wTF0Mn9XhX1SIJGk.wqXevgm_i9eXeN069RFNbuYcglncttPl4ebH0_rt92Ups03op7wb76NlwbG4vFC7ARTSA-xXFY0UfT8Vhw');
INSERT INTO local_values VALUES ('installId', '"93180276-240e-49aa-bb8a-f866a4364814"');
INSERT INTO local_values VALUES ('profile', '{"id":"461d4e1e-fefe-415d-816d-04a1f77b4e22","email":"848ff409-49e1-4b4a-b76f-6ceaffeaf96c@example.com","hasPasskey":false,"tier":"free","premiumUntil":null,"createdAt":1799376644275}');
INSERT INTO local_values VALUES ('recoveryCode', '"saved"');
INSERT INTO local_values VALUES ('syncBookmark', '{"since":"15_b082ae27-8339-4ab4-878d-dee27a6d4b07"}');
INSERT INTO local_values VALUES ('lockedRowsTriedWith', '"1.0.0,8e32f13e6114f527,9ee4db741c815fb2"');
INSERT INTO local_values VALUES ('lastSyncedAt', '1799376645595');
INSERT INTO local_values VALUES ('checkInDraft', '{"draft":{"id":"01c847e2-9cb3-402e-86cd-6940dd0678d8","pleasure":-0.3,"arousal":0,"dominance":0,"label":null,"isLabelChosen":false,"situations":[],"note":"쓰다 만 메모","moment":null},"touched":{"createdAt":1799376645619,"utcOffset":540}}');
INSERT INTO row_versions VALUES ('setting', 'locale', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('setting', 'onboarded', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('setting', 'promptsPerDay', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('window', '00000000-0000-4000-8000-000000000001', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('situation', '19017860-41af-4961-b50b-e4cb93678485', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('place', '1ba75077-c9fa-4422-837c-295e837697fe', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('entry', '7c0a34eb-1ce0-44f4-892d-53a695d1330e', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('entry', 'e9bed01d-fd00-433c-bbbb-b360f35d2e53', 1799376645507, '8ef95e1b-545f-4dab-8fd4-f2980d83f991', 0, 0, '{"93180276-240e-49aa-bb8a-f866a4364814":1799376644496}', NULL, NULL, '[{"kind":"entry","id":"e9bed01d-fd00-433c-bbbb-b360f35d2e53","updatedAt":1799376645505,"installId":"93180276-240e-49aa-bb8a-f866a4364814","deleted":false,"lineage":{},"fields":{"pleasure":0.1,"arousal":0.2,"dominance":0.1,"label":null,"situations":[],"lat":null,"lng":null,"accuracy":null,"placeName":null,"source":"manual","createdAt":1799300460000,"utcOffset":540,"localDate":"2027-01-07","note":null},"sealed":{}}]');
INSERT INTO row_versions VALUES ('entry', 'effe2fc3-518b-486d-b1d2-e89d4db703c1', 1799376645609, '93180276-240e-49aa-bb8a-f866a4364814', 1, 1, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('entry', '45193094-e47b-4b02-ae67-69998ed458a6', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('health', '2027-01-07:import', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('recommendation', '1f25d107-7ba0-458e-b735-7df1c8cc6982', 1799376644496, '93180276-240e-49aa-bb8a-f866a4364814', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('entry', '32235247-1331-4ace-a665-54a41aacf55c', 1799376645202, '8ef95e1b-545f-4dab-8fd4-f2980d83f991', 0, 0, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('entry', '27a33927-c4e2-4e91-adec-6b12de5195c8', 1799376645471, 'a5cbd8f0-b4a8-4288-a1bf-cd527f5616f9', 0, 0, NULL, '{"note":"v1.a7a05e3900d5cadc.EqEVoawlXTZB1_QY.mSTQeRBjR9-MJd9F99jp3biGR7T5CWsEQ31xSdCaD4HPJ0G023jsOfCj_inOhtR2PTqj"}', NULL, NULL);
INSERT INTO row_versions VALUES ('key', '8e32f13e6114f527:9ee4db741c815fb2', 1799376645600, '93180276-240e-49aa-bb8a-f866a4364814', 0, 1, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('key', '9ee4db741c815fb2:8e32f13e6114f527', 1799376645600, '93180276-240e-49aa-bb8a-f866a4364814', 0, 1, NULL, NULL, NULL, NULL);
INSERT INTO row_versions VALUES ('insight', '6b2f5bd3-f676-41f8-a6e7-3b5cbc610d41', 1799376645609, '93180276-240e-49aa-bb8a-f866a4364814', 0, 1, NULL, NULL, NULL, NULL);
PRAGMA user_version = 1;
