// Buttons side by side. They wrap to their own lines when the labels need it.
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child !== null && <View style={styles.cell}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.m },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
