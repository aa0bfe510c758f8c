const path = require('node:path');

const permissionPrompts = require('./locales/permission-prompts.json');
const { version } = require('./package.json');
const blockedAndroidPermissions = require('./plugins/blocked-android-permissions');
const withAndroidBackupRules = require('./plugins/with-android-backup-rules');
const withoutPushEntitlement = require('./plugins/without-push-entitlement');

const LIGHT_BACKGROUND_COLOR = '#FAF7F2';
const DARK_BACKGROUND_COLOR = '#14110E';
const ACCENT_COLOR = '#BF7300';

/** Returns the configuration that the release and the development build share. */
function createAppConfig({ projectRoot, applicationId, extra }) {
  // Expo resolves asset paths against the root of the project that is being built.
  const resolveAsset = (fileName) =>
    path.relative(projectRoot, require.resolve(`./assets/${fileName}`));
  const { NSMicrophoneUsageDescription, NSFaceIDUsageDescription } = permissionPrompts.en.ios;

  return {
    name: 'Sotto',
    slug: 'sotto',
    scheme: 'sotto',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: permissionPrompts,
    extra,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      allowBackup: true,
      blockedPermissions: blockedAndroidPermissions,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('monochrome-icon.png'),
        backgroundColor: DARK_BACKGROUND_COLOR,
      },
    },
    plugins: [
      // Mods run in reverse order, so this one has to be listed before expo-notifications.
      withoutPushEntitlement,
      withAndroidBackupRules,
      // A link to the sitemap would bypass the root layout, and leave the splash screen up.
      ['expo-router', { sitemap: false }],
      [
        'expo-audio',
        { microphonePermission: NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
      ],
      ['expo-local-authentication', { faceIDPermission: NSFaceIDUsageDescription }],
      ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: ACCENT_COLOR }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('splash-light.png'),
          imageWidth: 190,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: resolveAsset('splash-dark.png'), backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  };
}

module.exports = { createAppConfig };
