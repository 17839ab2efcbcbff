import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { DoctorSearchResult } from '../../services/schema.generated';
import { getBoundingRegion } from '../../utils/geography';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { DoctorCard } from './DoctorCard';

interface ResultsMapProps {
  /** Must not be empty. */
  doctors: DoctorSearchResult[];
  /** Present while there is a further page. */
  onShowMore?: () => void;
}

export function ResultsMap({ doctors, onShowMore }: ResultsMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIndex = Math.max(
    0,
    doctors.findIndex((doctor) => doctor.id === selectedId),
  );
  const selectedDoctor = doctors[selectedIndex];

  // The arrows also reach doctors whose pins cover each other, as in one clinic.
  function selectNeighbor(offset: number) {
    setSelectedId(doctors.at((selectedIndex + offset) % doctors.length)?.id);
  }

  return (
    <View style={styles.container}>
      <MapView
        region={getBoundingRegion(doctors)}
        markers={doctors.map(({ id, lat, lng, name }) => ({
          id,
          lat,
          lng,
          label: name,
          isHighlighted: id === selectedDoctor?.id,
        }))}
        onMarkerPress={setSelectedId}
      />
      <ScrollView bounces={false} style={styles.panel} contentContainerStyle={styles.panelContent}>
        <Row isSpread>
          <IconButton
            icon="chevron-back"
            label={t('search.previousDoctor')}
            onPress={() => selectNeighbor(-1)}
          />
          <Text variant="label" color="secondaryText">
            {t('search.mapPosition', { position: selectedIndex + 1, total: doctors.length })}
          </Text>
          {onShowMore && (
            <Button label={t('common.showMore')} variant="link" isCompact onPress={onShowMore} />
          )}
          <IconButton
            icon="chevron-forward"
            label={t('search.nextDoctor')}
            onPress={() => selectNeighbor(1)}
          />
        </Row>
        {selectedDoctor && <DoctorCard doctor={selectedDoctor} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '60%', backgroundColor: colors.page },
  panelContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
