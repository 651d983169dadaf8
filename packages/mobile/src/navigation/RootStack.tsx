// The tabs, and the screens that cover them: Guidance and the forms.
import type { ReactElement } from 'react';
import type { RouteMapComponent } from '../devices/routeMap';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CreateAccountScreen } from '../screens/account/CreateAccountScreen';
import { ResetCodeScreen } from '../screens/account/ResetCodeScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { GuidanceScreen } from '../screens/navigate/guidance/GuidanceScreen';
import { RenamePlaceScreen } from '../screens/places/RenamePlaceScreen';
import { MainTabs } from './MainTabs';
import { SCREEN_OPTIONS, Stack } from './stack';

export function RootStack({
  RouteMap,
}: {
  RouteMap: RouteMapComponent;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Guidance">
        {() => <GuidanceScreen RouteMap={RouteMap} />}
      </Stack.Screen>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
      <Stack.Screen name="RenamePlace" component={RenamePlaceScreen} />
    </Stack.Navigator>
  );
}
