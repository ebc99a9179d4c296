import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Separator } from './Card';
import { ListCell } from './ListCell';
import { columnStyle } from './Screen';
import { useColorStyles } from './theme/colorStyles';
import { radii, spacing } from './theme/tokens';

// Rows beyond the viewport delay the list's first frame and each search keystroke, so only a list
// that has been scrolled draws several. FlashList draws twice the distance, shared by both ends.
const INITIAL_DRAW_DISTANCE = 20;
const SCROLLING_DRAW_DISTANCE = 150;

/** FlashList's default draws the first rows two at a time, with a layout pass for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

export interface GroupedListHandle {
  scrollToTop: () => void;
}

export interface GroupedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same key share one card. Without it, all items do. */
  getSectionKey?: (item: Item) => string;
  renderSectionHeader?: (firstItem: Item, isFirstSection: boolean) => ReactElement;
  /** Scrolls with the items, above them. */
  header?: ReactElement;
  /** Scrolls with the items, below them. */
  footer?: ReactElement | null;
  onEndReached?: () => void;
  ref?: Ref<GroupedListHandle>;
}

type Entry<Item> =
  | { type: 'header'; key: string; item: Item; isFirst: boolean }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualised list that looks like a column of cards. */
export function GroupedList<Item extends { id: string }>(
  props: GroupedListProps<Item>,
): ReactElement {
  const {
    items,
    renderItem,
    getSectionKey,
    renderSectionHeader,
    header,
    footer,
    onEndReached,
    ref,
  } = props;
  const { background } = useColorStyles();
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => buildEntries(items, getSectionKey), [items, getSectionKey]);

  const [hasScrolled, setHasScrolled] = useState(false);

  const list = useRef<FlashListRef<Entry<Item>>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop() {
      if (!list.current || list.current.getAbsoluteLastScrollOffset() === 0) return;
      list.current.scrollToOffset({ offset: 0, animated: false });
    },
  }));

  const renderEntry = useCallback(
    ({ item: entry }: { item: Entry<Item> }): ReactElement =>
      entry.type === 'header' ? (
        <View style={!entry.isFirst && styles.laterHeader}>
          {renderSectionHeader?.(entry.item, entry.isFirst)}
        </View>
      ) : (
        <View
          style={[
            styles.item,
            background.surface,
            entry.isFirst && styles.firstItem,
            entry.isLast && styles.lastItem,
          ]}
        >
          {renderItem(entry.item)}
          {/* FlashList ignores a 1-point change of height, as when a first row becomes a later one. */}
          {!entry.isFirst && <Separator isOverlay />}
        </View>
      ),
    [renderItem, renderSectionHeader, background],
  );

  return (
    <FlashList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={[columnStyle, { paddingBottom: spacing.xxxl + insets.bottom }]}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      overrideProps={OVERRIDE_PROPS}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // A record that sorts first must become visible, not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function buildEntries<Item extends { id: string }>(
  items: readonly Item[],
  getSectionKey: ((item: Item) => string) | undefined,
): Entry<Item>[] {
  const sectionKeys = items.map((item) => getSectionKey?.(item) ?? '');
  return items.flatMap((item, index): Entry<Item>[] => {
    const isFirst = sectionKeys[index] !== sectionKeys[index - 1];
    const isLast = sectionKeys[index] !== sectionKeys[index + 1];
    const itemEntry = { type: 'item', key: item.id, item, isFirst, isLast } as const;
    if (!isFirst || !getSectionKey) return [itemEntry];
    return [{ type: 'header', key: `header:${item.id}`, item, isFirst: index === 0 }, itemEntry];
  });
}

const styles = StyleSheet.create({
  laterHeader: { paddingTop: spacing.sm },
  item: { overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
