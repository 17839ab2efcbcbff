import { t } from 'i18next';
import type { DefaultValues } from 'react-hook-form';
import { array, object, string, type InferType } from 'yup';
import {
  sexValues,
  unitsValues,
  type User,
  type UserChanges,
} from '../../services/schema.generated';
import { getRegionUnits } from '../../utils/glucoseUnits';
import { phoneLocale } from '../../utils/locale';

/** Offered as chips. Any other condition is typed. */
export const COMMON_CONDITIONS: readonly string[] = t('profile.commonConditions', {
  returnObjects: true,
});

export const patientFormSchema = object({
  name: string().trim().required(t('profile.nameRequired')),
  birth_year: string()
    .trim()
    .defined()
    .matches(/^\d{4}$/, t('profile.birthYearRequired')),
  sex: string().oneOf(sexValues).required(t('profile.sexRequired')),
  commonConditions: array(string().defined()).defined(),
  conditions: string().defined(),
  units: string().oneOf(unitsValues).required(),
});

export type PatientFormValues = InferType<typeof patientFormSchema>;

export function getPatientFormDefaults(user: User): DefaultValues<PatientFormValues> {
  const isCommon = (condition: string) => COMMON_CONDITIONS.includes(condition);
  return {
    name: user.name,
    birth_year: user.birth_year?.toString() ?? '',
    sex: user.sex ?? undefined,
    commonConditions: user.conditions.filter(isCommon),
    conditions: user.conditions.filter((condition) => !isCommon(condition)).join(', '),
    units: user.role === null ? getRegionUnits(phoneLocale.regionCode) : user.units,
  };
}

export function convertToUserChanges(values: PatientFormValues): UserChanges {
  const typedConditions = values.conditions.split(',').map((condition) => condition.trim());
  return {
    role: 'patient',
    name: values.name,
    birth_year: Number(values.birth_year),
    sex: values.sex,
    conditions: [...new Set([...values.commonConditions, ...typedConditions])].filter(Boolean),
    units: values.units,
  };
}
