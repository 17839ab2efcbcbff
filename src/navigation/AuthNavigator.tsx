import { LoginCodeScreen } from '../screens/auth/LoginCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="LoginCode" component={LoginCodeScreen} />
    </Stack.Navigator>
  );
}
