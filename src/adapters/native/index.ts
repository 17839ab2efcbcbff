import { Linking, Platform } from 'react-native';
import type { Adapters } from '..';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createNativeBluetoothTransport } from './bluetooth';
import { nativeCsvPicker } from './csvPicker';
import { nativeFileSharing } from './fileSharing';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeLocation } from './location';
import { NativeMapView } from './NativeMapView';
import { createNativeNotificationCenter } from './notifications';
import { nativePhotoPicker } from './photoPicker';
import { nativeSecureStorage } from './secureStorage';

export function createNativeAdapters(): Adapters {
  return {
    secureStorage: nativeSecureStorage,
    bluetooth: createNativeBluetoothTransport(),
    fileSharing: nativeFileSharing,
    location: nativeLocation,
    notifications: createNativeNotificationCenter(),
    photoPicker: nativePhotoPicker,
    csvPicker: nativeCsvPicker,
    openSystemSettings: () => Linking.openSettings(),
    MapView: NativeMapView,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
