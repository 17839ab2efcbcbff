import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconText } from '../../components/common/IconText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { MultipleChoiceField } from '../../components/forms/MultipleChoiceField';
import { TextField } from '../../components/forms/TextField';
import {
  COMMON_CONDITIONS,
  convertToUserChanges,
  getPatientFormDefaults,
  patientFormSchema,
  type PatientFormValues,
} from '../../components/profile/patientForm';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { useUpdateAccount } from '../../hooks/account/profile';
import { useCurrentUser } from '../../hooks/account/session';
import { sexValues } from '../../services/schema.generated';
import { listUnitsOptions } from '../../utils/glucoseUnits';

export function PatientFormScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const form = useForm<PatientFormValues>({
    resolver: yupResolver(patientFormSchema),
    defaultValues: getPatientFormDefaults(user),
  });
  const { control } = form;

  return (
    <ProfileForm
      form={form}
      onSave={(values) => updateAccount.mutateAsync(convertToUserChanges(values))}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('birth_year')}
        />
        <TextField
          control={control}
          name="birth_year"
          label={t('profile.birthYear')}
          inputMode="numeric"
          autoComplete="birthdate-year"
          maxLength={4}
        />
        <ChoiceField
          control={control}
          name="sex"
          label={t('profile.sex')}
          options={sexValues.map((value) => ({ value, label: t(`profile.sexes.${value}`) }))}
        />
        {user.role === null && (
          <ChoiceField
            control={control}
            name="units"
            label={t('account.units')}
            hint={t('profile.unitsHint')}
            options={listUnitsOptions()}
          />
        )}
      </Card>
      <Card>
        <MultipleChoiceField
          control={control}
          name="commonConditions"
          label={t('profile.conditions')}
          isOptional
          options={COMMON_CONDITIONS.map((value) => ({ value, label: value }))}
        />
        <TextField
          control={control}
          name="conditions"
          label={t('profile.otherConditions')}
          hint={t('profile.otherConditionsHint')}
          isOptional
        />
      </Card>
      <IconText icon="lock-closed-outline">{t('profile.patientPrivacy')}</IconText>
    </ProfileForm>
  );
}
