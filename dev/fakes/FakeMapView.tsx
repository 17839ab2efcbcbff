import type { MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../src/adapters/map';
import { Icon } from '../../src/components/common/Icon';
import { Touchable } from '../../src/components/common/Touchable';
import { MapDrawing } from './MapDrawing';

const PIN_SIZE = 36;

/** Projects the markers to their true relative positions, over a drawing of an invented town. */
export function FakeMapView({ region, markers, onMarkerPress, onMapPress }: MapViewProps) {
  const west = region.longitude - region.longitudeDelta / 2;
  const north = region.latitude + region.latitudeDelta / 2;

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onMapPress?.({
      lat: north - ((clientY - top) / height) * region.latitudeDelta,
      lng: west + ((clientX - left) / width) * region.longitudeDelta,
    });
  }

  return (
    <View style={styles.map}>
      <MapDrawing onClick={handleClick} />
      {markers.map(({ id, lat, lng, label, isHighlighted }) => (
        <Touchable
          key={id}
          aria-label={`Pin: ${label}`}
          disabled={onMarkerPress === undefined}
          onPress={() => onMarkerPress?.(id)}
          style={[
            styles.pin,
            {
              left: `${(100 * (lng - west)) / region.longitudeDelta}%`,
              top: `${(100 * (north - lat)) / region.latitudeDelta}%`,
              zIndex: isHighlighted ? 1 : 0,
            },
          ]}
        >
          <Icon name="location" size={PIN_SIZE} color={isHighlighted ? 'danger' : 'primary'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE },
});
