CREATE TABLE `check_ins` (
	`date` text PRIMARY KEY NOT NULL,
	`note` text NOT NULL,
	`sheet_id` text,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `check_ins_sheet_index` ON `check_ins` (`sheet_id`);--> statement-breakpoint
CREATE TABLE `layouts` (
	`id` text PRIMARY KEY NOT NULL,
	`exercise` text NOT NULL,
	`grid_type` text NOT NULL,
	`grid_color` text NOT NULL,
	`font_family` text NOT NULL,
	`cell_size_mm` integer NOT NULL,
	`repeats` integer NOT NULL,
	`trace_mode` text NOT NULL,
	`fade_count` integer NOT NULL,
	`show_pinyin` integer NOT NULL,
	`show_stroke_order` integer NOT NULL,
	`show_punctuation` integer NOT NULL,
	`paper` text NOT NULL,
	`show_title` integer NOT NULL,
	`show_date` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`grid_type` text NOT NULL,
	`font_family` text NOT NULL,
	`paper` text NOT NULL,
	`anim_speed` real NOT NULL,
	`language` text NOT NULL,
	`textbook_grade` integer,
	`textbook_semester` integer,
	`last_lesson_id` text,
	`recent_characters` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`source_type` text NOT NULL,
	`source_ref` text,
	`layout_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`save_sequence` integer NOT NULL,
	`search_text` text NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`layout_id`) REFERENCES `layouts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sheets_layout_id_unique` ON `sheets` (`layout_id`);--> statement-breakpoint
CREATE INDEX `sheets_recency_index` ON `sheets` (`updated_at`,`save_sequence`);--> statement-breakpoint
CREATE TABLE `trace_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`character` text NOT NULL,
	`strokes_total` integer NOT NULL,
	`strokes_correct` integer NOT NULL,
	`misses` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trace_attempts_character_index` ON `trace_attempts` (`character`,`created_at`);