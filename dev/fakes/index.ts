import type { Adapters } from '../../src/adapters';
import { nativeLocation } from '../../src/adapters/native/location';
import { createPreviewBluetoothTransport } from '../bluetooth/previewTransport';
import { fakeCsvPicker } from './csvPicker';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { createFakeFileSharing } from './fileSharing';
import { createFakeNotificationCenter } from './notifications';
import { fakePhotoPicker } from './photoPicker';
import { fakeSecureStorage } from './secureStorage';

/** Adapters for the browser preview. `parameters` selects the simulated state of the phone. */
export function createPreviewAdapters(parameters: URLSearchParams): Adapters {
  return {
    secureStorage: fakeSecureStorage,
    bluetooth: createPreviewBluetoothTransport(parameters),
    fileSharing: createFakeFileSharing(),
    location: nativeLocation,
    notifications: createFakeNotificationCenter(parameters),
    photoPicker: fakePhotoPicker,
    csvPicker: fakeCsvPicker,
    openSystemSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  };
}
