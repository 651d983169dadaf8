// The stack inside each tab. Route Preview is in every stack that leads to it,
// so that Back returns to where the place was chosen.
import type { ReactElement } from 'react';
import { CallsAndMessagesScreen } from '../screens/device/CallsAndMessagesScreen';
import { DeviceScreen } from '../screens/device/DeviceScreen';
import { FirmwareUpdateScreen } from '../screens/device/FirmwareUpdateScreen';
import { CategoryPlacesScreen } from '../screens/explore/CategoryPlacesScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { PlaceDetailScreen } from '../screens/explore/PlaceDetailScreen';
import { NavigateScreen } from '../screens/navigate/NavigateScreen';
import { ResultsScreen } from '../screens/navigate/ResultsScreen';
import { RoutePreviewScreen } from '../screens/navigate/RoutePreviewScreen';
import { MyPlacesScreen } from '../screens/places/MyPlacesScreen';
import { SettingChoiceScreen } from '../screens/settings/SettingChoiceScreen';
import { SettingsListScreen } from '../screens/settings/SettingsListScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

export function NavigateStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Navigate" component={NavigateScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
    </Stack.Navigator>
  );
}

export function ExploreStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Explore" component={ExploreScreen} />
      <Stack.Screen name="CategoryPlaces" component={CategoryPlacesScreen} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
    </Stack.Navigator>
  );
}

export function MyPlacesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="MyPlaces" component={MyPlacesScreen} />
      <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
    </Stack.Navigator>
  );
}

export function DeviceStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Device" component={DeviceScreen} />
      <Stack.Screen name="FirmwareUpdate" component={FirmwareUpdateScreen} />
      <Stack.Screen
        name="CallsAndMessages"
        component={CallsAndMessagesScreen}
      />
    </Stack.Navigator>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsListScreen} />
      <Stack.Screen name="SettingChoice" component={SettingChoiceScreen} />
    </Stack.Navigator>
  );
}
