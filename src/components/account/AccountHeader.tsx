import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getPhotoUri } from '../../hooks/doctors/queries';
import type { User } from '../../services/schema.generated';
import { formatEmail } from '../../utils/format/email';
import { Avatar } from '../common/Avatar';
import { HeaderPanel } from '../common/HeaderPanel';
import { HeaderText } from '../common/HeaderText';
import { Row } from '../common/Row';
import { NotificationBell } from '../notifications/NotificationBell';

export function AccountHeader({ user }: { user: User }) {
  return (
    <HeaderPanel>
      <Row gap="md" style={styles.row}>
        <Avatar name={user.name} photoUri={getPhotoUri(user.doctor_profile)} size={64} />
        <View style={styles.texts}>
          <HeaderText role="heading" variant="headline" numberOfLines={2}>
            {user.name}
          </HeaderText>
          <HeaderText numberOfLines={2}>{formatEmail(user.email)}</HeaderText>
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
