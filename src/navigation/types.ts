import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Reading, ReadingKind } from '../services/schema.generated';
import type { LocalDate } from '../utils/localTime';

export type TabParams = {
  DoctorsTab: undefined;
  HealthTab: undefined;
  AppointmentsTab: undefined;
  AccountTab: undefined;
};

/** The parameters of every stack screen. */
export type ScreenParams = {
  SignIn: undefined;
  LoginCode: { email: string };
  RoleChoice: undefined;
  PatientSetup: undefined;
  DoctorSetup: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  DoctorSearch: undefined;
  DoctorProfile: { doctorId: string; date?: LocalDate; distanceKm?: number };
  Health: undefined;
  /** Without `patientId`, these two show the signed-in user's own readings. */
  ReadingHistory: { patientId?: string } | undefined;
  ReadingDetail: { readingId: string; patientId?: string };
  /** Edits `reading`, or adds a reading of `kind`. */
  ReadingForm: { kind?: ReadingKind; reading?: Reading } | undefined;
  Devices: { startSync?: boolean } | undefined;
  Import: undefined;
  Sharing: undefined;
  Invite: undefined;
  AcceptInvite: undefined;
  SharedWithMe: undefined;
  SharedPatient: { patientId: string };
  PatientList: undefined;
  Appointments: undefined;
  Schedule: undefined;
  AppointmentDetail: { appointmentId: string };
  Reschedule: { appointmentId: string; doctorId: string };
  RateAppointment: { appointmentId: string };
  Availability: undefined;
  AddSlots: { date?: LocalDate } | undefined;
  AddAbsence: { date?: LocalDate } | undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Account: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
