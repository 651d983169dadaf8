// A row of a card: one screen-reader stop, read as one sentence. With `onPress`
// it is a button.
import { joinClauses } from '@noonward/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AccessibleGroup } from './AccessibleGroup';
import { Control } from './Control';
import { Icon } from './Icon';
import { RowActions, type RowAction } from './RowActions';
import { RowContent, type RowContentProps } from './RowContent';

interface RowBaseProps extends RowContentProps {
  /** Replaces the visible text for screen readers. It must start with `title`. */
  spokenLabel?: string;
  /** Shown as buttons under the row, and offered as screen-reader actions. */
  actions?: RowAction[];
  hasAutoFocus?: boolean;
}

type RowProps = RowBaseProps &
  (
    | { onPress: () => void; hint: string }
    | { onPress?: undefined; hint?: undefined }
  );

export function Row({
  spokenLabel,
  actions,
  hasAutoFocus,
  onPress,
  hint,
  ...content
}: RowProps): ReactElement {
  const { title, detail, emphasis, value } = content;
  const stopProps = {
    label: spokenLabel ?? joinClauses(title, detail, emphasis, value),
    actions,
    hasAutoFocus,
  };
  const row = onPress ? (
    <Control {...stopProps} role="button" hint={hint} onPress={onPress}>
      <RowContent {...content}>
        {!actions && <Icon icon={ChevronRight} color="secondaryText" />}
      </RowContent>
    </Control>
  ) : (
    <AccessibleGroup {...stopProps}>
      <RowContent {...content} />
    </AccessibleGroup>
  );
  if (!actions) return row;
  return (
    <RowActions subject={title} actions={actions}>
      {row}
    </RowActions>
  );
}
