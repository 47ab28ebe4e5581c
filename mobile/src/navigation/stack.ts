import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { StackRoutes } from './routeTypes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A form slides up but stays a card: a native iOS modal would cover the sheets and toasts. */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
