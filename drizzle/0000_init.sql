CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`account` text NOT NULL,
	`unsent_change` text
);
--> statement-breakpoint
CREATE TABLE `answers` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`run_id` text NOT NULL,
	`survey_id` text NOT NULL,
	`answers` text NOT NULL,
	`submitted_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `answers_by_time` ON `answers` (`owner_id`,`submitted_at`);--> statement-breakpoint
CREATE TABLE `community_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`credit` text,
	`starter` text,
	`withdrawn` integer NOT NULL,
	`in_album` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`lost_by` text NOT NULL,
	`lost` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`owner_id` text NOT NULL,
	`content` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `ended_links` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`unsent_edits` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`picture_id` text,
	`start_at` text NOT NULL,
	`duration_min` integer,
	`repeat` text NOT NULL,
	`reminder_offset_min` integer NOT NULL,
	`instruction_id` text,
	`end_date` text,
	`created_by` text,
	`earlier` text NOT NULL,
	`changed_days` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `events_by_owner` ON `events` (`owner_id`);--> statement-breakpoint
CREATE TABLE `instructions` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`title` text NOT NULL,
	`picture_id` text,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `instructions_by_owner` ON `instructions` (`owner_id`);--> statement-breakpoint
CREATE TABLE `marks` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`event_id` text NOT NULL,
	`occurrence_date` text NOT NULL,
	`done` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `marks_by_day` ON `marks` (`owner_id`,`occurrence_date`);--> statement-breakpoint
CREATE TABLE `meta` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`record_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`rev` text NOT NULL,
	`base_rev` text,
	`record` text NOT NULL,
	`refusal` text,
	`is_resend` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_by_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_rev` ON `outbox` (`rev`);--> statement-breakpoint
CREATE TABLE `pictures` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`remote_key` text,
	`local_path` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`upload_state` text NOT NULL,
	`added_at` integer
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`event_id` text,
	`occurrence_date` text,
	`instruction_id` text NOT NULL,
	`started_at` text NOT NULL,
	`finished_at` text,
	`state` text NOT NULL,
	`last_step_index` integer NOT NULL,
	`last_step_id` text
);
--> statement-breakpoint
CREATE INDEX `runs_by_day` ON `runs` (`owner_id`,`state`,`occurrence_date`);--> statement-breakpoint
CREATE INDEX `runs_by_instruction` ON `runs` (`owner_id`,`instruction_id`);--> statement-breakpoint
CREATE TABLE `scheduled_reminders` (
	`notification_id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`occurrence_at` integer NOT NULL,
	`rings_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `snoozes` (
	`event_id` text NOT NULL,
	`date` text NOT NULL,
	`at` integer NOT NULL,
	PRIMARY KEY(`event_id`, `date`)
);
--> statement-breakpoint
CREATE TABLE `surveys` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` text NOT NULL,
	`instruction_id` text NOT NULL,
	`created_by` text,
	`questions` text NOT NULL
);
