import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip, startTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

/** Records five minutes, which is ten segments, on mobile data. */
async function renderSummary(impactTimesMs) {
  const services = await createTestServices();
  services.platform.network.setValue('cellular');
  const { tripId } = await recordTrip(services, 299_000, { impactTimesMs });
  await renderScreen('/', { services });
  const listProtectedIndexes = () =>
    services.segments
      .getSegments({ tripId })
      .filter((segment) => segment.isProtected)
      .map((segment) => segment.index);
  return { services, listProtectedIndexes };
}

/** Leaves a drive running 10 s after an impact in its second segment. */
async function driveWithImpact(networkType) {
  const services = await createTestServices();
  const { clock, network, recorder } = services.platform;
  network.setValue(networkType);
  const tripId = await startTrip(services);
  await clock.advanceTime(40_000);
  recorder.simulateAcceleration(7);
  await clock.advanceTime(10_000);
  return { services, tripId };
}

async function renderSummaryAfterCrash() {
  const { services } = await driveWithImpact('wifi');
  services.dispose();
  const { platform, api } = services;
  await renderScreen('/', { services: await createTestServices({ platform, api }) });
}

describe('during the drive', () => {
  it('still shows an impact after its notice has gone', async () => {
    const { services } = await driveWithImpact('wifi');

    await renderScreen('/', { services });

    expect(screen.getByText('1 impact · 3 clips protected')).toBeOnTheScreen();
    expect(screen.queryByText(/^Upload now/)).toBeNull();
  });

  it('uploads the protected clips in one tap, also those that are sealed later', async () => {
    const { services, tripId } = await driveWithImpact('cellular');
    await renderScreen('/', { services });

    await pressControl(/^Upload now · about 43\sMB/);
    expect(screen.queryByText(/^Upload now/)).toBeNull();
    await advanceTime(services, 75_000);

    const uploadStates = services.segments.getSegments({ tripId }).map((row) => row.uploadState);
    expect(uploadStates).toEqual(['uploaded', 'uploaded', 'uploaded', 'queued']);
  });
});

describe('trip summary', () => {
  it('keeps the clips when it is closed without a choice', async () => {
    const { listProtectedIndexes } = await renderSummary([135_000]);

    await pressControl('Done');

    expect(screen.queryByText('1 impact on this trip')).toBeNull();
    expect(listProtectedIndexes()).toEqual([3, 4, 5]);
  });

  it('reports a crash once, without a second close button', async () => {
    await renderSummaryAfterCrash();

    const query = { includeHiddenElements: true };
    expect(screen.getAllByText('Your last drive was cut short', query)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  it('does not report the crash again after it is closed', async () => {
    await renderSummaryAfterCrash();

    await pressControl('Done');

    expect(screen.queryByText('Your last drive was cut short')).toBeNull();
  });

  it('says what Release does', async () => {
    await renderSummary([135_000]);

    expect(screen.getByRole('radio', { name: 'Release' })).toHaveTextContent(
      /Unprotects the clips/,
    );
  });

  it('keeps two minutes before and after', async () => {
    const { listProtectedIndexes } = await renderSummary([135_000]);

    await pressControl(/^Keep two minutes before and after/, 'radio');

    expect(listProtectedIndexes()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('releases every impact in one action', async () => {
    const { listProtectedIndexes } = await renderSummary([40_000, 135_000, 250_000]);

    await pressControl('Unprotect all');

    expect(screen.getAllByText('Unprotected')).toHaveLength(3);
    expect(listProtectedIndexes()).toEqual([]);
  });

  it('uploads protected clips on mobile data after Upload now', async () => {
    const { services } = await renderSummary([135_000]);
    expect(screen.getByText('3 protected clips are not backed up yet')).toBeOnTheScreen();

    await pressControl('Upload now');
    await pressControl('Upload now');
    await advanceTime(services, 1000);

    expect(services.segments.usage$.uploadedCount.get()).toBe(3);
    expect(screen.queryByText(/not backed up yet/)).toBeNull();
  });

  it('opens Export at the impact', async () => {
    const { services } = await renderSummary([135_000]);

    await pressControl('Export evidence');

    expect(screen).toHavePathname('/export');
    expect(services.segments.getSegment(screen.getSearchParams().segmentId).index).toBe(4);
  });
});
