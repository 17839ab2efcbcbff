import { UndoBars } from '../components/booking/UndoBars';
import { useAccountRefresh } from '../hooks/account';
import { useCurrentUser } from '../hooks/session';
import { DoctorFormScreen } from '../screens/doctor/DoctorFormScreen';
import { PatientFormScreen } from '../screens/patient/PatientFormScreen';
import { DoctorProfileScreen } from '../screens/shared/DoctorProfileScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, STACK_OPTIONS } from './Stack';

/** The tabs, and above them the screens that open from more than one tab. */
export function MainNavigator() {
  const isDoctor = useCurrentUser().role === 'doctor';
  useAccountRefresh();

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="DoctorProfile" component={DoctorProfileScreen} />
        <Stack.Screen
          name="EditProfile"
          component={isDoctor ? DoctorFormScreen : PatientFormScreen}
        />
      </Stack.Navigator>
      <UndoBars />
    </>
  );
}
