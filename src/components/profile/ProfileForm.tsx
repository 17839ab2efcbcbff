import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../utils/toast';
import { FormScreen } from '../forms/FormScreen';

interface ProfileFormProps<Fields extends FieldValues, Values> {
  form: UseFormReturn<Fields, unknown, Values>;
  /** Resolves to whether saving may go ahead. */
  confirmSave?: (values: Values) => Promise<boolean>;
  onSave: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** The frame of both profile forms, for setup and for editing. After setup, Home opens by itself. */
export function ProfileForm<Fields extends FieldValues, Values>({
  form,
  confirmSave,
  onSave,
  children,
}: ProfileFormProps<Fields, Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useRoute().name === 'EditProfile' ? 'edit' : 'setup';

  async function handleSubmit(values: Values) {
    if (confirmSave && !(await confirmSave(values))) {
      return;
    }
    await onSave(values);
    if (mode === 'edit') {
      showToast({ tone: 'success', title: t('profile.saved') });
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(`profile.${mode}.title`)}
      submitLabel={t(`profile.${mode}.submit`)}
      form={form}
      onSubmit={handleSubmit}
    >
      {children}
    </FormScreen>
  );
}
