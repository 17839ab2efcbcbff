import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRatingRemoval } from '../../hooks/appointments/ratings';
import type { Rating } from '../../services/schema.generated';
import { isBeforeDeadline } from '../../utils/appointmentState';
import { formatDateTime } from '../../utils/format/dates';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { SectionHeading } from '../common/SectionHeading';
import { Text } from '../common/Text';
import { Stars } from './Stars';

export function OwnRatingCard({ rating, now }: { rating: Rating; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmRemoval, isRemoving } = useRatingRemoval();
  const isEditable = isBeforeDeadline(rating.editable_until, now);

  return (
    <Card>
      <SectionHeading
        title={t('appointments.rating.own')}
        trailing={<Stars value={rating.stars} />}
      />
      {rating.feedback !== null && <Text>{rating.feedback}</Text>}
      <IconText icon="information-circle-outline">
        {isEditable
          ? t('appointments.rating.editDeadline', { time: formatDateTime(rating.editable_until) })
          : t('appointments.rating.editExpired')}
      </IconText>
      <ButtonRow>
        {isEditable && (
          <Button
            label={t('appointments.rating.edit')}
            variant="tinted"
            isCompact
            isDisabled={isRemoving}
            onPress={() =>
              navigation.navigate('RateAppointment', { appointmentId: rating.appointment_id })
            }
          />
        )}
        <Button
          label={t('appointments.rating.remove.action')}
          variant="outlined"
          isCompact
          isLoading={isRemoving}
          onPress={() => confirmRemoval(rating.id)}
        />
      </ButtonRow>
    </Card>
  );
}
