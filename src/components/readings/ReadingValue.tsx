import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/account/session';
import type { FlaggedValues } from '../../services/schema.generated';
import { formatUnit, formatValue, getKind } from '../../utils/format/readings';
import type { GlucoseUnits } from '../../utils/readingRules';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

type Variant = 'value' | 'item';

interface ValueWithUnitProps {
  value: string;
  unit: string;
  variant?: Variant;
}

export function ValueWithUnit({ value, unit, variant = 'value' }: ValueWithUnitProps) {
  return (
    <Row gap="xs" canWrap style={styles.row}>
      <Text variant={variant}>{value}</Text>
      <Text variant="caption" color="secondaryText">
        {unit}
      </Text>
    </Row>
  );
}

export interface ReadingValueProps {
  /** Those of a reading or an aggregate. */
  values: FlaggedValues;
  /** Defaults to the viewer's units. */
  units?: GlucoseUnits;
  variant?: Variant;
}

export function ReadingValue(props: ReadingValueProps) {
  const user = useCurrentUser();
  const { values, units = user.units, variant } = props;
  return (
    <ValueWithUnit
      value={formatValue(values, units)}
      unit={formatUnit(getKind(values), units)}
      variant={variant}
    />
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'baseline', rowGap: 0 } });
