// A button that shows only an icon.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  type AccessibilityState,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII, type ColorName } from '../theme/tokens';
import type { Action } from './actions';
import { Control } from './Control';
import { Icon } from './Icon';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  state?: AccessibilityState;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  color,
  style,
  ...controlProps
}: IconButtonProps): ReactElement {
  return (
    <Control {...controlProps} role="button" style={[styles.button, style]}>
      <Icon icon={icon} color={color} />
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.m,
  },
});
