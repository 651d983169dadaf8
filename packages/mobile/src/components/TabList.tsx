// The container of a set of tabs, so that screen readers say "2 of 5".
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has a trait for 'tabbar' only, and Android rejects that role.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabList(
  props: Pick<ViewProps, 'children' | 'style'>
): ReactElement {
  // A flattened view would not be the native parent of its tabs.
  return (
    <View collapsable={false} accessibilityRole={TAB_LIST_ROLE} {...props} />
  );
}
