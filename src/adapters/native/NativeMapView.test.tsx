import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getBoundingRegion } from '../../utils/geography';
import { NativeMapView } from './NativeMapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

const MARKER = { id: 'a', lat: 42.3, lng: -71.1, label: 'Clinic', isHighlighted: false };

function renderMap({ hasAndroidMapKey = true, ...props }) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  render(<NativeMapView region={getBoundingRegion([MARKER])} markers={[MARKER]} {...props} />);
}

it('mounts the map without a Google Maps key on iOS only', () => {
  renderMap({ hasAndroidMapKey: false });

  expect(screen.queryByLabelText('Clinic') !== null).toBe(Platform.OS === 'ios');
});

it.each([
  ['it becomes highlighted', [{ ...MARKER, isHighlighted: true }]],
  ['another is inserted before it', [{ ...MARKER, id: 'b' }, MARKER]],
])('reuses the first native marker when %s', (_change, markers) => {
  renderMap({});
  const firstMarker = screen.getByLabelText('Clinic');

  screen.rerender(<NativeMapView region={getBoundingRegion(markers)} markers={markers} />);

  expect(screen.getAllByLabelText('Clinic').indexOf(firstMarker)).toBe(0);
});

it('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent.press(screen.getByLabelText('Clinic'));

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

it('reports the position of a press on the map', () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  fireEvent.press(screen.getByLabelText('Clinic').parent, {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
