// Returns the enclosing screen's navigation object, typed with the app's routes.
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams } from '../navigation/screenParams';

type ScreenNavigation = NativeStackNavigationProp<ScreenParams>;

export function useScreenNavigation(): ScreenNavigation {
  return useNavigation<ScreenNavigation>();
}
