// Adds a "more" button to a row, which shows the row's actions beneath it.
import { joinClauses } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import type { Action } from './actions';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';

export interface RowAction extends Action {
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface RowActionsProps {
  /** What the actions apply to. It completes their screen-reader labels. */
  subject: string;
  actions: RowAction[];
  children: ReactNode;
}

export function RowActions({
  subject,
  actions,
  children,
}: RowActionsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const actionNames = joinClauses(...actions.map(({ label }) => label));
  return (
    <>
      <View style={styles.header}>
        <View style={styles.row}>{children}</View>
        <IconButton
          icon={isExpanded ? ChevronUp : Ellipsis}
          color="secondaryText"
          label={`More actions for ${subject}`}
          hint={`${isExpanded ? 'Hides' : 'Shows'} ${actionNames}`}
          state={{ expanded: isExpanded }}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View style={styles.actions}>
          <ButtonRow>
            {actions.map(({ isDestructive, ...action }) => (
              <Button
                key={action.label}
                {...action}
                spokenLabel={joinClauses(action.label, subject)}
                variant={isDestructive ? 'danger' : 'secondary'}
              />
            ))}
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
  actions: { padding: SPACING.m, paddingTop: SPACING.xs },
});
