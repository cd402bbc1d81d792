CREATE TABLE `draws` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`site_id` text,
	`pump_number` text NOT NULL,
	`grade` text NOT NULL,
	`grade_other` text,
	`mode` text NOT NULL,
	`offset_gal` real NOT NULL,
	`reading_gal` real,
	`start_total` real,
	`stop_total` real,
	`net_gal` real NOT NULL,
	`elapsed_ms` integer NOT NULL,
	`gpm` real NOT NULL,
	`note` text,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`offset_gal` real NOT NULL,
	`mode` text NOT NULL,
	`last_site_id` text,
	`last_pump` text NOT NULL,
	`last_grade` text NOT NULL,
	`last_grade_other` text,
	`help_seen` integer NOT NULL,
	`limit_notice_seen` integer NOT NULL,
	FOREIGN KEY (`last_site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sites_name_key_unique` ON `sites` (`name_key`);