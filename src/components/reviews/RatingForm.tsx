import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { number, object, string, type InferType } from 'yup';
import { useCurrentUser } from '../../hooks/account/session';
import { useSaveRating } from '../../hooks/appointments/ratings';
import { getPhotoUri } from '../../hooks/doctors/queries';
import type { Appointment } from '../../services/schema.generated';
import { formatClinicDateTime } from '../../utils/format/dates';
import { formatNumber } from '../../utils/format/numbers';
import { ParticipantRow } from '../appointments/ParticipantRow';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { StarsField } from './StarsField';

const MAX_FEEDBACK_LENGTH = 1000;

const ratingFormSchema = object({
  stars: number().defined().min(1, t('appointments.rating.starsRequired')),
  feedback: string().trim().defined(),
});

interface RatingFormProps {
  appointment: Appointment;
  onRemove: (ratingId: string) => void;
}

export function RatingForm({ appointment, onRemove }: RatingFormProps) {
  const { doctor, rating, starts_at, time_zone } = appointment;
  const navigation = useNavigation();
  const authorName = useCurrentUser().review_author_name;
  const saveRating = useSaveRating(appointment);
  const form = useForm({
    resolver: yupResolver(ratingFormSchema),
    defaultValues: { stars: rating?.stars ?? 0, feedback: rating?.feedback ?? '' },
  });
  const { control } = form;
  const feedback = useWatch({ control, name: 'feedback' });

  async function handleSubmit(values: InferType<typeof ratingFormSchema>) {
    await saveRating.mutateAsync(values);
    if (rating) {
      navigation.goBack();
    } else {
      navigation.navigate('Home', { screen: 'AppointmentsTab' }, { pop: true });
    }
  }

  return (
    <FormScreen
      title={t(rating ? 'appointments.rating.edit' : 'appointments.rating.action')}
      submitLabel={t(rating ? 'appointments.rating.saveChanges' : 'appointments.rating.publish')}
      form={form}
      onSubmit={handleSubmit}
    >
      <Card>
        <ParticipantRow
          participant={doctor}
          photoUri={getPhotoUri(doctor)}
          details={formatClinicDateTime(starts_at, time_zone)}
        />
        <Divider />
        <StarsField control={control} name="stars" label={t('appointments.rating.prompt')} />
      </Card>
      <Banner
        tone="info"
        icon="eye-outline"
        title={t('appointments.rating.publicTitle', { name: authorName })}
        message={t('appointments.rating.publicMessage')}
      />
      <Card>
        <TextField
          control={control}
          name="feedback"
          label={t('appointments.rating.feedback')}
          placeholder={t('appointments.rating.feedbackPlaceholder')}
          hint={t('appointments.rating.characterCount', {
            length: formatNumber(feedback.length),
            maxLength: formatNumber(MAX_FEEDBACK_LENGTH),
          })}
          isOptional
          multiline
          maxLength={MAX_FEEDBACK_LENGTH}
        />
      </Card>
      {rating && (
        <Button
          label={t('appointments.rating.remove.action')}
          variant="dangerLink"
          onPress={() => onRemove(rating.id)}
        />
      )}
    </FormScreen>
  );
}
