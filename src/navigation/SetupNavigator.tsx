import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { DoctorFormScreen } from '../screens/doctor/DoctorFormScreen';
import { PatientFormScreen } from '../screens/patient/PatientFormScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function SetupNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <Stack.Screen name="PatientSetup" component={PatientFormScreen} />
      <Stack.Screen name="DoctorSetup" component={DoctorFormScreen} />
    </Stack.Navigator>
  );
}
