CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`client` text,
	`site_address` text,
	`job_number` text,
	`contractor` text,
	`installer` text,
	`pile_spec` text,
	`notes` text,
	`equipment` text,
	`calibrated_on` text,
	`engineer` text,
	`permit_number` text,
	`depth_datum` text,
	`target_torque_nm` real,
	`min_depth_m` real,
	`rating_nm` real,
	`planned_angle_deg` real,
	`angle_tolerance_deg` real,
	`helix_pitch_m` real,
	`kt_per_m` real,
	`safety_factor` real NOT NULL,
	`judged_torque` text NOT NULL,
	`final_length_m` real NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "job_name" CHECK(length(trim("jobs"."name")) > 0),
	CONSTRAINT "job_target" CHECK("jobs"."target_torque_nm" > 0 AND "jobs"."target_torque_nm" <= 200000),
	CONSTRAINT "job_min_depth" CHECK("jobs"."min_depth_m" >= 0 AND "jobs"."min_depth_m" <= 100),
	CONSTRAINT "job_rating" CHECK("jobs"."rating_nm" > 0 AND "jobs"."rating_nm" <= 200000),
	CONSTRAINT "job_angle" CHECK("jobs"."planned_angle_deg" >= -90 AND "jobs"."planned_angle_deg" <= 90),
	CONSTRAINT "job_tolerance" CHECK("jobs"."angle_tolerance_deg" >= 0 AND "jobs"."angle_tolerance_deg" <= 90),
	CONSTRAINT "job_pitch" CHECK("jobs"."helix_pitch_m" >= 0.01 AND "jobs"."helix_pitch_m" <= 1),
	CONSTRAINT "job_kt" CHECK("jobs"."kt_per_m" > 0 AND "jobs"."kt_per_m" <= 100),
	CONSTRAINT "job_safety_factor" CHECK("jobs"."safety_factor" >= 1 AND "jobs"."safety_factor" <= 10),
	CONSTRAINT "job_final_length" CHECK("jobs"."final_length_m" >= 0.1 AND "jobs"."final_length_m" <= 100),
	CONSTRAINT "job_judged_torque" CHECK("jobs"."judged_torque" IN ('final', 'finalLength'))
);
--> statement-breakpoint
CREATE TABLE `piles` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`pile_code` text NOT NULL,
	`code_key` text NOT NULL,
	`status` text NOT NULL,
	`device_type` text,
	`device_serial` text,
	`planned_depth_m` real,
	`depth_m` real,
	`depth_step_m` real NOT NULL,
	`ground_elevation_m` real,
	`latitude` real,
	`longitude` real,
	`gps_accuracy_m` real,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`time_zone` text NOT NULL,
	`total_rotations` real NOT NULL,
	`max_torque_nm` real,
	`final_torque_nm` real,
	`dropped_count` integer NOT NULL,
	`lost_count` integer NOT NULL,
	`notes` text,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "pile_code" CHECK(length("piles"."pile_code") BETWEEN 1 AND 20),
	CONSTRAINT "pile_status" CHECK("piles"."status" IN ('recording', 'completed')),
	CONSTRAINT "pile_device_type" CHECK("piles"."device_type" IN ('hub', 'spool')),
	CONSTRAINT "pile_end" CHECK(("piles"."status" = 'completed') = ("piles"."ended_at" IS NOT NULL)),
	CONSTRAINT "pile_planned_depth" CHECK("piles"."planned_depth_m" >= 0 AND "piles"."planned_depth_m" <= 100),
	CONSTRAINT "pile_depth" CHECK("piles"."depth_m" >= 0 AND "piles"."depth_m" <= 100),
	CONSTRAINT "pile_elevation" CHECK("piles"."ground_elevation_m" >= -1000 AND "piles"."ground_elevation_m" <= 9000),
	CONSTRAINT "pile_position" CHECK(("piles"."latitude" IS NULL) = ("piles"."longitude" IS NULL)),
	CONSTRAINT "pile_total" CHECK("piles"."total_rotations" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pile_code_in_job` ON `piles` (`job_id`,`code_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `one_pile_recording` ON `piles` (`status`) WHERE status = 'recording';--> statement-breakpoint
CREATE TABLE `depth_marks` (
	`pile_id` text NOT NULL,
	`seq` integer NOT NULL,
	`t` integer NOT NULL,
	`depth_m` real NOT NULL,
	`source` text NOT NULL,
	`rotation_count` real,
	PRIMARY KEY(`pile_id`, `seq`),
	FOREIGN KEY (`pile_id`) REFERENCES `piles`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "mark_depth" CHECK("depth_marks"."depth_m" >= 0 AND "depth_marks"."depth_m" <= 100),
	CONSTRAINT "mark_source" CHECK("depth_marks"."source" IN ('step', 'keypad'))
);
--> statement-breakpoint
CREATE TABLE `pile_digests` (
	`pile_id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	`trace` text NOT NULL,
	FOREIGN KEY (`pile_id`) REFERENCES `piles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pile_events` (
	`pile_id` text NOT NULL,
	`seq` integer NOT NULL,
	`t` integer NOT NULL,
	`kind` text NOT NULL,
	`reading_seq` integer NOT NULL,
	`depth_m` real,
	`former_serial` text,
	PRIMARY KEY(`pile_id`, `seq`),
	FOREIGN KEY (`pile_id`) REFERENCES `piles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text GENERATED ALWAYS AS (substr(pile_id, 1, 28) || printf('%08x', seq)) VIRTUAL,
	`pile_id` text NOT NULL,
	`seq` integer NOT NULL,
	`t` integer NOT NULL,
	`torque_nm` real NOT NULL,
	`peak_torque_nm` real NOT NULL,
	`angle_deg` real NOT NULL,
	`rpm` real NOT NULL,
	`rotation_count` real NOT NULL,
	`window_index` integer,
	PRIMARY KEY(`pile_id`, `seq`),
	FOREIGN KEY (`pile_id`) REFERENCES `piles`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reading_torque" CHECK("readings"."torque_nm" >= 0 AND "readings"."torque_nm" <= 200000),
	CONSTRAINT "reading_peak" CHECK("readings"."peak_torque_nm" >= 0 AND "readings"."peak_torque_nm" <= 200000),
	CONSTRAINT "reading_angle" CHECK("readings"."angle_deg" >= -90 AND "readings"."angle_deg" <= 90),
	CONSTRAINT "reading_rpm" CHECK("readings"."rpm" >= 0 AND "readings"."rpm" <= 200),
	CONSTRAINT "reading_count" CHECK("readings"."rotation_count" >= 0 AND "readings"."rotation_count" <= 9007199254740991)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `rotation_windows` (
	`id` text PRIMARY KEY NOT NULL,
	`pile_id` text NOT NULL,
	`index` integer NOT NULL,
	`start_count` real NOT NULL,
	`stop_count` real,
	`started_at` integer NOT NULL,
	`stopped_at` integer,
	`fallen_turns` real NOT NULL,
	FOREIGN KEY (`pile_id`) REFERENCES `piles`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "window_end" CHECK(("rotation_windows"."stop_count" IS NULL) = ("rotation_windows"."stopped_at" IS NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `window_in_pile` ON `rotation_windows` (`pile_id`,`index`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`appearance` text NOT NULL,
	`torque_unit` text NOT NULL,
	`depth_unit` text NOT NULL,
	`depth_step_ft` real NOT NULL,
	`depth_step_m` real NOT NULL,
	`sounds` integer NOT NULL,
	`company_name` text,
	`company_logo` text,
	`default_recipient` text,
	`sensor_host` text,
	`sensor_port` integer,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_language" CHECK("settings"."language" IN ('system', 'en', 'fr', 'pt', 'de')),
	CONSTRAINT "settings_appearance" CHECK("settings"."appearance" IN ('system', 'day', 'night')),
	CONSTRAINT "settings_torque_unit" CHECK("settings"."torque_unit" IN ('ftlbf', 'Nm')),
	CONSTRAINT "settings_depth_unit" CHECK("settings"."depth_unit" IN ('ft', 'm')),
	CONSTRAINT "settings_depth_step" CHECK("settings"."depth_step_ft" > 0 AND "settings"."depth_step_m" > 0),
	CONSTRAINT "settings_port" CHECK("settings"."sensor_port" >= 1 AND "settings"."sensor_port" <= 65535)
);
