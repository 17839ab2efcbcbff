import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const BRAND_COLOR = '#0369A1';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const BLUETOOTH_PERMISSIONS = [
  { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_CONNECT' },
  {
    'android:name': 'android.permission.BLUETOOTH_SCAN',
    'android:usesPermissionFlags': 'neverForLocation',
  },
];

/**
 * Replaces the plugin of react-native-ble-plx, which repeats expo-location's permissions with a
 * different maxSdkVersion. Google Play rejects such a bundle:
 * https://github.com/dotintent/react-native-ble-plx/issues/1338
 */
function withBluetoothPermissions(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (element) => !element.$['android:name'].startsWith('android.permission.BLUETOOTH'),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...BLUETOOTH_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: 'Wellnear',
  slug: 'wellnear',
  scheme: 'wellnear',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.wellnear',
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSBluetoothAlwaysUsageDescription:
        'Wellnear uses Bluetooth to get readings from your glucose and blood pressure meters.',
    },
  },
  android: {
    package: 'app.wellnear',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Keeps cached readings out of cloud backups. Device-to-device transfer ignores this setting,
    // but expo-secure-store's extraction rules limit it to shared preferences.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Wellnear uses your location to find doctors near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Wellnear uses the photo you choose for your doctor profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default withBluetoothPermissions(config);
