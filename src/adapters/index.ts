import type { ComponentType } from 'react';
import type { BluetoothTransport } from './bluetooth';
import type { CsvPicker } from './csvPicker';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileSharing } from './fileSharing';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { NotificationCenter } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { SecureStorage } from './secureStorage';

/** The phone's capabilities. Each entry point passes its implementations to `App`. */
export interface Adapters {
  secureStorage: SecureStorage;
  bluetooth: BluetoothTransport;
  fileSharing: FileSharing;
  location: LocationProvider;
  notifications: NotificationCenter;
  photoPicker: PhotoPicker;
  csvPicker: CsvPicker;
  openSystemSettings: () => Promise<void>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
