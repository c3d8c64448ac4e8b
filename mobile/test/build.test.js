// What `expo prebuild` would write into the native projects.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { APP_SCHEME } from '../../core/src/limits';

async function nativeConfig(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  return { ...ios, manifest, application: manifest.application[0] };
}

test('a production build opens its links, refuses plain HTTP and asks for nothing unused', async () => {
  const { infoPlist, entitlements, manifest, application } = await nativeConfig({
    APP_VARIANT: 'production',
    API_URL: 'https://tasks.example.com/',
  });

  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
  expect(entitlements).toEqual({
    'aps-environment': expect.any(String),
    'com.apple.developer.associated-domains': ['applinks:tasks.example.com'],
  });
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);

  const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(links.map(({ $ }) => Object.values($).join(' '))).toEqual([
    APP_SCHEME,
    'https tasks.example.com /join',
  ]);
  expect(application.$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
  });
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('a development build may use plain HTTP, and claims no web address', async () => {
  const { infoPlist, entitlements, application } = await nativeConfig({
    API_URL: 'http://192.168.1.20:3000',
  });
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(Object.keys(entitlements)).toEqual(['aps-environment']);
});

test('a preview build without an HTTPS server is refused', () =>
  expect(
    nativeConfig({ APP_VARIANT: 'preview', API_URL: 'http://tasks.example.com' }),
  ).rejects.toThrow('needs API_URL'));
