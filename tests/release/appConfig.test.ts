import { spawnSync } from 'node:child_process';

import { LANGUAGES } from '../../src/domain/languages';

function runExpoConfig(type, environment = {}) {
  return spawnSync('npx', ['expo', 'config', '--type', type, '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '', ...environment },
  });
}

const config = JSON.parse(runExpoConfig('introspect').stdout);
const { android, ios } = config._internal.modResults;

test('Android requests only the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'INTERNET',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('iOS declares no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test("iOS shows the app's own permission texts", () => {
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
});

test('every language has its permission texts', () => {
  expect(Object.keys(config.locales).map((tag) => tag.slice(0, 2))).toEqual(LANGUAGES);
});

test.each(['', 'http://api.example.com'])(
  'a release build refuses the API address "%s"',
  (apiUrl) => {
    const result = runExpoConfig('public', {
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: apiUrl,
    });

    expect(result.status).not.toBe(0);
    expect(result.stderr).toContain('needs an https:// address');
  },
);
