const { execFileSync } = require('node:child_process');

const en = require('../../assets/locales/en.json');
const ko = require('../../assets/locales/ko.json');

/** Runs every config plugin, as `expo prebuild` does, without writing a native project. */
function resolveNativeConfig() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync(process.execPath, command))._internal.modResults;
}

const { android, ios } = resolveNativeConfig();

test('the Android manifest adds only the permissions in use', () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test.each([
  ['Korean', ko],
  ['English', en],
])('every iOS permission has a text in %s', (_language, locale) => {
  // expo-dev-client removes its local network permission from a release build.
  const listPermissionKeys = (plist) =>
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'))
      .sort();

  expect(listPermissionKeys(ios.infoPlist)).toEqual(listPermissionKeys(locale.ios));
});

test('iOS needs no entitlement and no background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('an Android release refuses cleartext HTTP', () => {
  const [application] = android.manifest.manifest.application;

  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
});
