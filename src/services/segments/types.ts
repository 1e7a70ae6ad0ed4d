import type { Observable } from '@legendapp/state';

import type { ImpactEvent, Segment, Trip, UserTotals } from '../../database/schema';
import type { GpsSample } from '../../evidence';
import type { OperationOptions, Unsubscribe } from '../../types/domain';

export type { ImpactEvent, Segment, Trip, UploadState } from '../../database/schema';

/** `notUploaded` means a local file without a completed upload. */
export type SegmentFilter = 'all' | 'protected' | 'notUploaded';

/** Consecutive segments of one trip; both indexes are inclusive. */
export interface SegmentRange {
  tripId: string;
  firstIndex: number;
  lastIndex: number;
}

/** One segment, a range, or a whole trip. */
export type SegmentSelection = { segmentId: string } | SegmentRange | { tripId: string };

export interface Page {
  limit: number;
  offset?: number;
}

export type StripCell = Pick<Segment, 'state' | 'isProtected' | 'verifiedStatus' | 'uploadState'>;

export interface SegmentWithSamples extends Segment {
  /** Null for a deleted segment. */
  gpsSamples: GpsSample[] | null;
}

export interface ImpactWithSegments extends ImpactEvent {
  segmentIds: string[];
}

export interface TripDetail {
  trip: Trip;
  /** In ascending `index`, tombstones included. */
  segments: SegmentWithSamples[];
  impacts: ImpactWithSegments[];
}

export interface StorageUsage extends UserTotals {
  capBytes: number;
  /** Null until the device has answered. */
  freeBytes: number | null;
  /** How much unprotected driving the loop keeps, given the cap and the device's free space. */
  loopMinutes: number;
  isDeviceStorageLow: boolean;
  /** Set when protected segments take over half the cap and a higher cap is possible. */
  suggestedCapMB: number | null;
  isProtectedOverHalfCap: boolean;
}

export interface DeleteOptions extends OperationOptions {
  includesBackup: boolean;
}

/** Reads and changes the signed-in user's segments. Reads are synchronous and indexed. */
export interface SegmentsService {
  /** Increases on every change to trips or segments, and when the user changes. */
  revision$: Observable<number>;
  usage$: Observable<StorageUsage>;

  /** Newest first; only trips with a segment that matches `filter`. */
  listTrips(filter: SegmentFilter, page: Page): Trip[];
  /** Newest first. */
  listSegments(tripId: string, filter: SegmentFilter, page?: Page): Segment[];
  /** One cell for each segment, oldest first. */
  getTripStrip(tripId: string): StripCell[];
  /** Oldest first. */
  listImpacts(tripId: string): ImpactEvent[];
  getSegment(segmentId: string): Segment | null;
  /** In ascending `index`, tombstones included. */
  getSegments(selection: SegmentSelection): Segment[];
  getTrip(tripId: string): Trip | null;
  getTripDetail(tripId: string): TripDetail | null;
  /** The segment and two minutes before and after it, including any still to be recorded. */
  getSurroundingRange(segmentId: string): SegmentRange | null;

  /**
   * Keeps the reason `impact` where it is set, and skips segments with no video anywhere. A range
   * of the trip in progress also protects its segments that are sealed later.
   */
  protectSegments(selection: SegmentSelection): void;
  releaseSegments(selection: SegmentSelection): void;
  /** Leaves tombstones. Progress counts segments; an abort keeps those not yet reached. */
  deleteSegments(selection: SegmentSelection, options: DeleteOptions): Promise<void>;
  /** Exempts the segments from pruning until the returned function is called. */
  retainSegments(segmentIds: readonly string[]): Unsubscribe;
  /**
   * Moves a file whose hash the caller has checked into the library, as the segment's video.
   * The segment becomes sealed and protected. `gpsSamples` replaces the stored ones.
   */
  attachRestoredFile(
    segmentId: string,
    sourcePath: string,
    gpsSamples?: GpsSample[],
  ): Promise<void>;
  /** Reads the device's free space again. */
  refreshUsage(): Promise<void>;
  /** Publishes a write that another service has made to the database. */
  notifyChange(): void;
}
