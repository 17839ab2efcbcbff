import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ScreenParams } from './types';

export const Stack = createNativeStackNavigator<ScreenParams>();

/** Each screen renders its own header. */
export const STACK_OPTIONS = { headerShown: false };
