import { DoctorProfileScreen } from '../../screens/shared/DoctorProfileScreen';
import { DoctorSearchScreen } from '../../screens/shared/DoctorSearchScreen';
import { Stack, STACK_OPTIONS } from '../Stack';

export function DoctorsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DoctorSearch" component={DoctorSearchScreen} />
      <Stack.Screen name="DoctorProfile" component={DoctorProfileScreen} />
    </Stack.Navigator>
  );
}
