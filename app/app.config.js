const { version } = require('./package.json');
const withUploadKey = require('./plugins/withUploadKey');

// A company's settings belong in app/.env. Xcode reads this file again as it archives, without the shell's variables.
const APP_ID = process.env.LEAVE_CLAIMS_APP_ID || 'app.leaveclaims';
const SERVER = process.env.LEAVE_CLAIMS_SERVER_URL ? new URL(process.env.LEAVE_CLAIMS_SERVER_URL) : null;
const REBUILD = process.env.LEAVE_CLAIMS_REBUILD || '0';
if (!/^\d\d?$/.test(REBUILD)) throw new Error('LEAVE_CLAIMS_REBUILD is a number from 0 to 99.');

// A store wants a higher number with each upload. Version 1.2.3, rebuilt 4 times, is 1020304.
const BUILD_NUMBER = [...version.split('.'), REBUILD].reduce((sum, part) => sum * 100 + Number(part), 0);
const LINKED_HOSTS = SERVER?.protocol === 'https:' ? [SERVER.hostname] : [];

// What the company's own server stores about a signed-in person. None of it serves tracking.
const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherFinancialInfo',
  'OtherUserContent',
  'UserID',
];

const collected = (type, linked) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

// The reasons that the privacy manifests of React Native and our libraries give.
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

module.exports = {
  name: 'Leave Claims',
  slug: 'leave-claims',
  scheme: 'leaveclaims',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.LEAVE_CLAIMS_APPLE_TEAM,
    associatedDomains: LINKED_HOSTS.map((host) => `applinks:${host}`),
    supportsTablet: true,
    infoPlist: {
      // The share sheet's "Save Image" needs this text, or iOS ends the app.
      NSPhotoLibraryAddUsageDescription:
        'A picture is added to your photos when you choose to save it there.',
      NSLocalNetworkUsageDescription: 'Your company’s server may be on the same network as this device.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        ...COLLECTED.map((type) => collected(type, true)),
        collected('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    intentFilters: LINKED_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/app/activate' },
    })),
    // Cached records, drafts and selfies stay out of the phone maker's cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#7A1F63',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F5F4F6',
        dark: { backgroundColor: '#0D0B0E' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is read when you clock in or out, to record whether you are at a work site.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The module links Core Motion, and Apple refuses an upload that has no text for it (ITMS-90683).
        motionUsagePermission: 'Leave Claims does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'The camera takes photos of receipts and documents, and your clock-in selfie where your company asks for one.',
        photosPermission: 'Choose a receipt or a document to attach to a claim or a leave request.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app without scenes does not launch. Expo SDK 58 has them by default.
        ios: { enableSceneSupport: true },
        // Before Android 10 the image picker opens the camera only with access to external storage, which we block.
        android: { minSdkVersion: 29 },
      },
    ],
    withUploadKey,
  ],
  // Only the web app is served under a path.
  experiments: { baseUrl: process.env.LEAVE_CLAIMS_BASE_PATH, reactCompiler: true },
  extra: { serverUrl: SERVER?.origin ?? '' },
};
