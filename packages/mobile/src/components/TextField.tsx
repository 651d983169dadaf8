// A labelled form field with its error beneath. A password field can be revealed.
import { joinSentences } from '@noonward/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<
  InputBoxProps,
  'isInvalid' | 'leading' | 'trailing'
> {
  /** Screen readers read it with the label whenever the field gets focus. */
  error?: string;
}

export function TextField({
  label,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.caption}>
        <AppText variant="detailStrong" color="secondaryText">
          {label}
        </AppText>
      </View>
      <InputBox
        {...inputProps}
        label={error ? joinSentences(label, error) : label}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              hint="Changes whether the password can be seen and read out"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {Boolean(error) && (
        <View style={styles.caption}>
          <Icon icon={CircleAlert} color="danger" size="s" />
          <AppText variant="detailStrong" color="danger">
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.s },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.xs,
  },
});
