// Static content that a screen reader treats as one stop with one label.
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { getActionProps, type Action } from './actions';

interface AccessibleGroupProps {
  /** Without it, the screen reader reads the text inside. */
  label?: string;
  children: ReactNode;
  actions?: Action[];
  hasAutoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AccessibleGroup({
  label,
  children,
  actions,
  hasAutoFocus,
  style,
}: AccessibleGroupProps): ReactElement {
  const ref = useAutoFocus(hasAutoFocus);
  return (
    <View
      ref={ref}
      accessible
      role="group"
      accessibilityLabel={label}
      {...getActionProps(actions)}
      style={style}
    >
      {children}
    </View>
  );
}
