CREATE TABLE `chains` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`origin` text NOT NULL,
	`isForked` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `gps_tracks` (
	`segmentId` text PRIMARY KEY NOT NULL,
	`samples` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `impact_events` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`tripId` text NOT NULL,
	`t` text NOT NULL,
	`peakG` real NOT NULL,
	`firstIndex` integer NOT NULL,
	`lastIndex` integer NOT NULL,
	`decision` text DEFAULT 'keep' NOT NULL,
	`isAwaitingReview` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `impact_events_by_trip` ON `impact_events` (`tripId`,`t`);--> statement-breakpoint
CREATE INDEX `impact_events_by_review` ON `impact_events` (`userId`,`isAwaitingReview`);--> statement-breakpoint
CREATE TABLE `open_recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`tripId` text NOT NULL,
	`camera` text NOT NULL,
	`isAudioEnabled` integer DEFAULT false NOT NULL,
	`fileExtension` text NOT NULL,
	`nextFileIndex` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `open_segments` (
	`recordingId` text NOT NULL,
	`fileIndex` integer NOT NULL,
	`tripId` text NOT NULL,
	`index` integer NOT NULL,
	`startedAt` text NOT NULL,
	`durationMs` integer,
	`hasAudio` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`recordingId`, `fileIndex`)
);
--> statement-breakpoint
CREATE TABLE `pending_file_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_gps_samples` (
	`tripId` text NOT NULL,
	`t` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`speedMps` real,
	`accuracyM` real,
	PRIMARY KEY(`tripId`, `t`)
);
--> statement-breakpoint
CREATE TABLE `pending_protections` (
	`tripId` text NOT NULL,
	`index` integer NOT NULL,
	`reason` text NOT NULL,
	PRIMARY KEY(`tripId`, `index`, `reason`)
);
--> statement-breakpoint
CREATE TABLE `segments` (
	`ordinal` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`userId` text NOT NULL,
	`chainId` text NOT NULL,
	`sequence` integer NOT NULL,
	`tripId` text NOT NULL,
	`index` integer NOT NULL,
	`startedAt` text NOT NULL,
	`durationMs` integer NOT NULL,
	`sha256` text NOT NULL,
	`gpsDigest` text NOT NULL,
	`prevLinkHash` text NOT NULL,
	`linkHash` text NOT NULL,
	`receipt` text,
	`recoveredAt` text,
	`state` text NOT NULL,
	`camera` text NOT NULL,
	`hasAudio` integer DEFAULT false NOT NULL,
	`sizeBytes` integer NOT NULL,
	`fileExtension` text NOT NULL,
	`filePath` text,
	`thumbnailPath` text,
	`protectReason` text,
	`isManuallyProtected` integer DEFAULT false NOT NULL,
	`isProtected` integer GENERATED ALWAYS AS (protectReason IS NOT NULL) VIRTUAL NOT NULL,
	`verifiedStatus` text,
	`uploadState` text NOT NULL,
	`pendingMetadataChanges` integer DEFAULT 0 NOT NULL,
	`isBackupDeletionPending` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `segments_id_unique` ON `segments` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `segments_by_chain` ON `segments` (`chainId`,`sequence`);--> statement-breakpoint
CREATE UNIQUE INDEX `segments_by_trip` ON `segments` (`tripId`,`index`);--> statement-breakpoint
CREATE INDEX `segments_by_upload_order` ON `segments` (`userId`,`uploadState`,"isProtected" desc);--> statement-breakpoint
CREATE INDEX `segments_local` ON `segments` (`userId`) WHERE filePath IS NOT NULL;--> statement-breakpoint
CREATE INDEX `segments_prunable` ON `segments` (`userId`) WHERE filePath IS NOT NULL AND protectReason IS NULL;--> statement-breakpoint
CREATE INDEX `segments_without_receipt` ON `segments` (`chainId`,`sequence`) WHERE receipt IS NULL;--> statement-breakpoint
CREATE INDEX `segments_with_pending_metadata` ON `segments` (`userId`) WHERE pendingMetadataChanges > 0;--> statement-breakpoint
CREATE INDEX `segments_by_backup_deletion` ON `segments` (`userId`,`isBackupDeletionPending`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`chainId` text NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`utcOffsetMinutes` integer NOT NULL,
	`distanceM` real DEFAULT 0 NOT NULL,
	`routeSketch` text DEFAULT '[]' NOT NULL,
	`segmentCount` integer DEFAULT 0 NOT NULL,
	`durationMs` integer DEFAULT 0 NOT NULL,
	`protectedCount` integer DEFAULT 0 NOT NULL,
	`notUploadedCount` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trips_by_time` ON `trips` (`userId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `trips_open` ON `trips` (`chainId`) WHERE endedAt IS NULL;--> statement-breakpoint
CREATE INDEX `trips_protected` ON `trips` (`userId`,`startedAt`) WHERE protectedCount > 0;--> statement-breakpoint
CREATE INDEX `trips_not_uploaded` ON `trips` (`userId`,`startedAt`) WHERE notUploadedCount > 0;--> statement-breakpoint
CREATE TABLE `user_totals` (
	`userId` text PRIMARY KEY NOT NULL,
	`localBytes` integer DEFAULT 0 NOT NULL,
	`protectedBytes` integer DEFAULT 0 NOT NULL,
	`notUploadedCount` integer DEFAULT 0 NOT NULL,
	`notUploadedBytes` integer DEFAULT 0 NOT NULL,
	`protectedNotUploadedCount` integer DEFAULT 0 NOT NULL,
	`uploadedCount` integer DEFAULT 0 NOT NULL,
	`prunedBeforeBackupCount` integer DEFAULT 0 NOT NULL
);
