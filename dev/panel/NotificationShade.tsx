import styles from './ControlPanel.module.css';
import { ActionButton, Section } from './fields';
import type { Phone } from './usePhone';

export function NotificationShade({ phone: { simulator, status, alerts } }: { phone: Phone }) {
  const { recorder, notifier } = simulator.platform;
  const recording = status.recordingNotification;
  return (
    <Section title="Notifications">
      {recording && (
        <article aria-label="Recording notification" className={styles.notification}>
          <strong>{recording.title}</strong>
          {recording.body}
          <div>
            <ActionButton label={recording.stopLabel} action={() => recorder.stopRecording()} />
            <ActionButton
              label={recording.protectLabel}
              action={() => recorder.requestProtection()}
            />
          </div>
        </article>
      )}
      {alerts.map(({ id, title, body }) => (
        <article key={id} aria-label={title} className={styles.notification}>
          <strong>{title}</strong>
          {body}
          <div>
            <ActionButton label="Dismiss" action={() => notifier.cancelAlert(id)} />
          </div>
        </article>
      ))}
      {!recording && alerts.length === 0 && <p>No notifications</p>}
    </Section>
  );
}
