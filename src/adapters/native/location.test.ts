import * as Location from 'expo-location';
import { nativeLocation } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 42.3, longitude: -71.1 } };

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ failure: 'denied' });
});

it.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
  'returns the position from %s',
  async (functionName) => {
    Location[functionName].mockResolvedValue(POSITION);

    expect(await nativeLocation.getCurrentPosition()).toEqual({
      position: { lat: 42.3, lng: -71.1 },
    });
  },
);

it('reports an unavailable position after 10 s', async () => {
  const result = nativeLocation.getCurrentPosition();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ failure: 'unavailable' });
});
