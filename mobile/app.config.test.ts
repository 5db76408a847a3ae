import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from './package.json';

const libraries = path.join(__dirname, '../node_modules');
const scratch = mkdtempSync(path.join(tmpdir(), 'chicken-mutton-prebuild-'));
const project = path.join(scratch, 'mobile');
const read = (file) => readFileSync(path.join(project, file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

let manifest, plist;

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'constants', 'assets/brand']) {
    cpSync(path.join(__dirname, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(libraries, path.join(scratch, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_KEY: 'owner-key' },
  });
  manifest = read('android/app/src/main/AndroidManifest.xml');
  plist = read('ios/ChickenMutton/Info.plist');
});

afterAll(() => rmSync(scratch, { recursive: true }));

test('Android asks only for the permissions that the docs give a reason for', () => {
  // Gradle merges each library's own manifest into the app's.
  const merged = Object.keys(dependencies)
    .map((name) => path.join(libraries, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .reduce((text, file) => text + readFileSync(file, 'utf8'), manifest);
  const removed = matches(manifest, /android\.permission\.(\w+)" tools:node="remove"/g);
  const asked = matches(merged, /<uses-permission\s+android:name="android\.permission\.(\w+)"/g);

  const docs = readFileSync(path.join(__dirname, '../docs/phones.md'), 'utf8');
  const explained = matches(docs, /^\| Android +\|([^|]+)\| \w/gm).flatMap((cell) => matches(cell, /`(\w+)`/g));
  expect(new Set(asked.filter((name) => !removed.includes(name)))).toEqual(new Set(explained));
  expect(explained).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

test('iOS asks only for location while in use, says why, and claims no other capability', () => {
  expect(matches(plist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(plist).toMatch(/NSLocationWhenInUseUsageDescription<\/key>\s*<string>Your location shows whether we deliver/);
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/);
  expect(read('ios/ChickenMutton/ChickenMutton.entitlements')).not.toContain('<key>');
});

test('neither platform allows cleartext traffic', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  const [transport] = matches(plist, /NSAppTransportSecurity<\/key>\s*<dict>(.*?)<\/dict>/gs);
  expect(transport).toContain('NSAllowsArbitraryLoads');
  expect(transport).not.toContain('<true/>');
});

test("the owner's map key reaches Android, and backups and hosted updates are off", () => {
  expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="owner-key"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
});
