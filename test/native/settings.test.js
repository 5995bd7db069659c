// The Android manifest and the Info.plist that Expo makes of app.json and its plugins.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'ignore'],
  }),
);
const { android, ios } = config._internal.modResults;

test('a release build on Android reaches a server at home over plain HTTP, and is not backed up', () => {
  const { $: application } = android.manifest.manifest.application[0];
  assert.equal(application['android:usesCleartextTraffic'], 'true');
  assert.equal(application['android:allowBackup'], 'false');
});

test('iOS reaches a server at home', () => {
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  assert.match(ios.infoPlist.NSLocalNetworkUsageDescription, /your own server/);
});

test('every reason that iOS shows for a permission is given in every language', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  for (const file of Object.values(config.locales)) {
    assert.deepEqual(Object.keys(JSON.parse(readFileSync(file, 'utf8')).ios).sort(), reasons.sort(), file);
  }
});
