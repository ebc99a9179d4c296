import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Separator } from './Card';
import { ListCell } from './ListCell';
import { ContentColumn } from './Screen';
import { useColors } from './theme/colors';
import { radii, spacing } from './theme/tokens';

/** About two rows. Every row beyond the viewport is rendered again for each search keystroke. */
const DRAW_DISTANCE = 150;

export interface GroupedListHandle {
  scrollToTop: () => void;
}

export interface GroupedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Rows of one kind have the same structure, so the list can reuse one for another. */
  getRowKind?: (item: Item) => string;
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
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => buildEntries(items, getSectionKey), [items, getSectionKey]);

  const list = useRef<FlashListRef<Entry<Item>>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  function renderEntry({ item: entry }: { item: Entry<Item> }): ReactElement {
    if (entry.type === 'header') {
      return (
        <ContentColumn>
          <View style={!entry.isFirst && styles.laterHeader}>
            {renderSectionHeader?.(entry.item, entry.isFirst)}
          </View>
        </ContentColumn>
      );
    }
    return (
      <ContentColumn>
        <View
          style={[
            styles.item,
            { backgroundColor: colors.surface },
            entry.isFirst && styles.firstItem,
            entry.isLast && styles.lastItem,
          ]}
        >
          {!entry.isFirst && <Separator />}
          {renderItem(entry.item)}
        </View>
      </ContentColumn>
    );
  }

  return (
    <FlashList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) =>
        entry.type === 'item' ? (props.getRowKind?.(entry.item) ?? entry.type) : entry.type
      }
      ListHeaderComponent={header && <ContentColumn>{header}</ContentColumn>}
      ListFooterComponent={footer && <ContentColumn>{footer}</ContentColumn>}
      contentContainerStyle={{ paddingBottom: spacing.xxxl + insets.bottom }}
      drawDistance={DRAW_DISTANCE}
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
