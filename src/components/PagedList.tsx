import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  type ListRenderItem,
  RefreshControl,
  StyleSheet,
} from 'react-native';

import { LIST_INITIAL_ROW_COUNT, LIST_WINDOW_SCREEN_COUNT } from '../config/ui';
import { useFormatUpdatedAt } from '../hooks/useFormatUpdatedAt';
import { type PagedQuery, usePagedItems } from '../hooks/usePagedItems';
import { useIsOnline } from '../hooks/useServices';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Notice } from './Notice';
import { QueryFallback } from './QueryFallback';
import { bodyStyles } from './ScrollBody';

interface PagedListProps<Item> {
  testID: string;
  query: PagedQuery<Item>;
  /** A query for the list's counts or totals, which a pull also refreshes. */
  companionQuery?: { refetch(): Promise<unknown> };
  getKey(item: Item): string;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The home bar's height, for a list that no tab bar covers. */
  bottomInset?: number;
  /** Removes the gap between items, for rows that join into one card. */
  hasJoinedRows?: boolean;
}

/** A virtualized list with pull to refresh, paging, and every state of its query. */
export function PagedList<Item>({
  testID,
  query,
  companionQuery,
  getKey,
  renderItem,
  emptyState,
  header,
  bottomInset = 0,
  hasJoinedRows,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const formatUpdatedAt = useFormatUpdatedAt();
  const items = usePagedItems(query);
  const listRef = useRef<FlatList<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);

  async function refreshItems() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), companionQuery?.refetch()]);
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  const staleNotice = query.isRefetchError && isOnline && (
    <Notice
      tone="warning"
      message={t('common.refreshFailed', {
        time: formatUpdatedAt(query.dataUpdatedAt),
      })}
      action={{ label: t('common.retry'), onPress: refreshItems }}
    />
  );

  const footer = query.isFetchNextPageError ? (
    <Button variant="text" label={t('common.retry')} onPress={loadNextPage} />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
    />
  );

  return (
    <FlatList
      ref={listRef}
      testID={testID}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={LIST_INITIAL_ROW_COUNT}
      windowSize={LIST_WINDOW_SCREEN_COUNT}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          // A refetch that pauses offline resolves only after the reconnect.
          refreshing={isRefreshing && isOnline}
          onRefresh={refreshItems}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        staleNotice || header ? (
          <>
            {staleNotice}
            {header}
          </>
        ) : undefined
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.hasNextPage && isOnline ? footer : undefined}
      contentContainerStyle={[
        bodyStyles.content,
        hasJoinedRows && styles.joinedRows,
        { paddingBottom: spacing.lg + bottomInset },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  joinedRows: { gap: 0 },
});
