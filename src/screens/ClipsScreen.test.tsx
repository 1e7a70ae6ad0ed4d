import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { createTestServices, TEST_CREDENTIALS } from '../../dev/fakes/createTestServices';
import { recordTrip, startTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

/** Records one trip with segments at 08:00:00, 08:00:30 and 08:01:00. */
async function renderClips({ network = 'wifi', impactTimesMs = [], prepare = () => {} } = {}) {
  const services = await createTestServices();
  services.platform.network.setValue(network);
  const trip = await recordTrip(services, 75_000, { impactTimesMs });
  await services.platform.clock.advanceTime(1000);
  await prepare(services, trip);
  await renderScreen('/clips', { services });
  return { services, ...trip };
}

function getRow(time) {
  return within(screen.getByRole('button', { name: new RegExp(`^${time}`) }));
}

function listRowTimes() {
  return screen.queryAllByText(/^\d\d:\d\d:\d\d$/).map((text) => text.props.children);
}

async function chooseClipOption(time, option) {
  await pressControl(`Actions for the clip at ${time}`);
  await pressControl(option);
}

async function chooseTripOption(option) {
  await pressControl(/^Actions for the trip/);
  await pressControl(option);
}

describe('list', () => {
  it('invites a first drive when there are no recordings', async () => {
    await renderScreen('/clips');
    expect(screen.getByText('No recordings yet – start a drive')).toBeOnTheScreen();

    await pressControl('Go to Record');

    expect(screen).toHavePathname('/');
  });

  it('says that the first clip is being recorded', async () => {
    const services = await createTestServices();
    await startTrip(services);

    await renderScreen('/clips', { services });

    expect(screen.getByText('Recording your first clip')).toBeOnTheScreen();
  });

  it('tells the clip of an impact from its neighbours', async () => {
    await renderClips({ impactTimesMs: [40_000] });

    expect(getRow('08:00:00').getByText('Before impact')).toBeOnTheScreen();
    expect(getRow('08:00:30').getByText('Impact 3.0 g')).toBeOnTheScreen();
    expect(getRow('08:01:00').getByText('After impact')).toBeOnTheScreen();
  });

  it('names the impact and its time on a collapsed trip', async () => {
    await renderClips({ impactTimesMs: [40_000] });

    await pressControl(/^Today, 08:00/);

    expect(screen.getByText('Impact 3.0 g · 08:00:40')).toBeOnTheScreen();
  });

  it('lists a trip with its clips, newest first', async () => {
    await renderClips();

    expect(screen.getByText('1 min · 1.5 km · 3 clips')).toBeOnTheScreen();
    expect(listRowTimes()).toEqual(['08:01:00', '08:00:30', '08:00:00']);
  });

  it('collapses a trip', async () => {
    await renderClips();

    await pressControl(/^Today, 08:00/);

    expect(listRowTimes()).toEqual([]);
  });

  it('adds a clip as soon as it is sealed', async () => {
    const services = await createTestServices();
    await startTrip(services);
    await renderScreen('/clips', { services });

    await advanceTime(services, 31_000);

    expect(listRowTimes()).toEqual(['08:00:00']);
  });

  it('lists only protected clips under Protected', async () => {
    await renderClips({
      prepare: (services, { segments }) =>
        services.segments.protectSegments({ segmentId: segments[1].id }),
    });

    await pressControl('Protected', 'radio');

    expect(listRowTimes()).toEqual(['08:00:30']);
  });

  it('explains an empty filter', async () => {
    await renderClips();

    await pressControl('Not uploaded', 'radio');

    expect(screen.getByText('Nothing left to upload')).toBeOnTheScreen();
  });

  it('says Sealed until a verification has run, and then its result', async () => {
    const { services, tripId, segments } = await renderClips();
    expect(screen.getAllByText('Sealed')).toHaveLength(3);

    services.platform.files.corruptFile(segments[1].filePath);
    await services.platform.files.deletePath(segments[2].filePath);
    await act(() => services.verification.verifyRecordings({ tripId }));

    expect(getRow('08:00:00').getByText('Intact')).toBeOnTheScreen();
    expect(getRow('08:00:30').getByText('Modified')).toBeOnTheScreen();
    expect(getRow('08:01:00').getByText('Missing')).toBeOnTheScreen();
  });

  it('adds a trip that another phone has backed up when pulled to refresh', async () => {
    const { services } = await renderClips();
    const otherPhone = await createTestServices({ api: services.api, isSignedIn: false });
    await otherPhone.auth.signIn(TEST_CREDENTIALS);
    await recordTrip(otherPhone, 15_000);
    await otherPhone.platform.clock.advanceTime(60_000);
    otherPhone.dispose();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(services, 1000);

    expect(screen.getAllByRole('button', { name: /^Actions for the trip/ })).toHaveLength(2);
  });

  it('opens Playback at the tapped clip', async () => {
    const { segments } = await renderClips();

    await pressControl(/^08:00:30/);

    expect(screen).toHavePathname(`/playback/${segments[1].id}`);
  });
});

describe('clip menu', () => {
  it('protects a clip after a long press', async () => {
    await renderClips();

    fireEvent(screen.getByText('08:00:30'), 'longPress');
    await pressControl('Protect');

    expect(getRow('08:00:30').getByText('Protected')).toBeOnTheScreen();
  });

  it('warns before deleting a protected clip that has no backup', async () => {
    await renderClips({ network: 'none' });
    await chooseClipOption('08:00:30', 'Protect');

    await chooseClipOption('08:00:30', 'Delete');

    expect(screen.getByText('This clip is protected. It may be evidence.')).toBeOnTheScreen();
    expect(screen.getByText('There is no backup, so this can’t be undone.')).toBeOnTheScreen();
  });

  it.each(['wifi', 'none'])(
    'warns before deleting a shared clip on network %s',
    async (network) => {
      await renderClips({
        prepare: async (services, { tripId }) => {
          await services.shares.createShare({ tripId, firstIndex: 1, lastIndex: 2 }, 7);
          services.platform.network.setValue(network);
        },
      });

      await chooseClipOption('08:00:30', 'Delete');

      expect(screen.getByText(/^A link that you shared shows this footage/)).toBeOnTheScreen();
    },
  );

  it('does not mention a link that shows other clips', async () => {
    await renderClips({
      prepare: (services, { tripId }) =>
        services.shares.createShare({ tripId, firstIndex: 1, lastIndex: 2 }, 7),
    });

    await chooseClipOption('08:00:00', 'Delete');

    expect(screen.queryByText(/link/)).toBeNull();
  });

  it('keeps the backup of a clip deleted from this phone', async () => {
    const { services } = await renderClips();

    await chooseClipOption('08:00:30', 'Delete');
    await pressControl('Delete from this phone');
    await advanceTime(services);

    expect(getRow('08:00:30').getByText('Deleted')).toBeOnTheScreen();
    expect(getRow('08:00:30').getByText('In your backup')).toBeOnTheScreen();
  });

  it('restores a clip from the backup and protects it', async () => {
    const { services } = await renderClips({
      prepare: (services, { segments }) =>
        services.segments.deleteSegments({ segmentId: segments[1].id }, { includesBackup: false }),
    });

    await chooseClipOption('08:00:30', 'Restore from backup');
    await pressControl(/^Download/);
    await advanceTime(services, 1000);

    expect(getRow('08:00:30').queryByText('In your backup')).toBeNull();
    expect(getRow('08:00:30').getByText('Protected')).toBeOnTheScreen();
  });

  it('uploads one clip on mobile data after showing its size', async () => {
    const { services } = await renderClips({ network: 'cellular' });

    await chooseClipOption('08:00:30', 'Upload now');
    expect(screen.getByText('Upload 0.1 MB now?')).toBeOnTheScreen();
    await pressControl('Upload now');
    await advanceTime(services, 1000);

    expect(getRow('08:00:30').getByLabelText('Backed up')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Waiting to upload')).toHaveLength(2);
  });
});

describe('trip menu', () => {
  it('says that a protected trip is not backed up', async () => {
    await renderClips({ network: 'none' });

    await chooseTripOption('Protect whole trip');

    expect(screen.getByText('3 protected clips are not backed up yet')).toBeOnTheScreen();
  });

  it('unprotects a whole trip', async () => {
    const { services, tripId } = await renderClips({
      prepare: (services, { tripId }) => services.segments.protectSegments({ tripId }),
    });

    await chooseTripOption('Unprotect whole trip');

    expect(services.segments.getTrip(tripId).protectedCount).toBe(0);
  });

  it('deletes a whole trip and its backup', async () => {
    const { services } = await renderClips();

    await chooseTripOption('Delete trip');
    await pressControl('Delete from this phone and backup');
    await advanceTime(services, 1000);

    expect(screen.getAllByText('Deleted')).toHaveLength(3);
    expect(screen.queryByText('In your backup')).toBeNull();
  });

  it.each([
    ['Verify trip', '/verify'],
    ['Export trip', '/export'],
  ])('%s opens %s', async (option, expectedPath) => {
    const { tripId } = await renderClips();

    await chooseTripOption(option);

    expect(screen).toHavePathnameWithParams(`${expectedPath}?tripId=${tripId}`);
  });
});
