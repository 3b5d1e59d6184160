import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import app from '../mobile/package.json' with { type: 'json' };
import { capture, inProject } from './lib/project.ts';

const IOS = 'ios/WorkshopTechnician';

let folder;
/** A generated file, without the space between its XML tags. */
const generated = async (file) => (await readFile(path.join(folder, file), 'utf8')).replace(/>\s+</g, '><');

// Prebuild only fills in Expo's template, so it needs neither platform's SDK.
beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'assets']) {
    await cp(inProject('mobile', name), path.join(folder, name), { recursive: true });
  }
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ ...app, version: '1.12.3' }));
  await symlink(inProject('node_modules'), path.join(folder, 'node_modules'), 'junction');
  await capture('expo', ['prebuild', '--no-install'], {
    cwd: folder,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);
afterAll(() => rm(folder, { recursive: true }));

test('both build numbers follow from the version', async () => {
  expect(await generated('android/app/build.gradle')).toMatch(/versionCode 1012003\s+versionName "1.12.3"/);
  const plist = await generated(`${IOS}/Info.plist`);
  expect(plist).toContain('<key>CFBundleVersion</key><string>1012003</string>');
  expect(plist).toContain('<key>CFBundleShortVersionString</key><string>1.12.3</string>');
});

test('Android asks for only what the app uses, and allows no backup or plain HTTP', async () => {
  const manifest = await generated('android/app/src/main/AndroidManifest.xml');
  const asked = manifest.matchAll(/"android\.permission\.(\w+)"(?! tools:node="remove")/g);
  expect([...asked].map(([, name]) => name)).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic');
});

test('both open clock links, and Android forgets one when it restores the app', async () => {
  expect(await generated(`${IOS}/Info.plist`)).toContain('<array><string>workshop-technician</string>');
  const main = 'android/app/src/main';
  expect(await generated(`${main}/AndroidManifest.xml`)).toContain('android:scheme="workshop-technician"');
  expect(await generated(`${main}/java/app/workshoptechnician/MainActivity.kt`)).toContain(
    'intent.data = null',
  );
});

test('iOS launches through a scene', async () => {
  expect(await generated(`${IOS}/Info.plist`)).toMatch(
    /<key>UIApplicationSceneManifest<.*<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</,
  );
  expect(await generated(`${IOS}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
});

test('iOS explains each permission in our words, and has no backup, push or background work', async () => {
  const plist = await generated(`${IOS}/Info.plist`);
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g)];
  expect(Object.fromEntries(reasons.map(([, name, words]) => [name, words]))).toEqual({
    Camera: expect.stringContaining('health check photos'),
    LocalNetwork: expect.stringContaining('dealership’s server'),
    Microphone: expect.stringContaining('clock-on commands'),
    PhotoLibrary: expect.stringContaining('added to a job'),
  });
  expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(plist).not.toContain('<key>UIBackgroundModes</key><array><string>');
  expect(await generated(`${IOS}/WorkshopTechnician.entitlements`)).not.toContain('aps-environment');
  expect(await generated(`${IOS}/AppDelegate.swift`)).toContain('isExcludedFromBackup = true');
});
