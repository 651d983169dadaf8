// A row that changes a number in steps, with minus and plus buttons.
import type { NumberRange } from '@noonward/shared';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../theme/tokens';
import { AccessibleGroup } from './AccessibleGroup';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperRowProps {
  label: string;
  hint: string;
  value: number;
  range: NumberRange;
  step: number;
  /** The value as shown, such as "2 m". */
  valueText?: string;
  /** The value as read out, such as "2 metres". */
  spokenValue?: string;
  onChange: (value: number) => void;
}

// Removes the binary rounding error of steps such as 0.1.
const DECIMAL_PLACE_COUNT = 3;

export function StepperRow({
  label,
  hint,
  value,
  range,
  step,
  valueText = String(value),
  spokenValue = valueText,
  onChange,
}: StepperRowProps): ReactElement {
  const palette = usePalette();

  function renderButton(change: number): ReactElement {
    const stepped = Number((value + change).toFixed(DECIMAL_PLACE_COUNT));
    const nextValue = Math.min(range.max, Math.max(range.min, stepped));
    const isAtLimit = nextValue === value;
    return (
      <IconButton
        icon={change < 0 ? Minus : Plus}
        color={isAtLimit ? 'outline' : 'action'}
        // Screen readers read a focused button's label again when it changes.
        label={`${change < 0 ? 'Decrease' : 'Increase'} ${label}, now ${spokenValue}`}
        hint={hint}
        state={{ disabled: isAtLimit }}
        onPress={() => onChange(nextValue)}
        style={{ backgroundColor: palette.fill }}
      />
    );
  }

  return (
    <View style={styles.row}>
      <AccessibleGroup label={`${label}, ${spokenValue}`} style={styles.label}>
        <AppText variant="bodyStrong">{label}</AppText>
      </AccessibleGroup>
      <View style={styles.stepper}>
        {renderButton(-step)}
        <View aria-hidden style={styles.value}>
          <AppText variant="bodyStrong" isCentered>
            {valueText}
          </AppText>
        </View>
        {renderButton(step)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.s,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.m,
    paddingVertical: SPACING.s,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  value: { minWidth: 44, flexShrink: 1 },
});
