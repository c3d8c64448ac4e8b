const APP_VARIANT = process.env.APP_VARIANT ?? 'development';
const APP_ID = process.env.APP_ID ?? 'org.sharedteamtask.app';

const VARIANTS = {
  development: { nameSuffix: ' Dev', idSuffix: '.dev' },
  preview: { nameSuffix: ' Preview', idSuffix: '.preview' },
  production: { nameSuffix: '', idSuffix: '' },
};

const variant = VARIANTS[APP_VARIANT];
if (!variant) throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}.`);

const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
// With an HTTPS server, its /join links open the installed app directly.
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
if (APP_VARIANT !== 'development' && !linkHost) {
  throw new Error(`A ${APP_VARIANT} build needs API_URL, the server's https:// address.`);
}

const ACCENT = '#4FB6B8';

export default {
  name: `Shared Team Task${variant.nameSuffix}`,
  slug: 'shared-team-task',
  version: '1.0.0',
  scheme: 'sharedteamtask',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID + variant.idSuffix,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID + variant.idSuffix,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT },
    // The cache and the queue belong to this phone's sign-in, and must not travel to another.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, path: '/join' }],
      },
    ],
  },
  web: { name: 'Shared Team Task', favicon: './assets/icon.png', themeColor: '#FFFFFF' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: ACCENT },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: ACCENT, defaultChannel: 'tasks' },
    ],
  ],
  extra: { apiUrl },
};
