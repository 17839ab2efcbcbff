import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { PhotoPicker } from './photoPicker';
import type { SecureStorage } from './secureStorage';

/** The phone's capabilities. Each entry point passes its implementations to `App`. */
export interface Adapters {
  secureStorage: SecureStorage;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  openSystemSettings: () => Promise<void>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
