import { AccountScreen } from '../../screens/shared/AccountScreen';
import { Stack, STACK_OPTIONS } from '../Stack';

export function AccountStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
