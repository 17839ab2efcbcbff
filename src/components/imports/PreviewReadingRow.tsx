import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ImportPreviewReading } from '../../services/schema.generated';
import { formatContext, formatReadingDateTime } from '../../utils/format/readings';
import type { GlucoseUnits } from '../../utils/readingRules';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FlaggedValue } from '../readings/FlaggedValue';
import { KIND_ICONS } from '../readings/readingAppearance';

interface PreviewReadingRowProps {
  reading: ImportPreviewReading;
  units: GlucoseUnits;
}

export function PreviewReadingRow({ reading, units }: PreviewReadingRowProps) {
  const details = [formatReadingDateTime(reading, true), formatContext(reading), reading.note];

  return (
    <Row accessible gap="md" style={styles.row}>
      <IconTile icon={KIND_ICONS[reading.kind]} />
      <View style={styles.content}>
        <FlaggedValue values={reading} units={units} />
        <Text variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, content: { flex: 1 } });
