import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/metrics';

/** Filtering replaces the data, so the list must not stay anchored to a previously visible row. */
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * The length of the rows mounted beyond each edge. Every search result renders them again, so a
 * list has few of them until it is first scrolled.
 */
const INITIAL_DRAW_DISTANCE = 60;
const SCROLLED_DRAW_DISTANCE = 250;

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list with the screen margin and the app's keyboard behaviour. */
export function VirtualList<Item>({
  contentContainerStyle,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={hasScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={hasScrolled ? undefined : () => setHasScrolled(true)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
