import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getPhotoUri } from '../../hooks/doctors/queries';
import type { User } from '../../services/schema.generated';
import { Avatar } from '../common/Avatar';
import { HeaderPanel } from '../common/HeaderPanel';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { NotificationBell } from '../notifications/NotificationBell';

export function AccountHeader({ user }: { user: User }) {
  return (
    <HeaderPanel>
      <Row gap="md" style={styles.row}>
        <Avatar name={user.name} photoUri={getPhotoUri(user.doctor_profile)} size={64} />
        <View style={styles.texts}>
          <Text role="heading" variant="headline" color="onPrimary" numberOfLines={2}>
            {user.name}
          </Text>
          <Text color="onPrimary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <NotificationBell />
      </Row>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.xs, paddingRight: 0 },
  texts: { flex: 1 },
});
