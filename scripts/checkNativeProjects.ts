// Generates the iOS and Android projects in a copy of the app, and reads what a build would get.
// It needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

function generate(serverAddress: string) {
  const root = mkdtempSync(join(tmpdir(), 'hockey-native-'));
  const app = join(root, 'apps/mobile');
  const read = (file: string) => readFileSync(join(app, file), 'utf8');
  try {
    cpSync('apps/mobile', app, {
      recursive: true,
      filter: (path) => !/mobile.(dist|ios|android|\.expo)$/.test(path),
    });
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
    const template = resolve('node_modules/expo/template.tgz');
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
      {
        cwd: app,
        env: {
          ...process.env,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_API_URL: serverAddress,
        },
      },
    );
    return {
      plist: read('ios/HockeyLineupManager/Info.plist').replace(/>\s+</g, '><'),
      appDelegate: read('ios/HockeyLineupManager/AppDelegate.swift'),
      manifest: read('android/app/src/main/AndroidManifest.xml'),
    };
  } finally {
    rmSync(root, { recursive: true });
  }
}

const { plist, appDelegate, manifest } = generate('https://hockey.example.org');

assert.match(plist, /UIApplicationSceneManifest.*ExpoAppSceneDelegate/);
assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
assert.match(plist, /NSAllowsArbitraryLoads<\/key><false\/>/);
assert.match(plist, /NSAllowsLocalNetworking<\/key><true\/>/);
assert.match(plist, /UIInterfaceOrientationLandscapeLeft/);
assert.deepEqual(plist.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);

const permissions = [
  ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
];
assert.deepEqual(
  permissions.map(([, name]) => name),
  ['INTERNET', 'VIBRATE'],
);
assert.match(manifest, /usesCleartextTraffic="false"/);
// With the predictive gesture, Android would not ask the app before going back.
assert.match(manifest, /enableOnBackInvokedCallback="false"/);
assert.match(generate('http://192.168.1.20:4000').manifest, /usesCleartextTraffic="true"/);

console.log('The generated iOS and Android projects are as expected');
