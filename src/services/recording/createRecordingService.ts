import { observable, type Observable } from '@legendapp/state';
import type { i18n } from 'i18next';

import type { OpenRecording } from '../../database/schema';
import type { Unsubscribe } from '../../types/domain';
import type { PermissionStatuses } from '../permissions/types';
import type { Platform } from '../platform';
import { reportError } from '../reportError';
import type { SegmentLibrary } from '../segments/createSegmentsService';
import type { Settings } from '../settings/types';
import { GpsTracker } from './GpsTracker';
import { openRecording } from './journal';
import { RecordingAlerts } from './RecordingAlerts';
import { RecordingSession } from './RecordingSession';
import { recoverRecordings } from './recovery';
import { Sealer } from './Sealer';
import { Timeout } from './Timeout';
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
  const recoveryReport$ = observable<RecoveryReport | null>(null);
  const tripSummary$ = observable<TripSummary | null>(null);

  const isRecording = () => state$.phase.peek() !== 'idle';
  const sealer = new Sealer(platform, library);
  const alerts = new RecordingAlerts(platform.notifier, i18n);
  const gpsTracker = new GpsTracker(platform, permissions$.location, isRecording);
  const noticeTimeout = new Timeout(clock, NOTICE_DURATION_MS, () => protectionNotice$.set(null));
  let recoveryReports = new Map<string, RecoveryReport>();
  let session: RecordingSession | null = null;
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
    recoveryReport$.set(recoveryReports.get(userId ?? '') ?? null);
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

  async function startSession(recording: OpenRecording): Promise<void> {
    const services = { platform, library, sealer, alerts, gpsTracker };
    session = new RecordingSession(
      { ...services, settings$, state$, showProtectionNotice },
      recording,
    );
    await session.start(permissions$.location.peek() === 'granted');
    finished = session.ended.then((reason) => {
      state$.phase.set('stopping');
      return finishRecording(recording, reason === 'requested' ? null : reason);
    });
  }

  async function beginRecording(userId: string): Promise<void> {
    state$.phase.set('starting');
    stopReason$.set(null);
    alerts.clearProblem();
    let recording: OpenRecording | null = null;
    try {
      const obstacle = await findStartObstacle(userId);
      if (obstacle) return await finishRecording(null, obstacle);
      const { camera, isAudioEnabled } = settings$.peek();
      const hasAudio = isAudioEnabled && permissions$.microphone.peek() === 'granted';
      recording = openRecording(platform, { userId, camera, isAudioEnabled: hasAudio });
      await startSession(recording);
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
    recoveryReport$,
    tripSummary$,
    startRecording() {
      const userId = userId$.peek();
      if (userId && !isRecording()) started = beginRecording(userId);
      return started;
    },
    async stopRecording() {
      await started;
      session?.requestStop('requested');
      await finished;
    },
    protectCurrentSegments: () => session?.protectManually(),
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
      recoveryReports.delete(userId$.peek() ?? '');
      recoveryReport$.set(null);
    },
  };

  function startAutomatically(): void {
    const { isAutoStartEnabled, hasCompletedOnboarding } = settings$.peek();
    const isCameraGranted = permissions$.camera.peek() === 'granted';
    if (isAutoStartEnabled && hasCompletedOnboarding && isCameraGranted) {
      void service.startRecording();
    }
  }

  function updateNotificationText(): void {
    if (session) recorder.updateNotificationText(alerts.getServiceNotificationText());
  }

  i18n.on('languageChanged', updateNotificationText);
  const subscriptions: Unsubscribe[] = [
    () => i18n.off('languageChanged', updateNotificationText),
    state$.phase.onChange(() => gpsTracker.updateWatch()),
    userId$.onChange(() => {
      if (isRecording()) void service.stopRecording();
      stopReason$.set(null);
      publishReports();
    }),
  ];

  return {
    service,
    publishReports,
    /** Seals what a crash left. Call it once at launch, before anything records. */
    async recoverAfterCrash(): Promise<void> {
      alerts.cancelWatchdog();
      recoveryReports = await recoverRecordings(database, sealer);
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
    },
  };
}
