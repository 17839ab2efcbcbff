import { createFakeBluetoothTransport } from '../../dev/bluetooth/fakeTransport';
import { fakeSecureStorage } from '../../dev/fakes/secureStorage';
import type { Adapters } from '../../src/adapters';
import { createTestFileSharing } from './fileSharing';
import { createTestNotificationCenter } from './notifications';

/** A phone that has granted no permission. */
export function createTestAdapters(): Adapters {
  return {
    secureStorage: fakeSecureStorage,
    bluetooth: createFakeBluetoothTransport({ state: 'denied', meters: [] }),
    fileSharing: createTestFileSharing(),
    location: {
      hasPermission: async () => false,
      getCurrentPosition: async () => ({ failure: 'denied' }),
    },
    notifications: createTestNotificationCenter(),
    photoPicker: { pickPhoto: async () => undefined },
    csvPicker: { pickFile: async () => undefined },
    openSystemSettings: jest.fn(),
    MapView: jest.fn(() => null),
    DateTimePicker: jest.fn(() => null),
  };
}
