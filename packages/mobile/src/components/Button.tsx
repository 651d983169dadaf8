// A full-width text button: filled for the screen's main action, else outlined.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { RADII, SPACING, type ColorName } from '../theme/tokens';
import type { Action } from './actions';
import { AppText } from './AppText';
import { Control } from './Control';
import { Icon } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers. It must start with `label`. */
  spokenLabel?: string;
  /** Defaults to true for the primary variant. */
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  hasAutoFocus?: boolean;
}

interface ButtonColors {
  content: ColorName;
  border: ColorName;
  isFilled: boolean;
}

const BUTTON_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { content: 'onAction', border: 'action', isFilled: true },
  secondary: { content: 'action', border: 'action', isFilled: false },
  danger: { content: 'danger', border: 'danger', isFilled: false },
  disabled: { content: 'secondaryText', border: 'fill', isFilled: true },
};

export function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  isLarge = variant === 'primary',
  isBusy,
  isDisabled,
  ...controlProps
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { content, border, isFilled } =
    BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Control
      {...controlProps}
      label={spokenLabel}
      role="button"
      state={{ busy: isBusy, disabled: isDisabled }}
      style={[
        styles.button,
        isLarge && styles.large,
        { borderColor: palette[border] },
        isFilled && { backgroundColor: palette[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} color={content} />}
      <AppText
        variant={isLarge ? 'subheading' : 'bodyStrong'}
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.l,
    borderWidth: 2,
  },
  large: { minHeight: 68 },
});
