import { execFileSync } from 'node:child_process';
import { expoCommand, loopbackEnvironment } from '../../dev/tools/loopback';
import { ROOT } from '../../dev/tools/paths';

const introspected = execFileSync(
  process.execPath,
  expoCommand('config', '--type', 'introspect', '--json'),
  {
    cwd: ROOT,
    env: { ...process.env, ...loopbackEnvironment() },
  },
);
const { android, ios } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;

test('Android’s 6 MB cap on storage is lifted, and backup is off', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('only the permissions in use are asked for', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSLocationWhenInUseUsageDescription: 'Rokor uses your location only when you pin a shop.',
    NSMotionUsageDescription: 'Rokor does not read your motion activity.',
  });
});
