import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isAccessError } from '../api/errors';
import type { PagedListState } from '../api/usePagedList';
import { useIsOnline } from '../store/hooks';
import { useColors } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { RowGroupItem } from './Card';
import { OfflineNotice } from './Notice';
import { Stack } from './Stack';
import { ErrorState } from './states/ErrorState';
import { Skeleton } from './states/Skeleton';
import { useBottomPadding } from './useBottomPadding';
import { useRefetchOnResume } from './useRefetchOnResume';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList } from './VirtualList';

const GRID_INSET = spacing.md / 2;

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  /** Memoize the row component, so that a change to one item renders no other. */
  renderItem: (item: Item) => ReactElement;
  /** Separate cards, `ListRow`s joined in one card, or two columns of cards. */
  layout: 'cards' | 'rows' | 'grid';
  emptyState: ReactElement;
  /** Scrolls with the items, inside the gutter. */
  header?: ReactNode;
}

/** A virtualized list with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  layout,
  emptyState,
  header,
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(list.refetch);
  useRefetchOnResume(list.canRefetchInPlace ? list.refetch : undefined);
  const items = isAccessError(list.error) ? undefined : list.items;
  const hasFailed = Boolean(list.error) && !list.isFetching;
  const inset = layout === 'grid' ? GRID_INSET : 0;
  const hasOfflineNotice = !isOnline && items !== undefined;

  function renderPlaceholder(): ReactElement {
    if (items) {
      return emptyState;
    }
    return hasFailed ? (
      <ErrorState error={list.error} onRetry={list.refetch} />
    ) : (
      <Skeleton shape={layout} />
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.id}
      numColumns={layout === 'grid' ? 2 : 1}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          <RowGroupItem isFirst={index === 0} isLast={index + 1 === items?.length}>
            {renderItem(item)}
          </RowGroupItem>
        ) : (
          <View style={[styles.card, layout === 'grid' && styles.gridCard]}>
            {renderItem(item)}
          </View>
        )
      }
      ListHeaderComponent={
        header || hasOfflineNotice ? (
          <Stack style={[styles.card, { paddingHorizontal: inset }]}>
            {header}
            {hasOfflineNotice && <OfflineNotice />}
          </Stack>
        ) : null
      }
      ListEmptyComponent={<View style={{ paddingHorizontal: inset }}>{renderPlaceholder()}</View>}
      ListFooterComponent={<ListFooter list={list} canRetry={hasFailed && list.hasMore} />}
      // The default would keep the first row in position and hide items added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter - inset, paddingBottom }}
    />
  );
}

function ListFooter({
  list,
  canRetry,
}: {
  list: PagedListState<unknown>;
  canRetry: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (list.isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  return canRetry ? (
    <Button variant="text" label={t('common.loadMore')} onPress={list.loadMore} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  gridCard: { flex: 1, paddingHorizontal: GRID_INSET },
  spinner: { padding: spacing.lg },
});
