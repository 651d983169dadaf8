// The base of every pressable: a label, a role, a hint and a 48 pt target.
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type AccessibilityState,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { FocusScopeContext } from '../context/FocusScopeContext';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { getActionProps, type Action } from './actions';

interface ControlProps extends Action {
  role: 'button' | 'radio' | 'switch' | 'tab';
  children: ReactNode;
  state?: AccessibilityState;
  /** Offered in the screen reader's actions menu. */
  actions?: Action[];
  hasAutoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Control({
  label,
  role,
  hint,
  onPress,
  children,
  state,
  actions,
  hasAutoFocus,
  style,
}: ControlProps): ReactElement {
  const focusScope = useContext(FocusScopeContext);
  const ref = useAutoFocus(hasAutoFocus);
  // Pressable's `disabled` prop would drop keyboard focus from the control.
  const isInactive = state?.disabled || state?.busy;

  function handlePress(): void {
    if (isInactive) return;
    onPress();
    focusScope?.reportInteraction(ref);
  }

  return (
    <Pressable
      ref={ref}
      accessibilityLabel={label}
      // 'tab' has no trait on iOS, where a tab is a button inside a tab bar.
      accessibilityRole={
        role === 'tab' && Platform.OS === 'ios' ? 'button' : role
      }
      accessibilityHint={hint}
      accessibilityState={state}
      {...getActionProps(actions)}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && !isInactive && styles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
