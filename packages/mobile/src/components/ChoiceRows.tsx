// A card of options, of which one is chosen.
import { joinClauses } from '@noonward/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Control } from './Control';
import { Icon } from './Icon';
import { RowContent } from './RowContent';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers, with units in full. */
  spokenLabel?: string;
  detail?: string;
}

interface ChoiceRowsProps<Value> {
  label: string;
  hint: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRows<Value>({
  label,
  hint,
  choices,
  value,
  onChange,
}: ChoiceRowsProps<Value>): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
    >
      <Card>
        {choices.map(choice => {
          const isChosen = choice.value === value;
          return (
            <Control
              key={choice.label}
              label={joinClauses(
                choice.spokenLabel ?? choice.label,
                choice.detail
              )}
              role="radio"
              hint={hint}
              state={{ checked: isChosen }}
              onPress={() => onChange(choice.value)}
            >
              <RowContent title={choice.label} detail={choice.detail}>
                <Icon
                  icon={isChosen ? CircleCheck : Circle}
                  color={isChosen ? 'action' : 'outline'}
                />
              </RowContent>
            </Control>
          );
        })}
      </Card>
    </View>
  );
}
