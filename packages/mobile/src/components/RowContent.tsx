// The layout that every kind of row shares: icon, text, value and accessory.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconCircle } from './Icon';

export interface RowContentProps {
  title: string;
  detail?: string;
  /** A bold last line, such as a distance and direction. */
  emphasis?: string;
  /** Shown at the end of the row, such as a setting's current choice. */
  value?: string;
  icon?: LucideIcon;
  /** A picture in place of `icon`. */
  leading?: ReactNode;
}

export function RowContent({
  title,
  detail,
  emphasis,
  value,
  icon,
  leading,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = Boolean(value) && (
    <AppText color="secondaryText">{value}</AppText>
  );
  return (
    <View style={styles.row}>
      {!isLargeText && (icon ? <IconCircle icon={icon} /> : leading)}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
        {Boolean(emphasis) && (
          <AppText variant="detailStrong">{emphasis}</AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.m,
    paddingVertical: SPACING.s,
  },
  text: { flex: 1, minWidth: '40%' },
});
