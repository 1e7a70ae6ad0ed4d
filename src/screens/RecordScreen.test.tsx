import { act, screen } from 'expo-router/testing-library';

import { createTestPlatform } from '../../dev/fakes/createTestPlatform';
import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip, startTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

async function renderRecord(configurePlatform = () => {}, settings = {}) {
  const platform = await createTestPlatform();
  configurePlatform(platform);
  return renderScreen('/', { services: await createTestServices({ platform, settings }) });
}

async function renderDrive(configurePlatform, settings) {
  const services = await renderRecord(configurePlatform, settings);
  await pressControl('Start recording');
  await advanceTime(services, 1000);
  return services;
}

async function simulateRecorder(services, simulate) {
  act(() => void simulate(services.platform.recorder));
  await advanceTime(services);
}

describe('controls', () => {
  it('shows how much driving the loop keeps', async () => {
    await renderRecord();

    expect(screen.getByText('Loop: 1 h 35 min')).toBeOnTheScreen();
  });

  it('shows the elapsed time, speed, GPS and sealed clips of a drive', async () => {
    const services = await renderDrive();

    await advanceTime(services, 64_000);

    expect(screen.getByText('REC 1:05')).toBeOnTheScreen();
    expect(screen.getByLabelText('72 km/h')).toBeOnTheScreen();
    expect(screen.getByText('GPS ±4 m')).toBeOnTheScreen();
    expect(screen.getByText('2 clips sealed')).toBeOnTheScreen();
  });

  it('locks the camera and audio while recording', async () => {
    await renderDrive();

    expect(screen.getByRole('button', { name: /^Rear camera/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Audio off/ })).toBeDisabled();
  });

  it('records with the front camera after a flip', async () => {
    const services = await renderRecord();

    await pressControl(/^Rear camera/);
    await pressControl('Start recording');

    expect(services.platform.recorder.options.camera).toBe('front');
  });

  it('keeps the screen awake only while recording', async () => {
    const services = await renderDrive();
    expect(services.platform.calls.wakeLockCount).toBe(1);

    await pressControl('Stop recording');
    await advanceTime(services);

    expect(services.platform.calls.wakeLockCount).toBe(0);
  });

  it('confirms that a stopped trip is saved', async () => {
    const services = await renderDrive();
    await advanceTime(services, 40_000);

    await pressControl('Stop recording');
    await advanceTime(services);

    expect(screen.getByText('Trip saved')).toBeOnTheScreen();
    expect(screen.getByText('2 clips sealed')).toBeOnTheScreen();
  });

  it('protects from the dimmed screen', async () => {
    const services = await renderDrive();

    await pressControl('Dim the screen');
    await pressControl('Protect');

    expect(services.recording.protectionNotice$.reason.get()).toBe('manual');
    expect(screen.getByRole('button', { name: 'Tap to brighten' })).toBeOnTheScreen();
  });

  it('brightens the screen when the recording stops by itself', async () => {
    const services = await renderDrive();
    await pressControl('Dim the screen');

    await simulateRecorder(services, (recorder) => recorder.simulateStop('overheated'));

    expect(screen.queryByRole('button', { name: 'Tap to brighten' })).toBeNull();
  });

  it('explains a foreground-only recorder before the first recording', async () => {
    const services = await renderRecord(({ recorder }) => (recorder.canRecordInBackground = false));

    await pressControl('Start recording');
    expect(services.recording.state$.phase.get()).toBe('idle');
    await pressControl('Got it, start');

    expect(services.recording.state$.phase.get()).toBe('recording');
  });
});

describe('permissions', () => {
  it('asks for the microphone when audio is turned on', async () => {
    const services = await renderRecord(({ permissions }) => {
      permissions.statuses.microphone = 'undetermined';
    });

    await pressControl(/^Audio off/);

    expect(services.platform.permissions.statuses.microphone).toBe('granted');
    expect(screen.getByText('Audio on')).toBeOnTheScreen();
  });

  it('leaves audio off when the microphone is refused', async () => {
    const services = await renderRecord(({ permissions }) => {
      permissions.statuses.microphone = 'blocked';
    });

    await pressControl(/^Audio off/);

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    expect(services.settings.settings$.isAudioEnabled.get()).toBe(false);
  });

  it('offers the system settings instead of Start without the camera', async () => {
    const services = await renderRecord(({ permissions }) => {
      permissions.statuses.camera = 'blocked';
    });

    await pressControl('Open settings');

    expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
    expect(services.platform.permissions.openSettingsCount).toBe(1);
  });

  it('asks for a refused location again from the GPS pill', async () => {
    const services = await renderRecord(({ permissions }) => {
      permissions.statuses.location = 'denied';
    });

    await pressControl('No GPS · Allow');

    expect(services.platform.permissions.statuses.location).toBe('granted');
  });

  it('records without location', async () => {
    await renderDrive(({ permissions }) => (permissions.statuses.location = 'blocked'));

    expect(screen.getByText('REC 0:01')).toBeOnTheScreen();
    expect(screen.getByText('No GPS')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('shows a run of impacts as one notice with the highest peak', async () => {
    const services = await renderDrive();

    for (const peakG of [2.8, 4.2, 3]) {
      await simulateRecorder(services, (recorder) => recorder.simulateAcceleration(peakG));
      await advanceTime(services, 1000);
    }

    expect(screen.getAllByText(/^Impact detected/)).toHaveLength(1);
    expect(screen.getByText('Impact detected · 4.2 g')).toBeOnTheScreen();
  });

  it('keeps less urgent notices behind a button', async () => {
    const services = await renderDrive(undefined, { isAudioEnabled: true });
    await simulateRecorder(services, (recorder) =>
      recorder.simulateStatus({ isThermalThrottled: true, isMicrophoneSilenced: true }),
    );
    expect(screen.getByText('Phone is too hot')).toBeOnTheScreen();
    expect(screen.queryByText('Microphone paused')).toBeNull();

    await pressControl('1 more notice');

    expect(screen.getByText('Microphone paused')).toBeOnTheScreen();
  });

  it('stops saying REC when the recorder stalls', async () => {
    const services = await renderDrive();

    services.platform.recorder.isStalled = true;
    await advanceTime(services, 10_000);

    expect(screen.getByText('No video is being saved')).toBeOnTheScreen();
    expect(screen.queryByText(/^REC/)).toBeNull();
  });

  it.each([
    ['storage_full', 'Storage full – free space or unprotect clips'],
    ['overheated', 'Stopped: the phone is too hot'],
  ])('gives the reason for a stop by %s', async (reason, expectedTitle) => {
    const services = await renderDrive();

    await simulateRecorder(services, (recorder) => recorder.simulateStop(reason));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('says Stopped instead of Ready after a failure', async () => {
    const services = await renderDrive();

    await simulateRecorder(services, (recorder) => recorder.simulateStop('storage_full'));

    expect(screen.getByRole('timer', { hidden: true })).toHaveTextContent('Stopped');
  });

  it('reports a clip recovered after a crash', async () => {
    const crashed = await createTestServices();
    await startTrip(crashed);
    await crashed.platform.clock.advanceTime(17_000);
    crashed.dispose();

    const { platform, api } = crashed;
    await renderScreen('/', { services: await createTestServices({ platform, api }) });

    expect(screen.getByText(/The last clip was recovered and sealed/)).toBeOnTheScreen();
  });

  it('raises the cap in one tap when protected clips fill the loop', async () => {
    const services = await createTestServices({ settings: { loopCapMB: 1024 } });
    services.platform.network.setValue('none');
    services.platform.recorder.bytesPerSecond = 7_000_000;
    await recordTrip(services, 89_000, { impactTimesMs: [45_000] });
    await renderScreen('/', { services });
    await pressControl('Done');

    await pressControl('Raise to 2 GB');

    expect(services.settings.settings$.loopCapMB.get()).toBe(2048);
  });
});
