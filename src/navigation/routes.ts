import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Solve: undefined;
  Practice: undefined;
  Progress: undefined;
  History: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type StackSceneProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type AppNavigation = NativeStackNavigationProp<StackParams>;

/** Actions that a tab does not handle bubble up to the stack. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
