import { useCurrentRole } from '../../hooks/account/session';
import { PatientListScreen } from '../../screens/doctor/PatientListScreen';
import { HealthScreen } from '../../screens/patient/HealthScreen';
import { Stack, STACK_OPTIONS } from '../Stack';

export function HealthStack() {
  const isDoctor = useCurrentRole() === 'doctor';
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isDoctor ? (
        <Stack.Screen name="PatientList" component={PatientListScreen} />
      ) : (
        <Stack.Screen name="Health" component={HealthScreen} />
      )}
    </Stack.Navigator>
  );
}
