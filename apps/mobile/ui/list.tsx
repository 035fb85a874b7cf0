import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface ListProps<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  /** A row is reused for other items, so it must keep no state of its own about one. */
  renderItem: (item: T, index: number) => ReactElement;
  /** What to say when there are no items: an `EmptyState`. */
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** A typical row's height. Rows are measured, so they may wrap and grow. */
  rowHeight?: number;
  /** Names the query: when it changes, the list starts again from the top. */
  queryKey?: string;
  onEndReached?: () => void;
}

const DRAW_DISTANCE = 120;

function Rows<T>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  rowHeight = 72,
  queryKey,
  onEndReached,
}: Omit<ListProps<T>, 'empty'>): ReactElement {
  const list = useRef<LegendListRef>(null);
  useEffect(() => {
    if (list.current?.getState().scroll)
      void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);
  return (
    <LegendList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      // Rows are redrawn only when this changes, and it closes over whatever they show.
      extraData={renderItem}
      estimatedItemSize={rowHeight}
      drawDistance={DRAW_DISTANCE}
      recycleItems
      maintainVisibleContentPosition={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.list}
    />
  );
}

const MemoRows = memo(Rows) as typeof Rows;

/** A long list that draws only the rows in view. */
export function List<T>({ empty, ...rows }: ListProps<T>): ReactElement {
  if (rows.items.length > 0) return <MemoRows {...rows} />;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}
    >
      {rows.header}
      {empty}
      {rows.footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, empty: { flexGrow: 1 } });
