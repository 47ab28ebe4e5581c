import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';

export interface ItemListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** New items at the top become visible; by default FlashList would keep them out of view. */
const SCROLL_POSITION_BEHAVIOR = { disabled: true };

function getItemId(item: { id: string }): string {
  return item.id;
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list with the screen's margins. */
export function ItemList<Item extends { id: string }>(props: ItemListProps<Item>) {
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <FlashList
      tabIndex={0}
      keyExtractor={getItemId}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={SCROLL_POSITION_BEHAVIOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.md },
  separator: { height: spacing.md },
});
