CREATE TABLE `dailyTotals` (
	`userId` text NOT NULL,
	`date` text NOT NULL,
	`rowCount` integer NOT NULL,
	`entryCount` integer NOT NULL,
	`pageCount` integer NOT NULL,
	`timedEntryCount` integer NOT NULL,
	`timedDurationSec` integer NOT NULL,
	PRIMARY KEY(`userId`, `date`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pageCache` (
	`page` integer PRIMARY KEY NOT NULL,
	`dataVersion` integer NOT NULL,
	`verses` text NOT NULL,
	`lines` text NOT NULL,
	`fetchedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncStates` (
	`userId` text PRIMARY KEY NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`lastSyncedAt` integer,
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`createdAt` integer NOT NULL,
	`isGuest` integer NOT NULL,
	`isActive` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `coachMessages` (
	`id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`createdAt` integer NOT NULL,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `id`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `coachMessages_isDirty` ON `coachMessages` (`userId`,`isDirty`);--> statement-breakpoint
CREATE INDEX `coachMessages_createdAt` ON `coachMessages` (`userId`,`createdAt`,`id`) WHERE deletedAt is null;--> statement-breakpoint
CREATE TABLE `memorizedPages` (
	`page` integer NOT NULL,
	`addedAt` text NOT NULL,
	`queueStartDate` text NOT NULL,
	`surahNumbers` text NOT NULL,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `page`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `memorizedPages_isDirty` ON `memorizedPages` (`userId`,`isDirty`);--> statement-breakpoint
CREATE TABLE `pauses` (
	`startDate` text NOT NULL,
	`resumeDate` text,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `startDate`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pauses_isDirty` ON `pauses` (`userId`,`isDirty`);--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text NOT NULL,
	`page` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`remoteKey` text,
	`localUri` text,
	`uploadState` text NOT NULL,
	`isMarkedForBackup` integer NOT NULL,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `id`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recordings_isDirty` ON `recordings` (`userId`,`isDirty`);--> statement-breakpoint
CREATE INDEX `recordings_createdAt` ON `recordings` (`userId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `revisionEntries` (
	`id` text NOT NULL,
	`page` integer NOT NULL,
	`date` text NOT NULL,
	`startedAt` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`rating` text NOT NULL,
	`recordingId` text,
	`mistakes` text NOT NULL,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `id`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `revisionEntries_isDirty` ON `revisionEntries` (`userId`,`isDirty`);--> statement-breakpoint
CREATE INDEX `revisionEntries_date` ON `revisionEntries` (`userId`,`date`,`startedAt`) WHERE deletedAt is null;--> statement-breakpoint
CREATE INDEX `revisionEntries_page` ON `revisionEntries` (`userId`,`page`,`date`,`startedAt`) WHERE deletedAt is null;--> statement-breakpoint
CREATE TABLE `scheduleDays` (
	`date` text NOT NULL,
	`assignedPages` text NOT NULL,
	`carriedPages` text NOT NULL,
	`deferredPages` text NOT NULL,
	`pagesToSkip` text NOT NULL,
	`cursorPage` integer NOT NULL,
	`lastEntryDate` text,
	`lastEntryCount` integer NOT NULL,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `date`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scheduleDays_isDirty` ON `scheduleDays` (`userId`,`isDirty`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text NOT NULL,
	`value` text,
	`userId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`isDirty` integer NOT NULL,
	PRIMARY KEY(`userId`, `key`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `settings_isDirty` ON `settings` (`userId`,`isDirty`);