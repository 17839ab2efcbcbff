import { createNavigationContainerRef } from '@react-navigation/native';
import type { ScreenParams } from './types';

export const navigationRef = createNavigationContainerRef<ScreenParams>();
