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
--> statement-breakpoint
CREATE INDEX `entries_by_time` ON `entries` (`local_date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `entries_located` ON `entries` (`local_date`,`created_at`) WHERE lat is not null;--> statement-breakpoint
CREATE INDEX `entries_hidden` ON `entries` (`hidden_at`) WHERE hidden_at is not null;--> statement-breakpoint
CREATE TABLE `health_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`steps` integer,
	`sleep_hours` real
);
--> statement-breakpoint
CREATE INDEX `health_by_date` ON `health_readings` (`date`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `insights_by_period` ON `insights` (`kind`,`period_end`);--> statement-breakpoint
CREATE TABLE `named_places` (
	`id` text PRIMARY KEY NOT NULL,
	`lat` real,
	`lng` real,
	`category` text
);
--> statement-breakpoint
CREATE TABLE `own_situations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`hidden` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `prompt_windows` (
	`id` text PRIMARY KEY NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `recommendations_by_entry` ON `recommendations` (`entry_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `wrapped_keys` (
	`id` text PRIMARY KEY NOT NULL,
	`envelope` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `row_versions_unsent` ON `row_versions` (`kind`,`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `row_versions_locked` ON `row_versions` (`kind`,`id`) WHERE locked is not null;--> statement-breakpoint
CREATE INDEX `row_versions_rivals` ON `row_versions` (`id`) WHERE rivals is not null;