import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { execa } from 'execa';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const ROOT = resolve(import.meta.dirname, '..');
const MODULE_SOURCES = 'modules/segment-recorder/android/src/main/java';
const { default: plist } = createRequire(import.meta.url)('@expo/plist');

let directory;
let manifest;
let infoPlist;

const readText = (path) => readFile(join(directory, path), 'utf8');
const readKotlinClass = (name) => readText(`${MODULE_SOURCES}/${name.replaceAll('.', '/')}.kt`);

function runTool(name, ...toolArguments) {
  const env = {
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  };
  return execa(name, toolArguments, { cwd: directory, preferLocal: true, env });
}

function listPermissions(isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'roadseal-prebuild-'));
  for (const path of ['app.config.ts', 'package.json', 'assets/images', 'modules', 'plugins']) {
    await cp(join(ROOT, path), join(directory, path), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(directory, 'node_modules'));
  await runTool('expo', 'prebuild', '--no-install');

  const manifestPath = join(directory, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  infoPlist = plist.parse(await readText('ios/Roadseal/Info.plist'));
});

afterAll(() => rm(directory, { recursive: true }));

describe('the Android project', () => {
  it('declares the recorder as a private camera, microphone and location service', () => {
    expect(manifest.application[0].service.map(({ $ }) => ({ ...$ }))).toEqual([
      {
        'android:name': 'app.roadseal.recorder.service.RecorderService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'camera|microphone|location',
        'android:stopWithTask': 'false',
      },
    ]);
  });

  it('names a service class that exists', async () => {
    const source = await readKotlinClass(manifest.application[0].service[0].$['android:name']);

    expect(source).toContain('class RecorderService : HeadlessJsTaskService()');
  });

  it('requests only the permissions that Roadseal needs', () => {
    expect(listPermissions(false)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s, which a library or the template declares', (permission) => {
    expect(listPermissions(true)).toContain(permission);
  });

  it('opts out of backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('rotates to all four orientations', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('fullUser');
  });

  it('requires Android 10', async () => {
    expect(await readText('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });

  it('links the recorder module', async () => {
    const toolArguments = ['resolve', '--platform', 'android', '--json'];
    const { stdout } = await runTool('expo-modules-autolinking', ...toolArguments);
    const linked = JSON.parse(stdout).modules.find(
      ({ packageName }) => packageName === 'segment-recorder',
    );
    const [{ classifier }] = linked.projects[0].modules;

    expect(await readKotlinClass(classifier)).toContain('class SegmentRecorderModule : Module()');
  });

  it('uses the Media3 version of expo-video', async () => {
    const videoBuild = await readText('node_modules/expo-video/android/build.gradle');
    const [, version] = /androidxMedia3Version = "(.+)"/.exec(videoBuild);

    expect(await readText('modules/segment-recorder/android/build.gradle')).toContain(
      `'androidx.media3:media3-muxer:${version}'`,
    );
  });
});

describe('the iOS project', () => {
  it('explains the camera, the microphone and the location, and nothing else of its own', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      // The development client looks for Metro on the local network.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  it.each([
    ['en', 'Roadseal uses the camera to record your drive.'],
    ['ko', 'Roadseal은 주행 영상을 녹화하기 위해 카메라를 사용합니다.'],
    ['ja', 'Roadsealは走行映像を録画するためにカメラを使用します。'],
    ['es', 'Roadseal usa la cámara para grabar tu trayecto.'],
  ])('has all four permission texts in %s', async (language, cameraText) => {
    const strings = await readText(`ios/Roadseal/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings).toContain(cameraText);
    expect(strings.match(/UsageDescription/g)).toHaveLength(4);
  });

  it('runs in the background only for the backup task', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('needs no entitlement', async () => {
    const entitlements = plist.parse(await readText('ios/Roadseal/Roadseal.entitlements'));

    expect(Object.keys(entitlements)).toEqual([]);
  });

  it('rotates to all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskAll');
  });

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('registers the URL scheme of the Google client', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'com.googleusercontent.apps.123-abc',
    );
  });
});
