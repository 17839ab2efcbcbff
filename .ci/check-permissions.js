// Usage: node .ci/check-permissions.js <project directory after `expo prebuild`>
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'INTERNET',
  'VIBRATE',
];
const IOS_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readProjectFile(relativePath) {
  return readFileSync(path.join(process.argv[2], relativePath), 'utf8');
}

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const permissions = manifest
  .match(/<uses-permission[^>]+>/g)
  .filter((element) => !element.includes('tools:node="remove"'))
  .map((element) => element.match(/android:name="[\w.]+\.(\w+)"/)[1]);
// Compared as arrays, so that a permission that is declared twice fails the check.
assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
assert.match(manifest, /\.BLUETOOTH" android:maxSdkVersion="30"/);
assert.match(manifest, /\.BLUETOOTH_ADMIN" android:maxSdkVersion="30"/);
assert.match(manifest, /\.BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"/);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);

const usageDescriptions =
  readProjectFile('ios/Wellnear/Info.plist').match(/NS\w+UsageDescription/g);
assert.deepEqual(new Set(usageDescriptions), new Set(IOS_USAGE_DESCRIPTIONS));

console.log('The native projects request the expected permissions.');
