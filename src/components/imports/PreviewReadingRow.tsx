import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ImportPreviewReading } from '../../services/schema.generated';
import {
  formatContext,
  formatReadingDateTime,
  formatUnit,
  formatValue,
} from '../../utils/readingFormat';
import type { GlucoseUnits } from '../../utils/readingRules';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FlagBadge } from '../readings/FlagBadge';
import { KIND_ICONS } from '../readings/readingAppearance';
import { ValueWithUnit } from '../readings/ReadingValue';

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
        <Row isSpread canWrap gap="xs">
          <ValueWithUnit
            value={formatValue(reading, units)}
            unit={formatUnit(reading.kind, units)}
            variant="item"
          />
          <FlagBadge flag={reading.flag} />
        </Row>
        <Text variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, content: { flex: 1 } });
