// Something that the user can do, and its form as a screen-reader custom action.
import type { AccessibilityProps } from 'react-native';

export interface Action {
  label: string;
  hint: string;
  onPress: () => void;
}

export function getActionProps(actions: Action[] = []): AccessibilityProps {
  if (actions.length === 0) return {};
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
