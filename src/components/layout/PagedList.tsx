import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, RefreshControl, StyleSheet} from 'react-native';
import type {PagedQuery} from '../../api/paging';
import {useScrollToTopOnTabPress} from '../../hooks/useScrollToTopOnTabPress';
import {spacing, useTheme} from '../../theme';
import {Button} from '../buttons/Button';
import {QueryFallback} from '../feedback/QueryBoundary';
import {CoverScrollContext} from './coverScroll';

export interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListEmptyComponent'
> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  /** Defaults to rows with an avatar and two lines. */
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list with loading, error, offline and empty states, pull to refresh and paging. */
export const PagedList = <Item,>({
  query,
  emptyState,
  skeleton,
  ref,
  ...listProps
}: PagedListProps<Item>) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const scrollProps = useContext(CoverScrollContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!);
  useScrollToTopOnTabPress(listRef);

  const refreshItems = () => {
    setIsRefreshing(true);
    query.refetch().finally(() => setIsRefreshing(false));
  };

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  };

  const renderFooter = () => {
    if (query.isFetchingNextPage) {
      return (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.brand}
          style={styles.footer}
        />
      );
    }
    return query.isFetchNextPageError ? (
      <Button
        variant="link"
        label={t('actions.retry')}
        onPress={loadNextPage}
        style={styles.footer}
      />
    ) : null;
  };

  return (
    <FlashList
      ref={listRef}
      data={query.data ?? []}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshItems}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
      ListEmptyComponent={
        query.data ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={renderFooter()}
      {...scrollProps}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({footer: {marginVertical: spacing.xl}});
