import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { listSpecialtyOptions } from '../../components/doctors/specialtyOptions';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { ClinicPositionFields } from '../../components/profile/ClinicPositionFields';
import {
  convertToDoctorAccount,
  doctorFormSchema,
  getDoctorFormDefaults,
  listCurrencies,
  type DoctorFormValues,
} from '../../components/profile/doctorForm';
import { PhotoField } from '../../components/profile/PhotoField';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useSaveDoctorAccount } from '../../hooks/account/profile';
import { useCurrentUser } from '../../hooks/account/session';
import { getPhotoUri } from '../../hooks/doctors/queries';

export function DoctorFormScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const saveAccount = useSaveDoctorAccount();
  const form = useForm<DoctorFormValues>({
    resolver: yupResolver(doctorFormSchema),
    defaultValues: getDoctorFormDefaults(user),
  });
  const { control } = form;

  async function confirmSave({ name, specialty }: DoctorFormValues) {
    const doctor = user.doctor_profile;
    if (!doctor?.verified || (name === doctor.name && specialty === doctor.specialty)) {
      return true;
    }
    return requestConfirmation({
      title: t('profile.reverify.title'),
      message: t('profile.reverify.message'),
      confirmLabel: t('profile.reverify.confirm'),
    });
  }

  return (
    <ProfileForm
      form={form}
      confirmSave={confirmSave}
      onSave={(values) => saveAccount.mutateAsync(convertToDoctorAccount(values))}
    >
      <Card>
        <PhotoField control={control} savedPhotoUri={getPhotoUri(user.doctor_profile)} />
        <TextField
          control={control}
          name="name"
          label={t('profile.name')}
          hint={t('profile.doctorNameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="specialty"
          label={t('profile.specialty')}
          options={listSpecialtyOptions()}
        />
        <TextField
          control={control}
          name="bio"
          label={t('profile.bio')}
          placeholder={t('profile.bioPlaceholder')}
          isOptional
          multiline
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="clinic_name"
          label={t('profile.clinicName')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="address"
          label={t('profile.address')}
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <ClinicPositionFields control={control} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="fee"
          label={t('profile.fee')}
          isOptional
          inputMode="numeric"
          maxLength={9}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('profile.currency')}
          options={listCurrencies(user).map((value) => ({ value, label: value }))}
        />
      </Card>
    </ProfileForm>
  );
}
