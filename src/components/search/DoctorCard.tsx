import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { useNow } from '../../hooks/common/useNow';
import { getPhotoUri } from '../../hooks/doctors/queries';
import type { DoctorSearchResult } from '../../services/schema.generated';
import { formatClinicDateTime } from '../../utils/format/dates';
import { formatDistance, formatPractice } from '../../utils/format/doctors';
import { formatMoney } from '../../utils/format/numbers';
import { getLocalDate } from '../../utils/localTime';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { RatingLabel } from '../doctors/RatingLabel';

export const DoctorCard = memo(function DoctorCard({ doctor }: { doctor: DoctorSearchResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextStart = doctor.next_slot.starts_at;
  // Re-renders the memoized card, whose "Tomorrow" becomes "Today" at midnight.
  useNow();

  function handlePress() {
    navigation.navigate('DoctorProfile', {
      doctorId: doctor.id,
      date: getLocalDate(nextStart, doctor.time_zone),
      distanceKm: doctor.distance_km ?? undefined,
    });
  }

  return (
    <Card onPress={handlePress}>
      <Row gap="md">
        <Avatar name={doctor.name} photoUri={getPhotoUri(doctor)} size={64} />
        <View style={styles.texts}>
          <Row gap="xs" isSpread canWrap>
            <Text variant="item">{doctor.name}</Text>
            {doctor.fee !== null && (
              <Text variant="item">{formatMoney(doctor.fee, doctor.currency)}</Text>
            )}
          </Row>
          <Text variant="caption" color="secondaryText">
            {formatPractice(doctor)}
          </Text>
          <View style={styles.facts}>
            <RatingLabel doctor={doctor} />
            <IconText icon="location-outline">
              {doctor.distance_km === null ? doctor.address : formatDistance(doctor.distance_km)}
            </IconText>
          </View>
        </View>
      </Row>
      <Row style={styles.nextSlot}>
        <Icon name="time-outline" size={18} color="link" />
        <Text variant="caption" color="secondaryText" style={styles.texts}>
          {`${t('search.nextFree')}  `}
          <Text variant="label" color="link">
            {formatClinicDateTime(nextStart, doctor.time_zone)}
          </Text>
        </Text>
        <Icon name="chevron-forward" size={16} color="link" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  nextSlot: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.paleTint,
  },
});
