import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

interface LegendItemProps {
  label: string;
  color: string;
  shape?: keyof typeof styles;
}

export function LegendItem({ label, color, shape = 'dot' }: LegendItemProps) {
  return (
    <Row gap="xs">
      <View style={[styles[shape], { backgroundColor: color }]} />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  line: { width: 14, height: 3, borderRadius: radius.pill },
  bar: { width: 5, height: 14, borderRadius: radius.pill, opacity: 0.3 },
  band: { width: 14, height: 12, borderRadius: 3, opacity: 0.22 },
});
