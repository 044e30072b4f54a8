import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type TabParams = {
  Today: undefined;
  Memorized: undefined;
  Progress: undefined;
  Coach: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  SignIn: undefined;
  Code: { email: string };
  Restore: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Reader: { page: number };
  ExtraPage: undefined;
  Prayer: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
  EditPages: { juz: number };
  LogPages: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

export function useRootNavigation() {
  return useNavigation<StackNavigationProp<RootStackParams>>();
}
