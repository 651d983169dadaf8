// The frame of a screen that ends in a long list, drawn as one virtualised card.
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRuntime } from '../hooks/useRuntime';
import { SPACING } from '../theme/tokens';
import { CardCell } from './Card';
import { FrameShell, type FrameProps } from './FrameShell';

interface ListFrameProps<Item> extends FrameProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
}

// The default batch of ten rows takes more than a frame to render.
const ROWS_PER_BATCH = 4;

/** `children` go above the list, and fill the screen while there are no items. */
export function ListFrame<Item>({
  items,
  getKey,
  renderItem,
  children,
  ...frameProps
}: ListFrameProps<Item>): ReactElement {
  const { screenReader } = useRuntime().devices;
  const isEmpty = items.length === 0;
  return (
    <FrameShell
      {...frameProps}
      // A screen reader would reach a fixed footer only after every row.
      prefersInlineFooter={screenReader.getKind() !== 'none'}
      hasFooterDivider={!isEmpty}
      renderBody={(inlineHeader, inlineFooter) => (
        <FlatList
          focusable
          data={items}
          keyExtractor={getKey}
          maxToRenderPerBatch={ROWS_PER_BATCH}
          renderItem={({ item, index }) => (
            <CardCell index={index} cellCount={items.length}>
              {renderItem(item, index)}
            </CardCell>
          )}
          ListHeaderComponent={
            <View style={[styles.header, isEmpty && styles.grow]}>
              {inlineHeader}
              {children}
              {inlineFooter}
            </View>
          }
          ListHeaderComponentStyle={isEmpty ? styles.grow : styles.headerGap}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, styles.content]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { padding: SPACING.l, paddingTop: 0 },
  header: { gap: SPACING.m },
  headerGap: { marginBottom: SPACING.m },
});
