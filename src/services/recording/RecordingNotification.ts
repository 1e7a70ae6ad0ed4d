import type { Observable } from '@legendapp/state';
import type { i18n } from 'i18next';

import { findStrongestImpact } from '../../telemetry';
import { createFormatters } from '../../utils/formatters';
import type { Platform, RecorderNotificationText } from '../platform';
import { selectTripImpacts } from '../segments/queries';
import type { Settings } from '../settings/types';
import { Timeout } from '../Timeout';
import type { RecordingState } from './types';

/** One impact raises its peak several times, and Android drops updates that come too fast. */
const UPDATE_DELAY_MS = 1000;

/** The text of the recorder's ongoing notification. A change of text makes no sound. */
export class RecordingNotification {
  private readonly updateTimeout: Timeout;

  constructor(
    private readonly platform: Platform,
    private readonly i18n: i18n,
    private readonly settings$: Observable<Settings>,
    private readonly state$: Observable<RecordingState>,
  ) {
    this.updateTimeout = new Timeout(platform.clock, UPDATE_DELAY_MS, () => this.updateText());
  }

  /** Names the number of impacts in the current trip, and the strongest. */
  getText(): RecorderNotificationText {
    const { database, clock } = this.platform;
    const { t } = this.i18n;
    const text = t('notifications.recording', { returnObjects: true });
    const tripId = this.state$.tripId.peek();
    const impacts = tripId === null ? [] : selectTripImpacts(database, tripId);
    const strongest = findStrongestImpact(impacts);
    if (!strongest) return text;

    const { formatGForce, formatTime } = createFormatters({ ...this.settings$.peek(), t, clock });
    const count = impacts.length;
    return {
      ...text,
      title: t('notifications.impact.title', { count }),
      body: t('notifications.impact.body', {
        count,
        force: formatGForce(strongest.peakG),
        time: formatTime(strongest.t),
      }),
    };
  }

  updateText(): void {
    if (this.state$.phase.peek() !== 'recording') return;
    this.platform.recorder.updateNotificationText(this.getText());
  }

  scheduleUpdate(): void {
    this.updateTimeout.restart();
  }

  cancelUpdate(): void {
    this.updateTimeout.cancel();
  }
}
