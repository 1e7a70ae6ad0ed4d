import type { Simulator } from '../Simulator';
import { TEST_LOGIN } from '../testLogin';
import { ClockSection } from './ClockSection';
import { ControlChoice } from './ControlChoice';
import styles from './ControlPanel.module.css';
import { ActionButton, Choice, FileField, Row, Section } from './fields';
import { NotificationShade } from './NotificationShade';
import { PermissionSection } from './PermissionSection';
import type { Phone } from './usePhone';

const MEBIBYTE = 1024 ** 2;
const APP_STATES = [
  ['foreground', 'On screen'],
  ['background', 'Background'],
] as const;

export function ControlPanel({ phone }: { phone: Phone }) {
  const { simulator, status } = phone;
  const { recorder } = simulator.platform;
  return (
    <>
      <p className={styles.login}>
        Test login: <code>{TEST_LOGIN.email}</code> / <code>{TEST_LOGIN.password}</code>
      </p>
      <div className={styles.sections}>
        <NotificationShade phone={phone} />
        <Section title="Drive">
          <Row label="Impact">
            {[2, 3, 7].map((peakG) => (
              <ActionButton
                key={peakG}
                label={`${peakG} g`}
                action={() => recorder.simulateImpact(peakG)}
              />
            ))}
          </Row>
          <ControlChoice phone={phone} name="gpsQuality" />
          <ControlChoice phone={phone} name="timeOfDay" />
          <ControlChoice phone={phone} name="frameRate" />
          <FileField
            label="Video file"
            accept="video/*"
            fileName={status.videoFileName}
            onChange={(file) => simulator.setVideoFile(file)}
          />
          <FileField
            label="GPX track"
            accept=".gpx"
            fileName={status.trackFileName}
            onChange={(file) => simulator.setTrackFile(file)}
          />
        </Section>
        <ClockSection phone={phone} />
        <Section title="Phone">
          <Choice
            label="App"
            value={status.appState}
            options={APP_STATES}
            onChange={(appState) => simulator.setAppState(appState)}
          />
          <ControlChoice phone={phone} name="network" />
          <ControlChoice phone={phone} name="blockDelayMs" />
          <ControlChoice phone={phone} name="orientation" />
          <ControlChoice phone={phone} name="recorder" />
          <Row label="Screen">{status.wakeLockCount > 0 ? 'Kept awake' : 'May sleep'}</Row>
          <Row label="Last haptic">{status.lastHaptic ?? 'None'}</Row>
        </Section>
        <Section title="Faults">
          <ControlChoice phone={phone} name="isInCall" />
          <ControlChoice phone={phone} name="isCameraTaken" />
          <ControlChoice phone={phone} name="heat" />
          <ControlChoice phone={phone} name="isStalled" />
          <Row label="Process">
            <ActionButton label="Kill" action={() => simulator.killApp()} />
            <ActionButton label="Erase phone" action={() => eraseAndLaunch(simulator)} />
          </Row>
        </Section>
        <Section title={`Storage · ${(phone.freeBytes / 1024 ** 3).toFixed(2)} GB free`}>
          <Row label="Free space">
            <ActionButton
              label="38 GB"
              action={() => simulator.setFreeBytes(38 * 1024 * MEBIBYTE)}
            />
            <ActionButton label="450 MB" action={() => simulator.setFreeBytes(450 * MEBIBYTE)} />
            <ActionButton label="Full" action={() => simulator.setFreeBytes(0)} />
          </Row>
          <ControlChoice phone={phone} name="paddingBytes" />
          <Row label="Newest clip">
            <ActionButton
              label="Corrupt a byte"
              action={() => simulator.corruptSegment(simulator.listLatestSegments().length - 1)}
            />
          </Row>
        </Section>
        <PermissionSection phone={phone} />
      </div>
    </>
  );
}

async function eraseAndLaunch(simulator: Simulator): Promise<void> {
  if (!confirm('Remove the app’s clips, settings and permissions from this phone?')) return;
  await simulator.erasePhone();
  simulator.launchApp();
}
