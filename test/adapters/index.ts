import type { Adapters } from '../../src/adapters';
import { fakeSecureStorage } from '../../dev/fakes/secureStorage';

/** A phone that has granted no permission. */
export function createTestAdapters(): Adapters {
  return {
    secureStorage: fakeSecureStorage,
    location: {
      hasPermission: async () => false,
      getCurrentPosition: async () => ({ failure: 'denied' }),
    },
    photoPicker: { pickPhoto: async () => undefined },
    openSystemSettings: jest.fn(),
    MapView: jest.fn(() => null),
    DateTimePicker: jest.fn(() => null),
  };
}
