import {spacing} from '@counterfoil/client/theme';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ErrorBanner} from './Banner';
import {EmptyState, ErrorState, type EmptyStateProps} from './EmptyState';
import {Column} from './layout';
import {Skeleton} from './Skeleton';

/** Keeps the last row clear of a floating button or the sale pill. */
const BOTTOM_PADDING = 96;
/** FlashList anchors the first visible row by default, which hides rows inserted above it. */
const NO_SCROLL_ANCHORING = {disabled: true};
const TYPE_AHEAD_DRAW_DISTANCE = 40;

interface ListProps<Row> extends Pick<
  FlashListProps<Row>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'extraData'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing'
> {
  ref?: Ref<FlashListRef<Row>>;
  data: readonly Row[] | undefined;
  empty: EmptyStateProps;
  /** Scrolls with the rows. It remounts when the list becomes empty, so put text inputs in Screen's toolbar. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Renders few rows beyond the visible ones, because each keystroke replaces them all. */
  isTypeAhead?: boolean;
  isLoading?: boolean;
  isLoadingMore?: boolean;
  error?: unknown;
  onRetry?: () => void;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtual list with loading, error and empty states, for a Screen with `scroll={false}`. */
export function List<Row>({
  data,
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
    <FlashList
      {...listProps}
      data={data}
      drawDistance={isTypeAhead ? TYPE_AHEAD_DRAW_DISTANCE : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowSeparator}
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
