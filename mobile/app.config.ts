import type { ExpoConfig } from 'expo/config';
import {
  withAppDelegate,
  withEntitlementsPlist,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

const BLUE = '#2563eb';
const IDENTIFIER = 'app.workshoptechnician';

/** The stores refuse an upload whose number is not higher than the last. Version 1.2.3 gives 1002003. */
const buildNumber = version.split('.', 3).reduce((number, part) => number * 1000 + parseInt(part, 10), 0);

// Several plugins write the same permission, so each is given the same words.
const cameraPermission = 'The camera takes health check photos and videos, and scans part barcodes.';
const microphonePermission = 'The microphone hears your clock-on commands and records your voice on videos.';
const photosPermission =
  'Photos and videos that you choose are added to a job or to the dealership’s branding.';

const config: ExpoConfig = {
  name: 'Workshop Technician',
  slug: 'workshop-technician',
  scheme: 'workshop-technician',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'The app connects to your dealership’s server, which may be on the workshop’s Wi-Fi.',
    },
  },
  android: {
    package: IDENTIFIER,
    versionCode: buildNumber,
    // The local database holds sign-in tokens and customers' details, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    // Without it, Android 12 and later may deliver a job's reminders minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-GB', themeColor: BLUE },
  experiments: { baseUrl: '/app', reactCompiler: true },
  // The sign-in screen opens with this address. It comes from `npm run phone`, or for a release from mobile/.env.
  extra: { serverUrl: process.env.WORKSHOP_SERVER_URL },
  plugins: [
    // Built with the iOS 27 SDK, an app with no scene manifest does not launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#111827' },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    'expo-sqlite',
  ],
};

/** Reminders are local. With the entitlement that expo-notifications adds, a free Apple account cannot sign the app. */
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

const AT_LAUNCH = '    let delegate = ReactNativeDelegate()';
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)
`;

/** What `allowBackup` does on Android. iOS has no setting for it, only a call. */
const withoutBackup: ConfigPlugin = (app) =>
  withAppDelegate(app, (ios) => {
    const source = ios.modResults.contents.replace(EXCLUDE_DOCUMENTS, '');
    if (!source.includes(AT_LAUNCH)) throw new Error('AppDelegate.swift has changed. Update AT_LAUNCH.');
    ios.modResults.contents = source.replace(AT_LAUNCH, EXCLUDE_DOCUMENTS + AT_LAUNCH);
    return ios;
  });

const ON_CREATE = '    super.onCreate(null)';
const FORGET_OLD_LINK = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null
`;

/** Android restores an app with the link that first opened it, which would clock a second time. */
const withoutOldLinks: ConfigPlugin = (app) =>
  withMainActivity(app, (android) => {
    const source = android.modResults.contents.replace(FORGET_OLD_LINK, '');
    if (!source.includes(ON_CREATE)) throw new Error('MainActivity.kt has changed. Update ON_CREATE.');
    android.modResults.contents = source.replace(ON_CREATE, FORGET_OLD_LINK + ON_CREATE);
    return android;
  });

export default withoutOldLinks(withoutBackup(withoutPush(config)));
