import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../utils/localTime';

export type TabParams = {
  DoctorsTab: undefined;
  HealthTab: undefined;
  VisitsTab: undefined;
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
  PatientList: undefined;
  Visits: undefined;
  Schedule: undefined;
  Account: undefined;
  EditProfile: undefined;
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
