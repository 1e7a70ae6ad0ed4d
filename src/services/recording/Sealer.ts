import PQueue from 'p-queue';

import type { OpenRecording, OpenSegment } from '../../database/schema';
import { formatEvidenceTime, getSegmentRange } from '../../evidence';
import type { Platform } from '../platform';
import { reportError } from '../reportError';
import type { SegmentLibrary } from '../segments/createSegmentsService';
import { getRecordedFilePath } from '../segments/paths';
import { findLastSegment, findTrip } from '../segments/queries';
import { deleteUnusedDirectory } from '../segments/recordingDirectories';
import { advanceChainHead } from '../verification/chainHead';
import {
  addOpenSegment,
  closeRecording,
  findOpenRecording,
  removeOpenSegment,
  selectOpenSegments,
} from './journal';
import { sealSegment, type SealedSegment, type SealRequest } from './sealSegment';
import { SEGMENT_DURATION_MS } from './types';

/** A crash loses the last seconds of video but not their samples, which may show its cause. */
const CRASH_SAMPLE_OVERHANG_MS = 5000;

/** Runs every seal of the process one at a time, in the order of the files. */
export class Sealer {
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly platform: Platform,
    private readonly library: SegmentLibrary,
  ) {}

  /** Seals the files that the recorder has closed. After a failure the next call tries again. */
  sealClosedSegments(
    recordingId: string,
    onSealed: (segment: SealedSegment) => void,
  ): Promise<void> {
    return this.runForRecording(recordingId, async (recording) => {
      const unsealed = selectOpenSegments(this.platform.database, recordingId);
      for (const segment of unsealed) {
        const { startedAt, durationMs } = segment;
        const isEmptyTail = durationMs === 0 && segment === unsealed.at(-1);
        if (durationMs === null || isEmptyTail) return;
        const samplesEndMs = getSegmentRange({ startedAt, durationMs }).endMs;
        const request = { recording, segment, durationMs, samplesEndMs, isRecovery: false };
        onSealed(await this.sealAndPublish(request));
      }
    });
  }

  /** Seals whatever a stopped or crashed recorder left, closed or not, and closes the trip. */
  finishRecording(recordingId: string, { isRecovery }: { isRecovery: boolean }): Promise<void> {
    const { database, recorder } = this.platform;
    return this.runForRecording(recordingId, async (recording) => {
      for (;;) {
        const [journaled, next] = selectOpenSegments(database, recordingId);
        const segment = journaled ?? (await this.journalUnreportedFile(recordingId));
        if (!segment) break;
        const path = getRecordedFilePath(recording, segment.fileIndex);
        if (segment.durationMs === 0 && !next) {
          await this.discardEmptySegment(segment, path);
          continue;
        }
        const durationMs = segment.durationMs ?? (await recorder.readSegmentDurationMs(path));
        const samplesEndMs = await this.findSamplesEndMs(recording, segment, durationMs, next);
        await this.sealAndPublish({ recording, segment, durationMs, samplesEndMs, isRecovery });
      }
      closeRecording(database, recording);
      this.library.service.notifyChange();
      await deleteUnusedDirectory(this.platform, recording);
    });
  }

  private runForRecording(
    recordingId: string,
    task: (recording: OpenRecording) => Promise<void>,
  ): Promise<void> {
    return this.queue.add(async () => {
      const recording = findOpenRecording(this.platform.database, recordingId);
      if (recording) await task(recording);
    });
  }

  private async sealAndPublish(request: SealRequest): Promise<SealedSegment> {
    const sealed = await sealSegment(this.platform, request);
    this.library.service.notifyChange();
    this.library.requestThumbnail(sealed.id);
    // A head that lags is harmless, so this failure must not hold up the next seal.
    await advanceChainHead(this.platform, sealed).catch((error: unknown) =>
      reportError('storing the chain head', error),
    );
    return sealed;
  }

  /** A stop at the moment of a rollover leaves a last file without a frame, and loses nothing. */
  private async discardEmptySegment(segment: OpenSegment, path: string): Promise<void> {
    await this.platform.files.deletePath(path);
    removeOpenSegment(this.platform.database, segment);
  }

  private async hasFile(recording: OpenRecording, fileIndex: number): Promise<boolean> {
    const path = getRecordedFilePath(recording, fileIndex);
    return (await this.platform.files.getSizeBytes(path)) !== null;
  }

  private async findSamplesEndMs(
    recording: OpenRecording,
    segment: OpenSegment,
    durationMs: number | null,
    next: OpenSegment | undefined,
  ): Promise<number> {
    const endMs = Date.parse(segment.startedAt) + (durationMs ?? SEGMENT_DURATION_MS);
    if (next) return Math.min(endMs, Date.parse(next.startedAt));
    const isLastFile = !(await this.hasFile(recording, segment.fileIndex + 1));
    return isLastFile && segment.durationMs === null ? endMs + CRASH_SAMPLE_OVERHANG_MS : endMs;
  }

  /** Journals the next file that the recorder began without JavaScript hearing of it. */
  private async journalUnreportedFile(recordingId: string): Promise<OpenSegment | undefined> {
    const { database } = this.platform;
    const recording = findOpenRecording(database, recordingId);
    if (!recording || !(await this.hasFile(recording, recording.nextFileIndex))) return undefined;

    const trip = findTrip(database, recording.tripId);
    if (!trip) throw new Error(`recording ${recordingId}: trip ${recording.tripId} does not exist`);
    // Its true start was never reported. Rollover has no gap, so it follows the previous file.
    const previous = findLastSegment(database, trip.id);
    const startMs = previous
      ? Date.parse(previous.startedAt) + (previous.durationMs || SEGMENT_DURATION_MS)
      : Date.parse(trip.startedAt);
    const segment = {
      recordingId,
      fileIndex: recording.nextFileIndex,
      tripId: trip.id,
      index: previous ? previous.index + 1 : 0,
      startedAt: formatEvidenceTime(startMs),
      durationMs: null,
      hasAudio: recording.isAudioEnabled,
    };
    addOpenSegment(database, segment);
    return segment;
  }
}
