// The stack navigator that the root and every tab use.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ScreenParams } from './screenParams';

export const Stack = createNativeStackNavigator<ScreenParams>();

// Screens draw their own header: the built-in back control has no hint.
export const SCREEN_OPTIONS = { headerShown: false };
