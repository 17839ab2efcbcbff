import { t } from 'i18next';
import type { Control, DefaultValues } from 'react-hook-form';
import { mixed, object, string, type InferType } from 'yup';
import type { PickedPhoto } from '../../adapters/photoPicker';
import { specialtyValues, type User } from '../../services/schema.generated';
import type { Coordinates } from '../../utils/geography';
import { phoneLocale } from '../../utils/locale';

const PHONE_CURRENCY = phoneLocale.currencyCode ?? 'USD';
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'INR', 'JPY', 'BRL', 'MXN'];

export const doctorFormSchema = object({
  photo: mixed<PickedPhoto>().nullable().defined(),
  name: string().trim().required(t('profile.nameRequired')),
  specialty: string().oneOf(specialtyValues).required(t('profile.specialtyRequired')),
  bio: string().defined(),
  clinic_name: string().trim().required(t('profile.clinicNameRequired')),
  address: string().trim().required(t('profile.addressRequired')),
  position: mixed<Coordinates>().required(t('profile.positionRequired')),
  /** Null lets the server derive the time zone from `position`. */
  time_zone: string().nullable().defined(),
  fee: string().trim().defined().matches(/^\d*$/, t('profile.feeInvalid')),
  currency: string().defined(),
});

export type DoctorFormValues = InferType<typeof doctorFormSchema>;
export type DoctorFormControl = Control<DoctorFormValues, unknown>;

export function getDoctorFormDefaults({
  name,
  doctor_profile: doctor,
}: User): DefaultValues<DoctorFormValues> {
  return {
    photo: null,
    name,
    specialty: doctor?.specialty,
    bio: doctor?.bio ?? '',
    clinic_name: doctor?.clinic_name ?? '',
    address: doctor?.address ?? '',
    position: doctor ? { lat: doctor.lat, lng: doctor.lng } : undefined,
    time_zone: doctor?.time_zone ?? null,
    fee: doctor?.fee?.toString() ?? '',
    currency: doctor?.currency ?? PHONE_CURRENCY,
  };
}

export function listCurrencies({ doctor_profile: doctor }: User): string[] {
  return [...new Set([doctor?.currency ?? PHONE_CURRENCY, PHONE_CURRENCY, ...COMMON_CURRENCIES])];
}

export function convertToDoctorAccount(values: DoctorFormValues) {
  const { name, photo, position, time_zone, fee, ...profile } = values;
  return {
    name,
    photo: photo ?? undefined,
    profile: {
      ...profile,
      ...position,
      time_zone: time_zone ?? undefined,
      fee: fee === '' ? null : Number(fee),
    },
  };
}
