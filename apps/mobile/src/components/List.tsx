import {spacing} from '@counterfoil/client/theme';
import {memo, useState, type ReactElement, type Ref} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import {ErrorBanner} from './Banner';
import {EmptyState, ErrorState, type EmptyStateProps} from './EmptyState';
import {Column} from './layout';
import {Skeleton} from './Skeleton';

/** Keeps the last row clear of a floating button or the sale pill. */
const BOTTOM_PADDING = 96;
/** The rendered rows span this many screens. */
const WINDOW_SIZE = 7;
/** Off-screen rows are added in small batches, because a batch blocks input while it renders. */
const ROWS_PER_BATCH = 4;
/** With ROWS_PER_BATCH, this keeps FlatList's default of 200 rows per second. */
const BATCH_INTERVAL_MS = 20;
const TYPE_AHEAD_PROPS = {
  initialNumToRender: 5,
  keyExtractor: (_row: unknown, index: number) => String(index),
};

interface ListProps<Row> extends Pick<
  FlatListProps<Row>,
  | 'keyExtractor'
  | 'initialNumToRender'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing'
> {
  ref?: Ref<FlatList<Row>>;
  data: readonly Row[] | undefined;
  renderItem: (info: {item: Row}) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows. It remounts when the list becomes empty, so put text inputs in Screen's toolbar. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** For stateless rows that each keystroke replaces: they are updated in place and, until the list is scrolled, only the visible ones are rendered. */
  isTypeAhead?: boolean;
  isLoading?: boolean;
  isLoadingMore?: boolean;
  error?: unknown;
  onRetry?: () => void;
}

function RowContent<Row>({
  item,
  renderItem,
}: Pick<ListProps<Row>, 'renderItem'> & {item: Row}): ReactElement {
  return renderItem({item});
}

/** FlatList calls renderItem for every mounted row whenever it adds a batch of rows. */
const MemoizedRowContent = memo(RowContent) as typeof RowContent;

/** A virtual list with loading, error and empty states, for a Screen with `scroll={false}`. */
export function List<Row>({
  data,
  renderItem,
  empty,
  header,
  footer,
  isTypeAhead,
  isLoading,
  isLoadingMore,
  error,
  onRetry,
  ...listProps
}: ListProps<Row>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const headerElement = header ? (
    <Column style={styles.header}>{header}</Column>
  ) : null;

  if (!data?.length) {
    const errorOrEmptyState = error ? (
      <ErrorState error={error} onRetry={onRetry} />
    ) : (
      <EmptyState {...empty} />
    );
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.placeholder}>
        {headerElement}
        {isLoading ? <Skeleton /> : errorOrEmptyState}
      </ScrollView>
    );
  }
  return (
    <FlatList
      windowSize={isTypeAhead && !isScrolled ? 1 : WINDOW_SIZE}
      onScroll={
        isTypeAhead
          ? ({nativeEvent}) => setIsScrolled(nativeEvent.contentOffset.y > 0)
          : undefined
      }
      {...listProps}
      {...(isTypeAhead && TYPE_AHEAD_PROPS)}
      data={data}
      renderItem={({item}) => (
        <MemoizedRowContent item={item} renderItem={renderItem} />
      )}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // Android's default detaches off-screen rows, which takes the focus from an input in one.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ROW_SEPARATOR}
      ListHeaderComponent={headerElement}
      ListFooterComponent={
        <Column style={styles.footer}>
          {isLoadingMore && <Skeleton rowCount={1} />}
          <ErrorBanner error={error} onRetry={onRetry} />
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING},
  placeholder: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.sm},
  separator: {height: spacing.sm},
});

const ROW_SEPARATOR = <View style={styles.separator} />;
