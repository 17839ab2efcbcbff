import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Role } from '../../services/schema.generated';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const TILES = {
  patient: { icon: 'heart', tone: 'info' },
  doctor: { icon: 'medkit', tone: 'success' },
} as const;

export function RoleCard({ role, onPress }: { role: Role; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="lg">
        <IconTile {...TILES[role]} size={56} />
        <View style={styles.texts}>
          <Text variant="heading">{t(`auth.role.${role}.title`)}</Text>
          <Text color="secondaryText">{t(`auth.role.${role}.description`)}</Text>
        </View>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  texts: { flex: 1, gap: spacing.xs },
});
