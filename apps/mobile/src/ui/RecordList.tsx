import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { NavigationAwareActivity } from 'expo-router';
import { memo, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStylesHook } from './theme';
import { RADIUS, SPACE } from './tokens';
import { KEYBOARD_DISMISS_MODE } from './use-soft-keyboard';

const PAGE_SIZE = 20;
/** FlashList otherwise fills a new list two rows at a time, with a layout pass for each step. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };
/** New search results and new documents appear at the top, and must not be scrolled past. */
const CONTENT_POSITION = { disabled: true };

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
  const styles = useStyles();
  const [hasScrolled, setHasScrolled] = useState(false);

  function getGroupAt(index: number): string | undefined {
    const item = items?.[index];
    return item === undefined ? undefined : getGroup(item);
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const group = getGroup(item);
    const isFirst = getGroupAt(index - 1) !== group;
    const isLast = getGroupAt(index + 1) !== group;
    return (
      <>
        {isFirst && renderGroupHeader && (
          <View style={styles.header}>{renderGroupHeader(group)}</View>
        )}
        <View style={[isFirst ? styles.firstRow : styles.laterRow, isLast && styles.lastRow]}>
          {renderItem(item)}
        </View>
      </>
    );
  }

  if (!items && !header) return null;
  // A covered list is paused. In a browser its rows measure 0, so it would otherwise draw them all.
  return (
    <NavigationAwareActivity hideWhenNestedAtLevel={1}>
      <FlashList
        ref={ref}
        data={items}
        extraData={extraData}
        // Rows beyond the viewport would add to the cost of opening and of every keystroke.
        drawDistance={hasScrolled ? 250 : 0}
        onScroll={() => setHasScrolled(true)}
        overrideProps={OVERRIDE_PROPS}
        renderScrollComponent={ScrollView}
        keyExtractor={getKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListEmptyComponent={items && empty}
        onEndReached={() => onEndReached?.(items?.length ?? 0)}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
      />
    </NavigationAwareActivity>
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

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { paddingBottom: SPACE.sm },
  firstRow: { overflow: 'hidden', borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  lastRow: {
    overflow: 'hidden',
    marginBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
