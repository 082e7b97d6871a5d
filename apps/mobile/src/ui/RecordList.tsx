import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { memo, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { Column, Divider } from './layout';
import { RADIUS, SPACE } from './tokens';
import { KEYBOARD_DISMISS_MODE } from './use-soft-keyboard';

const PAGE_SIZE = 30;
/** In points. Every row that is drawn beyond the viewport adds to the cost of a keystroke. */
const DRAW_DISTANCE = 125;
/** FlashList otherwise fills a new list two rows at a time, with a layout pass for each step. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };

/** The row limit of a list's query, which grows as the user scrolls. */
export function usePageLimit(): { limit: number; onEndReached: (itemCount: number) => void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return { limit, onEndReached: (itemCount) => itemCount >= limit && setLimit(limit * 2) };
}

interface RecordListProps<Item> extends Pick<FlashListProps<Item>, 'extraData'> {
  ref?: Ref<FlashListRef<Item>>;
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  /** True while `items` are the results of the previous search. */
  isSearching?: boolean;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items of one group share a card, under `renderGroupHeader`. */
  getGroup?: (item: Item) => string;
  renderGroupHeader?: (group: string) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  onEndReached?: (itemCount: number) => void;
}

function UnmemoizedRecordList<Item>({
  ref,
  items,
  getKey,
  renderItem,
  getGroup = () => '',
  renderGroupHeader,
  header,
  footer,
  empty,
  onEndReached,
  extraData,
}: RecordListProps<Item>) {
  function getGroupAt(index: number): string | undefined {
    const item = items?.[index];
    return item === undefined ? undefined : getGroup(item);
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const group = getGroup(item);
    const isFirst = getGroupAt(index - 1) !== group;
    const isLast = getGroupAt(index + 1) !== group;
    return (
      <Column gap="sm" style={isLast && { paddingBottom: SPACE.md }}>
        {isFirst && renderGroupHeader?.(group)}
        <View style={[{ overflow: 'hidden' }, isFirst && TOP_CORNERS, isLast && BOTTOM_CORNERS]}>
          {!isFirst && <Divider />}
          {renderItem(item)}
        </View>
      </Column>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      extraData={extraData}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: SPACE.sm }}
      ListFooterComponent={footer}
      ListEmptyComponent={items && empty}
      onEndReached={() => onEndReached?.(items?.length ?? 0)}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg }}
      // New search results and new documents appear at the top, and must not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/**
 * A virtualized list of rows, drawn as cards. It fills its parent and scrolls by itself.
 * It does not render while `isSearching`, because its rows are about to be replaced.
 */
export const RecordList = memo(
  UnmemoizedRecordList,
  (_, { isSearching = false }) => isSearching,
) as typeof UnmemoizedRecordList;

const TOP_CORNERS = { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg };
const BOTTOM_CORNERS = { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg };
