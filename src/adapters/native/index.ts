import { Linking, Platform } from 'react-native';
import type { Adapters } from '..';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeLocation } from './location';
import { NativeMapView } from './NativeMapView';
import { nativePhotoPicker } from './photoPicker';
import { nativeSecureStorage } from './secureStorage';

export function createNativeAdapters(): Adapters {
  return {
    secureStorage: nativeSecureStorage,
    location: nativeLocation,
    photoPicker: nativePhotoPicker,
    openSystemSettings: () => Linking.openSettings(),
    MapView: NativeMapView,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
