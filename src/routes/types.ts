import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Metric } from '../types/api';

export type AuthStackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ServerAddress: undefined;
};

export type TabParams = {
  Home: undefined;
  Statistics: { deviceId?: string; metric?: Metric } | undefined;
  Protection: undefined;
  Alerts: undefined;
  Me: undefined;
};

/** A screen with a `deviceId` closes when that device is removed. */
export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddDevice: { homeId?: string } | undefined;
  DeviceDetail: { deviceId: string };
  EditDevice: { deviceId: string };
  Activity: { deviceId: string };
  AlarmLimits: { deviceId: string };
  Share: { deviceId: string };
  Consumables: { deviceId: string };
  Shop: { url: string; title: string };
  Weather: { homeId: string };
  HomeLocation: { homeId: string };
  Homes: undefined;
  HomeSettings: { homeId: string };
  Groups: undefined;
  GroupEditor: { homeId: string; groupId?: string };
  Scenarios: undefined;
  ScenarioEditor: { homeId: string; scenarioId?: string; templateId?: string };
  Profile: undefined;
  AccountSecurity: undefined;
};

export type AuthStackProps<Name extends keyof AuthStackParams> =
  NativeStackScreenProps<AuthStackParams, Name>;

export type MainStackProps<Name extends keyof MainStackParams> =
  NativeStackScreenProps<MainStackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  MainStackProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParams {}
  }
}
