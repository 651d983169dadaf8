// The filled, outlined text input that form fields and the search field share.
import { joinSentences } from '@noonward/shared';
import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { FocusScopeContext } from '../context/FocusScopeContext';
import { usePalette } from '../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, SPACING, TYPE_SCALE } from '../theme/tokens';

export interface InputBoxProps extends Omit<
  TextInputProps,
  'style' | 'onFocus'
> {
  label: string;
  hint: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput | null>;
}

export function InputBox({
  label,
  hint,
  isInvalid,
  leading,
  trailing,
  ref,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const focusScope = useContext(FocusScopeContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    []
  );
  // TalkBack reads the text or placeholder in place of the label, except in a password field.
  const isLabelMasked =
    Platform.OS === 'android' &&
    !inputProps.secureTextEntry &&
    Boolean(inputProps.value || inputProps.placeholder);
  const validBorderColor = isFocused ? palette.action : palette.outline;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: palette.fill,
          borderColor: isInvalid ? palette.danger : validBorderColor,
        },
      ]}
    >
      {leading}
      <TextInput
        {...inputProps}
        ref={inputRef}
        accessibilityLabel={label}
        accessibilityHint={isLabelMasked ? joinSentences(label, hint) : hint}
        placeholderTextColor={palette.secondaryText}
        onFocus={() => {
          setIsFocused(true);
          focusScope?.reportInteraction(inputRef);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: palette.text }]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.xs,
    borderRadius: RADII.l,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 56,
    paddingHorizontal: 0,
    paddingVertical: SPACING.s,
    fontSize: TYPE_SCALE.body.fontSize,
  },
});
