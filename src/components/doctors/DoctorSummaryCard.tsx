import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getPhotoUri } from '../../hooks/doctors/queries';
import type { Doctor } from '../../services/schema.generated';
import { formatDistance, formatPractice } from '../../utils/format/doctors';
import { formatMoney } from '../../utils/format/numbers';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { RatingLabel } from './RatingLabel';

export function DoctorSummaryCard({ doctor, distanceKm }: { doctor: Doctor; distanceKm?: number }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap="md">
        <Avatar name={doctor.name} photoUri={getPhotoUri(doctor)} size={72} />
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {doctor.name}
          </Text>
          <Text color="secondaryText">{formatPractice(doctor)}</Text>
          {doctor.verified && (
            <IconText icon="shield-checkmark" color="success">
              {t('doctor.verified')}
            </IconText>
          )}
        </View>
      </Row>
      <Divider />
      <Row isSpread canWrap>
        <RatingLabel doctor={doctor} />
        {distanceKm !== undefined && (
          <IconText icon="location-outline" color="text">
            {formatDistance(distanceKm)}
          </IconText>
        )}
        {doctor.fee !== null && (
          <Text variant="label">
            {t('doctor.feePerAppointment', { fee: formatMoney(doctor.fee, doctor.currency) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xs / 2 } });
