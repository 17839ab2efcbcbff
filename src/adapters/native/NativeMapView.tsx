import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { colors, spacing } from '../../constants/theme';
import type { MapViewProps } from '../map';

export function NativeMapView({ region, markers, onMarkerPress, onMapPress }: MapViewProps) {
  const { t } = useTranslation();
  const isInteractive = onMarkerPress !== undefined || onMapPress !== undefined;

  // Google Maps terminates the app when it is mounted without an API key.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasAndroidMapKey !== true) {
    return (
      <View style={styles.unavailable}>
        <Icon name="map-outline" size={32} color="link" />
        <Text color="link">{t('common.mapUnavailable')}</Text>
      </View>
    );
  }

  return (
    <View style={styles.container} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        style={styles.container}
        region={region}
        liteMode={!isInteractive}
        userInterfaceStyle="light"
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent: { coordinate } }) =>
          onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {markers.map((marker, index) => (
          <Marker
            // On Android, inserting a marker overwrites the native list entry at that index, and a
            // later removal hits the wrong marker. With index keys, only the list's end changes.
            key={index}
            accessibilityLabel={marker.label}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            pinColor={marker.isHighlighted ? colors.danger : colors.primary}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  unavailable: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.tint,
  },
});
