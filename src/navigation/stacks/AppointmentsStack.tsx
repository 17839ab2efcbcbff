import { useCurrentRole } from '../../hooks/account/session';
import { AllAppointmentsScreen } from '../../screens/doctor/AllAppointmentsScreen';
import { ScheduleScreen } from '../../screens/doctor/ScheduleScreen';
import { AppointmentsScreen } from '../../screens/patient/AppointmentsScreen';
import { Stack, STACK_OPTIONS } from '../Stack';

export function AppointmentsStack() {
  const isDoctor = useCurrentRole() === 'doctor';
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isDoctor && <Stack.Screen name="Schedule" component={ScheduleScreen} />}
      <Stack.Screen
        name="Appointments"
        component={isDoctor ? AllAppointmentsScreen : AppointmentsScreen}
      />
    </Stack.Navigator>
  );
}
