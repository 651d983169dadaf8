// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SCREEN_OPTIONS } from './stack';
import { TabBar } from './TabBar';
import {
  DeviceStack,
  ExploreStack,
  MyPlacesStack,
  NavigateStack,
  SettingsStack,
} from './tabStacks';
import type { TabParams } from './screenParams';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="NavigateTab" component={NavigateStack} />
      <Tabs.Screen name="ExploreTab" component={ExploreStack} />
      <Tabs.Screen name="MyPlacesTab" component={MyPlacesStack} />
      <Tabs.Screen name="DeviceTab" component={DeviceStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
