import { observable, type Observable } from '@legendapp/state';
import type { i18n } from 'i18next';

import type { OpenRecording } from '../../database/schema';
import type { Unsubscribe } from '../../types/domain';
import type { PermissionStatuses } from '../permissions/types';
import type { Platform } from '../platform';
import { reportError } from '../reportError';
import type { SegmentLibrary } from '../segments/createSegmentsService';
import type { Settings } from '../settings/types';
import { Timeout } from '../Timeout';
import { GpsTracker } from './GpsTracker';
import { openRecording } from './journal';
import { getLiveProtection } from './liveProtection';
import { RecordingAlerts } from './RecordingAlerts';
import { RecordingNotification } from './RecordingNotification';
import { RecordingSession } from './RecordingSession';
import { recoverRecordings } from './recovery';
import { RecoveryReportStore } from './RecoveryReportStore';
import { Sealer } from './Sealer';
import { applyImpactDecision, findTripSummary, markTripReviewed } from './tripSummary';
import type {
  ProtectionNotice,
  RecordingService,
  RecordingState,
  RecoveryReport,
  StopReason,
  TripSummary,
} from './types';
import { watchAppOpenings } from './watchAppOpenings';

const NOTICE_DURATION_MS = 6000;

const IDLE_STATE: RecordingState = {
  phase: 'idle',
  tripId: null,
  tripStartElapsedMs: null,
  segmentStartElapsedMs: null,
  sealedCount: 0,
  isStalled: false,
  interruption: null,
  isMicrophoneSilenced: false,
  isThermalThrottled: false,
};

interface RecordingDependencies {
  platform: Platform;
  i18n: i18n;
  library: SegmentLibrary;
  userId$: Observable<string | null>;
  settings$: Observable<Settings>;
  permissions$: Observable<PermissionStatuses>;
}

export function createRecordingService(dependencies: RecordingDependencies) {
  const { platform, i18n, library, userId$, settings$, permissions$ } = dependencies;
  const { database, recorder, clock, haptics } = platform;
  const state$ = observable({ ...IDLE_STATE });
  const protectionNotice$ = observable<ProtectionNotice | null>(null);
  const stopReason$ = observable<StopReason | null>(null);
  const savedSegmentCount$ = observable<number | null>(null);
  const recoveryReport$ = observable<RecoveryReport | null>(null);
  const tripSummary$ = observable<TripSummary | null>(null);

  const isRecording = () => state$.phase.peek() !== 'idle';
  const sealer = new Sealer(platform, library);
  const alerts = new RecordingAlerts(platform.notifier, i18n);
  const notification = new RecordingNotification(platform, i18n, settings$, state$);
  const gpsTracker = new GpsTracker(platform, permissions$.location, isRecording);
  const noticeTimeout = new Timeout(clock, NOTICE_DURATION_MS, () => protectionNotice$.set(null));
  const savedTimeout = new Timeout(clock, NOTICE_DURATION_MS, () => savedSegmentCount$.set(null));
  const recoveryReports = new RecoveryReportStore(platform.keyValueStore);
  let session: RecordingSession | null = null;
  let isStopRequested = false;
  let started: Promise<void> = Promise.resolve();
  let finished: Promise<void> = Promise.resolve();

  /** A run of potholes prolongs one notice instead of raising one each. */
  function showProtectionNotice({ reason, peakG }: ProtectionNotice): void {
    const shown = protectionNotice$.peek();
    const isProlonged = reason === 'impact' && shown?.reason === 'impact';
    if (!isProlonged) haptics.playFeedback(reason === 'impact' ? 'warning' : 'success');
    protectionNotice$.set({
      reason,
      peakG: isProlonged ? Math.max(peakG ?? 0, shown.peakG ?? 0) : peakG,
    });
    noticeTimeout.restart();
  }

  function publishReports(): void {
    const userId = userId$.peek();
    tripSummary$.set(userId ? findTripSummary(database, userId) : null);
    recoveryReport$.set(userId ? recoveryReports.findReport(userId) : null);
  }

  /** A trip with impacts needs no confirmation, because its summary opens. */
  function confirmSavedTrip(tripId: string | null): void {
    const trip = tripId === null ? null : library.service.getTrip(tripId);
    if (!trip?.segmentCount || tripSummary$.peek()?.trip.id === trip.id) return;
    savedSegmentCount$.set(trip.segmentCount);
    savedTimeout.restart();
  }

  /** Seals what is left, tells the driver of a stop that they did not ask for, and goes idle. */
  async function finishRecording(
    recording: OpenRecording | null,
    stopReason: StopReason | null,
  ): Promise<void> {
    let reason = stopReason;
    session?.dispose();
    session = null;
    try {
      if (recording) await sealer.finishRecording(recording.id, { isRecovery: false });
      publishReports();
      if (!reason) confirmSavedTrip(state$.tripId.peek());
    } catch (error) {
      reportError('finishing the recording', error);
      reason ??= 'error';
    }
    alerts.cancelWatchdog();
    if (reason) alerts.showProblem(reason);
    else alerts.clearProblem();
    await alerts.waitUntilDelivered();
    recorder.releaseProcess();
    stopReason$.set(reason);
    state$.set({ ...IDLE_STATE });
  }

  async function findStartObstacle(userId: string): Promise<StopReason | null> {
    if (permissions$.camera.peek() !== 'granted') return 'camera_denied';
    // A recording whose sealing failed earlier goes first, which keeps the chain in order.
    await recoverRecordings(database, sealer);
    return (await library.reclaimSpace(userId)) ? null : 'storage_full';
  }

  async function startSession(recording: OpenRecording, isRestart: boolean): Promise<void> {
    const services = { platform, library, sealer, alerts, notification, gpsTracker };
    session = new RecordingSession(
      { ...services, settings$, state$, showProtectionNotice },
      recording,
      !isRestart,
    );
    await session.start(permissions$.location.peek() === 'granted');
    finished = session.ended.then(async (reason) => {
      state$.phase.set('stopping');
      const isDeliberate = reason === 'requested' || reason === 'stalled';
      await finishRecording(recording, isDeliberate ? null : reason);
      if (reason === 'stalled' && !isStopRequested && !isRecording()) {
        started = beginRecording(recording.userId, { isRestart: true });
      }
    });
  }

  async function beginRecording(userId: string, { isRestart = false } = {}): Promise<void> {
    isStopRequested = false;
    state$.phase.set('starting');
    stopReason$.set(null);
    savedSegmentCount$.set(null);
    alerts.clearProblem();
    let recording: OpenRecording | null = null;
    try {
      const obstacle = await findStartObstacle(userId);
      if (obstacle) return await finishRecording(null, obstacle);
      const { camera, isAudioEnabled } = settings$.peek();
      const hasAudio = isAudioEnabled && permissions$.microphone.peek() === 'granted';
      recording = openRecording(platform, { userId, camera, isAudioEnabled: hasAudio });
      await startSession(recording, isRestart);
    } catch (error) {
      reportError('starting the recording', error);
      await finishRecording(recording, 'start_failed');
    }
  }

  const service: RecordingService = {
    state$,
    gps$: gpsTracker.gps$,
    protectionNotice$,
    stopReason$,
    savedSegmentCount$,
    recoveryReport$,
    tripSummary$,
    startRecording() {
      const userId = userId$.peek();
      if (userId && !isRecording()) started = beginRecording(userId);
      return started;
    },
    async stopRecording() {
      isStopRequested = true;
      await started;
      session?.requestStop('requested');
      await finished;
    },
    protectCurrentSegments: () => session?.protectManually(),
    getLiveProtection: (tripId) => getLiveProtection(database, tripId),
    watchLocation: () => gpsTracker.watchLocation(),
    decideImpacts(impactIds, decision) {
      const tripId = tripSummary$.peek()?.trip.id;
      if (!tripId) return;
      applyImpactDecision(database, tripId, impactIds, decision);
      library.service.notifyChange();
      publishReports();
    },
    dismissTripSummary() {
      const tripId = tripSummary$.peek()?.trip.id;
      if (tripId) markTripReviewed(database, tripId);
      publishReports();
    },
    dismissStopReason() {
      stopReason$.set(null);
      if (!isRecording()) alerts.clearProblem();
    },
    dismissRecoveryReport() {
      void recoveryReports.removeReport(userId$.peek() ?? '');
      recoveryReport$.set(null);
      // The process may have died while an alert said that recording would resume.
      if (!isRecording()) alerts.clearProblem();
    },
  };

  function startAutomatically(): void {
    const { isAutoStartEnabled, hasCompletedOnboarding, hasSeenForegroundNotice } =
      settings$.peek();
    const isReady =
      hasCompletedOnboarding &&
      (recorder.canRecordInBackground || hasSeenForegroundNotice) &&
      permissions$.camera.peek() === 'granted';
    if (isAutoStartEnabled && isReady) void service.startRecording();
  }

  /** The alert of a dead process stays until the driver can see the recovery report instead. */
  function withdrawStaleWatchdog(): void {
    if (platform.appState.getValue() === 'foreground' && !isRecording()) alerts.cancelWatchdog();
  }

  const updateNotificationText = () => notification.updateText();
  i18n.on('languageChanged', updateNotificationText);
  const subscriptions: Unsubscribe[] = [
    () => i18n.off('languageChanged', updateNotificationText),
    state$.phase.onChange(() => gpsTracker.updateWatch()),
    platform.appState.subscribe(withdrawStaleWatchdog),
    userId$.onChange(() => {
      if (isRecording()) void service.stopRecording();
      stopReason$.set(null);
      publishReports();
    }),
  ];

  return {
    service,
    /** Call it once the user's trips are erased. */
    async eraseUserReports(userId: string): Promise<void> {
      await recoveryReports.removeReport(userId);
      publishReports();
    },
    /** Seals what a crash left. Call it once at launch, before anything records. */
    async recoverAfterCrash(): Promise<void> {
      withdrawStaleWatchdog();
      await recoveryReports.loadReports();
      await recoveryReports.addReports(await recoverRecordings(database, sealer));
      publishReports();
    },
    enableAutoStart(): void {
      subscriptions.push(watchAppOpenings(platform, startAutomatically));
    },
    dispose(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      session?.dispose();
      gpsTracker.dispose();
      noticeTimeout.cancel();
      savedTimeout.cancel();
    },
  };
}
