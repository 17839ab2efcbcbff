import { useCurrentRole } from '../../hooks/session';
import { AllVisitsScreen } from '../../screens/doctor/AllVisitsScreen';
import { ScheduleScreen } from '../../screens/doctor/ScheduleScreen';
import { VisitsScreen } from '../../screens/patient/VisitsScreen';
import { Stack, STACK_OPTIONS } from '../Stack';

export function VisitsStack() {
  const isDoctor = useCurrentRole() === 'doctor';
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isDoctor && <Stack.Screen name="Schedule" component={ScheduleScreen} />}
      <Stack.Screen name="Visits" component={isDoctor ? AllVisitsScreen : VisitsScreen} />
    </Stack.Navigator>
  );
}
