import { execFileSync } from 'node:child_process';

// What `app.json` and every library's plugin make of the native projects.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  }),
)._internal.modResults;

const { application, 'uses-permission': permissions } = android.manifest.manifest;
const isBlocked = ({ $ }) => $['tools:node'] === 'remove';
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');

test('an iPhone asks for each permission in Turkish', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(purposes)).toEqual({
    NSFaceIDUsageDescription: expect.stringMatching(/^Mutabık, /),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Mutabık, /),
    NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Mutabık, /),
  });
});

test('the iOS app needs no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('the Android app adds only permissions that it uses', () => {
  const asked = permissions.filter((permission) => !isBlocked(permission)).map(nameOf);

  expect(asked.sort()).toEqual([
    'INTERNET',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('expo-screen-capture keeps the permission that it needs to load on Android 14', () => {
  expect(permissions.filter(isBlocked).map(nameOf)).not.toContain('DETECT_SCREEN_CAPTURE');
});

test('Android copies the files neither to the cloud nor to another phone', () => {
  expect(application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
