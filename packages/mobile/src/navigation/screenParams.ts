// The names and params of every tab and screen.
import type { Category, Place } from '@noonward/shared';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ChoiceSettingName =
  | 'verbosity'
  | 'directionStyle'
  | 'units'
  | 'walkSpeedMps'
  | 'defaultView'
  | 'exploreRadiusM'
  | 'appearance';

export interface AccountFormParams {
  /** Saved once the user has signed in. */
  placeToSave?: Place;
  email?: string;
}

/** A screen can open those of its own tab's stack and those of the root stack. */
export type ScreenParams = {
  // The root stack, above the tabs.
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Guidance: undefined;
  Account: undefined;
  CreateAccount: AccountFormParams | undefined;
  SignIn: AccountFormParams | undefined;
  ResetPassword: AccountFormParams | undefined;
  ResetCode: AccountFormParams & { email: string };
  RenamePlace: { id: string; label: string };

  // In the Navigate, Explore and My Places stacks.
  RoutePreview: { place: Place };

  Navigate: undefined;
  Results: { text: string; isDictated: boolean };

  Explore: undefined;
  CategoryPlaces: { category: Category };
  PlaceDetail: { place: Place };

  MyPlaces: undefined;

  Device: undefined;
  CallsAndMessages: undefined;
  FirmwareUpdate: undefined;

  Settings: undefined;
  SettingChoice: { name: ChoiceSettingName };
};

export type TabParams = {
  NavigateTab: undefined;
  ExploreTab: undefined;
  MyPlacesTab: undefined;
  DeviceTab: undefined;
  SettingsTab: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;
