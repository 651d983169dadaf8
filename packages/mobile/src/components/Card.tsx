// A rounded card of rows with dividers between them.
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface CardProps {
  /** A heading above the card. */
  title?: string;
  children: ReactNode;
}

interface CardCellProps {
  index: number;
  cellCount: number;
  children: ReactNode;
}

/** One row's share of a card, so that a virtualised list can draw one too. */
export function CardCell({
  index,
  cellCount,
  children,
}: CardCellProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === cellCount - 1 && styles.lastCell,
        {
          backgroundColor: palette.card,
          borderColor: palette.divider,
          boxShadow: `0 3px 6px ${palette.shadow}`,
        },
      ]}
    >
      {children}
    </View>
  );
}

function CardHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText
      variant="detailStrong"
      color="secondaryText"
      isHeading
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

export function Card({ title, children }: CardProps): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.section}>
      {title !== undefined && <CardHeading title={title} />}
      <View>
        {rows.map((row, index) => (
          <CardCell key={row.key} index={index} cellCount={rows.length}>
            {row}
          </CardCell>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s },
  heading: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  cell: { borderWidth: 1, borderTopWidth: 0 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.l,
    borderTopRightRadius: RADII.l,
  },
  lastCell: {
    borderBottomLeftRadius: RADII.l,
    borderBottomRightRadius: RADII.l,
  },
});
