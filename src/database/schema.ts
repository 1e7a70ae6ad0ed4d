import { desc, sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { GpsSample, ManifestSegment, Receipt, SegmentStatus } from '../evidence';
import type { CameraFacing, ProtectReason, VideoExtension } from '../types/domain';

// Every time is text in the evidence format (`formatEvidenceTime`), which sorts chronologically.

/**
 * The `remote` states mark a segment that another installation recorded and whose file this phone
 * never had: `remote` was found in the backup, `remote_unsent` was not.
 */
export type SegmentState = ManifestSegment['state'] | 'remote' | 'remote_unsent';
export type UploadState = 'none' | 'queued' | 'uploading' | 'uploaded' | 'failed';
/** `extend` protects two minutes before and after the impact. */
export type ImpactDecision = 'keep' | 'extend' | 'release';

const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
const counter = () => integer().notNull().default(0);

export const chains = sqliteTable('chains', {
  id: text().primaryKey(),
  userId: text().notNull(),
  /** A `restored` chain was recorded by another installation and is never extended here. */
  origin: text().$type<'local' | 'restored'>().notNull(),
  /** The server holds different links for this chain, so the next trip starts a new one. */
  isForked: flag(),
});

export const trips = sqliteTable(
  'trips',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    chainId: text().notNull(),
    startedAt: text().notNull(),
    /** Null while the trip is being recorded. */
    endedAt: text(),
    utcOffsetMinutes: integer().notNull(),
    distanceM: real().notNull().default(0),
    /** A few dozen points that outline the route on a trip card. */
    routeSketch: text({ mode: 'json' })
      .$type<{ lat: number; lon: number }[]>()
      .notNull()
      .default([]),
    // Triggers on `segments` maintain the counters below.
    segmentCount: counter(),
    durationMs: counter(),
    protectedCount: counter(),
    /** Segments with a local file and no completed upload. */
    notUploadedCount: counter(),
  },
  (table) => [
    index('trips_by_time').on(table.userId, table.startedAt),
    index('trips_open')
      .on(table.chainId)
      .where(sql`endedAt IS NULL`),
    index('trips_protected')
      .on(table.userId, table.startedAt)
      .where(sql`protectedCount > 0`),
    index('trips_not_uploaded')
      .on(table.userId, table.startedAt)
      .where(sql`notUploadedCount > 0`),
  ],
);

/** One row for each link of a chain. A row outlives its file, as a tombstone. */
export const segments = sqliteTable(
  'segments',
  {
    /** Insertion order, which no clock change can disturb. Every index ends with it. */
    ordinal: integer().primaryKey(),
    id: text().notNull().unique(),
    userId: text().notNull(),
    chainId: text().notNull(),
    sequence: integer().notNull(),
    tripId: text().notNull(),
    index: integer().notNull(),
    startedAt: text().notNull(),
    durationMs: integer().notNull(),
    sha256: text().notNull(),
    gpsDigest: text().notNull(),
    prevLinkHash: text().notNull(),
    linkHash: text().notNull(),
    /** Null until the server has acknowledged the link. */
    receipt: text({ mode: 'json' }).$type<Receipt>(),
    /** When crash recovery sealed the file, which nothing vouched for until then. */
    recoveredAt: text(),

    state: text().$type<SegmentState>().notNull(),
    camera: text().$type<CameraFacing>().notNull(),
    hasAudio: flag(),
    sizeBytes: integer().notNull(),
    fileExtension: text().$type<VideoExtension>().notNull(),
    /** Set exactly when `state` is `sealed`. */
    filePath: text(),
    thumbnailPath: text(),
    protectReason: text().$type<ProtectReason>(),
    /** Remembers the driver's own protection when the reason `impact` outranks it. */
    isManuallyProtected: flag(),
    isProtected: integer({ mode: 'boolean' })
      .notNull()
      .generatedAlwaysAs(sql`protectReason IS NOT NULL`),
    /** The result of the last verification; null until one has run. */
    verifiedStatus: text().$type<SegmentStatus>(),

    /** `uploaded` without a `filePath` is a backup-only segment, which can be restored. */
    uploadState: text().$type<UploadState>().notNull(),
    /** Changes to reported fields that the server has not seen; 0 when it is up to date. */
    pendingMetadataChanges: counter(),
    isBackupDeletionPending: flag(),
  },
  (table) => [
    uniqueIndex('segments_by_chain').on(table.chainId, table.sequence),
    uniqueIndex('segments_by_trip').on(table.tripId, table.index),
    index('segments_by_upload_order').on(table.userId, table.uploadState, desc(table.isProtected)),
    index('segments_local')
      .on(table.userId)
      .where(sql`filePath IS NOT NULL`),
    index('segments_prunable')
      .on(table.userId)
      .where(sql`filePath IS NOT NULL AND protectReason IS NULL`),
    index('segments_without_receipt')
      .on(table.chainId, table.sequence)
      .where(sql`receipt IS NULL`),
    index('segments_with_pending_metadata')
      .on(table.userId)
      .where(sql`pendingMetadataChanges > 0`),
    index('segments_by_backup_deletion').on(table.userId, table.isBackupDeletionPending),
  ],
);

/** The sample list that `gpsDigest` covers. Deleting a segment removes its row. */
export const gpsTracks = sqliteTable('gps_tracks', {
  segmentId: text().primaryKey(),
  samples: text({ mode: 'json' }).$type<GpsSample[]>().notNull(),
});

export const impactEvents = sqliteTable(
  'impact_events',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    tripId: text().notNull(),
    t: text().notNull(),
    peakG: real().notNull(),
    /** The inclusive range of segments that it protects. The trip may end before `lastIndex`. */
    firstIndex: integer().notNull(),
    lastIndex: integer().notNull(),
    decision: text().$type<ImpactDecision>().notNull().default('keep'),
    /** True until the driver has closed the trip summary that lists it. */
    isAwaitingReview: flag(),
  },
  (table) => [
    index('impact_events_by_trip').on(table.tripId, table.t),
    index('impact_events_by_review').on(table.userId, table.isAwaitingReview),
  ],
);

/** Totals over a user's segments, maintained by triggers so that no query sums the history. */
export const userTotals = sqliteTable('user_totals', {
  userId: text().primaryKey(),
  localBytes: counter(),
  protectedBytes: counter(),
  /** Segments with a local file and no completed upload. */
  notUploadedCount: counter(),
  notUploadedBytes: counter(),
  protectedNotUploadedCount: counter(),
  uploadedCount: counter(),
  /** Segments that the loop pruned while they still waited for their upload. */
  prunedBeforeBackupCount: counter(),
});

/** Files whose tombstone is written and whose removal is not yet confirmed. */
export const pendingFileDeletions = sqliteTable('pending_file_deletions', {
  path: text().primaryKey(),
});

// The tables below journal a recording in progress. Rows found at launch mean that it crashed.

/** One run of the recorder. It spans several trips when long interruptions divide it. */
export const openRecordings = sqliteTable('open_recordings', {
  id: text().primaryKey(),
  userId: text().notNull(),
  /** The trip that the next file joins. */
  tripId: text().notNull(),
  camera: text().$type<CameraFacing>().notNull(),
  isAudioEnabled: flag(),
  fileExtension: text().$type<VideoExtension>().notNull(),
  /** The first file that has no row in `open_segments` or `segments`. */
  nextFileIndex: counter(),
});

export const openSegments = sqliteTable(
  'open_segments',
  {
    recordingId: text().notNull(),
    fileIndex: integer().notNull(),
    tripId: text().notNull(),
    index: integer().notNull(),
    startedAt: text().notNull(),
    /** Null until the recorder has closed the file. */
    durationMs: integer(),
    hasAudio: flag(),
  },
  (table) => [primaryKey({ columns: [table.recordingId, table.fileIndex] })],
);

/** Samples as they arrive. Sealing moves them into `gps_tracks`. */
export const pendingGpsSamples = sqliteTable(
  'pending_gps_samples',
  {
    tripId: text().notNull(),
    t: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    speedMps: real(),
    accuracyM: real(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.t] })],
);

/** Protection for segments that are still open or not yet started. Sealing applies it. */
export const pendingProtections = sqliteTable(
  'pending_protections',
  {
    tripId: text().notNull(),
    index: integer().notNull(),
    reason: text().$type<ProtectReason>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.index, table.reason] })],
);

export type Trip = typeof trips.$inferSelect;
export type Segment = typeof segments.$inferSelect;
export type ImpactEvent = typeof impactEvents.$inferSelect;
export type UserTotals = Omit<typeof userTotals.$inferSelect, 'userId'>;
export type OpenRecording = typeof openRecordings.$inferSelect;
export type OpenSegment = typeof openSegments.$inferSelect;
