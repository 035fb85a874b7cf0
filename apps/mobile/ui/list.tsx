import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface ListProps<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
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

/** A long list that draws only the rows in view. */
export function List<T>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  rowHeight = 72,
  queryKey,
  onEndReached,
}: ListProps<T>): ReactElement {
  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
        {header}
        {empty}
        {footer}
      </ScrollView>
    );
  }
  return (
    <LegendList
      data={items}
      dataKey={queryKey}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      // Rows are redrawn only when this changes, and it closes over whatever they show.
      extraData={renderItem}
      estimatedItemSize={rowHeight}
      recycleItems={false}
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

const styles = StyleSheet.create({ list: { flex: 1 }, empty: { flexGrow: 1 } });
