import { describe, expect, it } from 'vitest';

import {
  launchWithTrip,
  OTHER_CREDENTIALS,
  relaunchApp,
  settleWork,
} from '../../../dev/fakes/backupFixtures';
import { createTestServices } from '../../../dev/fakes/createTestServices';
import { recordTrip } from '../../../dev/fakes/recordTrip';
import { parseManifest, verifyBundle } from '../../evidence';

const ZIP_PATH = 'tmp/export/roadseal-2027-01-09-0800.zip';

/** Exports a range, and keeps what went into the ZIP under `unzipped`. */
async function exportAndUnzip(app, range) {
  const { archiver, files } = app.platform;
  const { createZip } = archiver;
  archiver.createZip = async (directory, zipPath) => {
    for (const name of await files.listDirectory(directory)) {
      await files.copyFile(`${directory}/${name}`, `unzipped/${name}`);
    }
    await createZip(directory, zipPath);
  };
  const result = await app.exports.exportBundle(range);
  const readText = (name) => files.readText(`unzipped/${name}`);
  return { result, readText, manifest: parseManifest(readText('manifest.json')) };
}

async function verifyAsReviewer({ api, platform: { files, crypto } }, manifest) {
  const names = await files.listDirectory('unzipped');
  const { result } = await verifyBundle({
    manifest,
    files: names.filter((name) => name !== 'manifest.json').map((path) => ({ path, sizeBytes: 1 })),
    keys: api.links.listReceiptKeys(),
    hashText: crypto.hashText,
    hashVideo: ({ path }) => files.hashFile(`unzipped/${path}`),
  });
  return result;
}

describe('an exported bundle', () => {
  it('goes to the share sheet as one ZIP of videos and companion files', async () => {
    const { app, range } = await launchWithTrip(2);

    await app.exports.exportBundle(range);

    expect(app.platform.calls.sharedFiles).toEqual([
      { path: ZIP_PATH, mimeType: 'application/zip' },
    ]);
    expect(app.platform.files.readText(ZIP_PATH).split('\n')).toEqual([
      'README.txt',
      'SHA256SUMS',
      'clip-0001.mp4',
      'clip-0002.mp4',
      'manifest.json',
      'route.gpx',
    ]);
  });

  it("passes the reviewer's check with the result that the driver saw", async () => {
    const { app, range } = await launchWithTrip(3, { impactTimesMs: [40_000] });

    const { result, manifest } = await exportAndUnzip(app, range);

    expect(result.verdict).toBe('pass');
    expect(await verifyAsReviewer(app, manifest)).toEqual(result);
  });

  it('leaves out an impact that lies outside its range', async () => {
    const { app, range } = await launchWithTrip(3, { impactTimesMs: [40_000] });

    const { manifest } = await exportAndUnzip(app, { ...range, lastIndex: 0 });

    expect(manifest.impactEvents).toEqual([]);
  });

  it('names neither the user nor a path on the phone', async () => {
    const { app, range, userId } = await launchWithTrip(1, { impactTimesMs: [1000] });

    const { readText } = await exportAndUnzip(app, range);

    expect(readText('manifest.json')).not.toMatch(new RegExp(`${userId}|@|recordings/`));
  });

  it("has a README in the driver's language", async () => {
    const { app, range } = await launchWithTrip(1);
    await app.settings.updateSettings({ locale: 'ja' });

    const { readText } = await exportAndUnzip(app, range);

    expect(readText('README.txt')).toContain('https://roadseal.example/verify を開き');
  });

  it('is made offline, and says that it is unconfirmed', async () => {
    const { app, range } = await launchWithTrip(1, { networkType: 'none' });

    expect(await app.exports.exportBundle(range)).toMatchObject({
      verdict: 'warn',
      receiptStatus: 'none',
    });
  });

  it('includes a video and its route that exist only in the backup', async () => {
    const { app, range, segmentIds } = await launchWithTrip(2);
    await app.segments.deleteSegments({ segmentId: segmentIds[0] }, { includesBackup: false });

    const { manifest } = await exportAndUnzip(app, range);

    expect((await verifyAsReviewer(app, manifest)).verdict).toBe('pass');
  });

  it('takes the backup in place of a modified file', async () => {
    const { app, range, segments } = await launchWithTrip(1);
    app.platform.files.corruptFile(segments[0].filePath);

    const { manifest } = await exportAndUnzip(app, range);

    expect((await verifyAsReviewer(app, manifest)).verdict).toBe('pass');
  });

  it('reports a modified file that has no backup', async () => {
    const { app, range, segments } = await launchWithTrip(2, { networkType: 'cellular' });
    app.platform.files.corruptFile(segments[1].filePath);

    expect(await app.exports.exportBundle(range)).toMatchObject({
      status: 'modified',
      firstBadIndex: 1,
    });
  });

  it('withholds the route of a segment without a video', async () => {
    const { app, range, segments } = await launchWithTrip(2, { networkType: 'cellular' });
    await app.platform.files.deletePath(segments[0].filePath);

    const { manifest } = await exportAndUnzip(app, range);

    expect(manifest.segments.map(({ gpsSamples }) => gpsSamples?.length)).toEqual([undefined, 30]);
  });

  it('is refused when no segment has a video', async () => {
    const { app, range, tripId } = await launchWithTrip(1);
    await app.segments.deleteSegments({ tripId }, { includesBackup: true });

    await expect(app.exports.exportBundle(range)).rejects.toMatchObject({ code: 'no_video' });
  });
});

describe('video only', () => {
  it('shares the untouched file', async () => {
    const { app, segments } = await launchWithTrip(2);

    await app.exports.exportVideo(segments[1].id);

    const path = 'tmp/export/roadseal-2027-01-09-0800-clip-0002.mp4';
    expect(app.platform.calls.sharedFiles).toEqual([{ path, mimeType: 'video/mp4' }]);
    expect(await app.platform.files.hashFile(path)).toBe(segments[1].sha256);
  });
});

describe('the temporary files of an export', () => {
  it('are removed 10 minutes after sharing', async () => {
    const { app, range } = await launchWithTrip(1);
    await app.exports.exportBundle(range);
    expect(app.platform.files.listFiles('tmp')).toEqual([ZIP_PATH]);

    await app.platform.clock.advanceTime(600_000);

    expect(app.platform.files.listFiles('tmp')).toEqual([]);
  });

  it('are removed at the launch after a crash', async () => {
    const { app, range } = await launchWithTrip(2);
    await new Promise((resolve) => {
      app.platform.archiver.createZip = () => new Promise(() => resolve());
      void app.exports.exportBundle(range);
    });

    await relaunchApp(app);

    expect(app.platform.files.listFiles('tmp')).toEqual([]);
  });

  it.each(['verifying', 'packing'])('are removed on Cancel while %s', async (cancelledPhase) => {
    const { app, range } = await launchWithTrip(3);
    const controller = new AbortController();

    const attempt = app.exports.exportBundle(range, {
      signal: controller.signal,
      onProgress: ({ phase, fraction }) =>
        phase === cancelledPhase && fraction > 0 && controller.abort(),
    });

    await expect(attempt).rejects.toMatchObject({ code: 'cancelled' });
    expect(app.platform.files.listFiles('tmp')).toEqual([]);
    expect(app.platform.calls.sharedFiles).toEqual([]);
  });

  it('are removed, and not shared, when the account changes', async () => {
    const { app, range, tripId } = await launchWithTrip(1);
    await app.segments.deleteSegments({ tripId }, { includesBackup: false });
    const downloadStarted = new Promise((resolve) =>
      app.api.addInterceptor(({ method }) => void (method === 'readSegmentContent' && resolve())),
    );
    app.api.holdCall('readSegmentContent', 1);
    const attempt = app.exports.exportBundle(range).catch((error) => error);
    await downloadStarted;

    await app.auth.signUp(OTHER_CREDENTIALS);

    expect(await attempt).toMatchObject({ code: 'cancelled' });
    expect(app.platform.files.listFiles('tmp')).toEqual([]);
  });
});

describe('an export on a full phone', () => {
  it('is refused before anything is written', async () => {
    const { app, range } = await launchWithTrip(2);
    app.platform.files.setFreeBytes(200 * 2 ** 20 + 11_999);

    await expect(app.exports.exportBundle(range)).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('leaves the originals and no partial file when storage fills midway', async () => {
    const { app, range } = await launchWithTrip(3);

    const attempt = app.exports.exportBundle(range, {
      onProgress: ({ phase }) => phase === 'packing' && app.platform.files.setFreeBytes(100),
    });

    await expect(attempt).rejects.toMatchObject({ code: 'storage_full' });
    expect(app.platform.files.listFiles('tmp')).toEqual([]);
    expect((await app.verification.verifyRecordings('all')).status).toBe('intact');
  });
});

describe('an export of 120 segments', () => {
  it('reports progress that rises in small steps to 1', async () => {
    const { app, range } = await launchWithTrip(120);
    const fractions = [];

    await app.exports.exportBundle(range, {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(new Set(fractions).size).toBe(242);
    expect(fractions.at(-1)).toBe(1);
  });

  it('keeps the loop from pruning any of them', async () => {
    const app = await createTestServices({ settings: { loopCapMB: 4096 } });
    app.platform.network.setValue('cellular');
    app.platform.recorder.bytesPerSecond = 750_000;
    const { tripId } = await recordTrip(app, 120 * 30_000 - 1);

    const exported = app.exports.exportBundle({ tripId, firstIndex: 0, lastIndex: 119 });
    await app.settings.updateSettings({ loopCapMB: 1024 });
    await settleWork(app);

    expect(await exported).toMatchObject({ status: 'intact' });
    expect(app.platform.files.readText(ZIP_PATH).match(/clip-/g)).toHaveLength(120);
  });
});
