import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const APP_DIRECTORY = path.join(__dirname, '..');
const ROOT_DIRECTORY = path.join(APP_DIRECTORY, '../..');

interface ManifestPermission {
  $: { 'android:name': string; 'tools:node'?: string };
}

/** Returns the native files that Expo generates after running every plugin. */
function resolveNativeConfig() {
  const output = execFileSync(
    process.execPath,
    [
      path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
  return JSON.parse(output)._internal.modResults;
}

/** Returns the permissions that Gradle merges in from the libraries' manifests. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((packageName) =>
      path.join(
        ROOT_DIRECTORY,
        'node_modules',
        packageName,
        'android/src/main/AndroidManifest.xml'
      )
    )
    .filter(existsSync)
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(
          /(?<=<uses-permission android:name=")[^"]+/g
        ) ?? []
    );
}

const { android, ios } = resolveNativeConfig();

function listAndroidPermissions(): string[] {
  const permissions = new Set(listLibraryPermissions());
  const entries: ManifestPermission[] =
    android.manifest.manifest['uses-permission'];
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove')
      permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions]
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

function listIosUsageKeys(): string[] {
  return Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('Android requests only the permissions in use', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS requests only the camera and the photo library', () => {
  expect(listIosUsageKeys()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(listIosUsageKeys())('%s is not the default text', (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Earnstile /);
});

test.each([...listAndroidPermissions(), ...listIosUsageKeys()])(
  'docs/privacy.md gives the reason for %s',
  (permission) => {
    const privacyPage = readFileSync(
      path.join(ROOT_DIRECTORY, 'docs/privacy.md'),
      'utf8'
    );
    expect(privacyPage).toContain(permission);
  }
);

test('the only iOS entitlement is the app group of the widgets', () => {
  expect(Object.keys(ios.entitlements)).toEqual([
    'com.apple.security.application-groups',
  ]);
});

test('Android cloud backup is off', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
});
