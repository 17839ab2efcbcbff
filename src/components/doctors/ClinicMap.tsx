import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { getBoundingRegion, type Coordinates } from '../../utils/geography';

interface ClinicMapProps {
  position: Coordinates;
  center?: Coordinates;
  height?: number;
  onPress?: (position: Coordinates) => void;
}

export function ClinicMap({ position, center = position, height = 140, onPress }: ClinicMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { lat, lng } = position;

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        region={getBoundingRegion([center])}
        markers={[{ id: 'clinic', lat, lng, label: t('doctor.clinic'), isHighlighted: true }]}
        onMapPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.control, overflow: 'hidden' } });
