import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

/** The status of a Bluetooth operation of unknown duration. */
export function PendingStatus({ title, message }: { title: string; message: string }) {
  return (
    <Row gap="md" aria-live="polite" style={styles.status}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <View style={styles.texts}>
        <Text variant="label" color="link">
          {title}
        </Text>
        <Text variant="caption" color="link">
          {message}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.paleTint },
  texts: { flex: 1 },
});
