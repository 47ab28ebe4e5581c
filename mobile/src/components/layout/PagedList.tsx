import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { listPagedItems } from '../../store/paging';
import { ErrorView } from '../states/ErrorView';
import { NextPageStatus } from '../states/NextPageStatus';
import type { PagedQuery } from '../states/NextPageStatus';
import { ListSkeleton } from '../states/Skeletons';
import { ItemList } from './ItemList';
import type { ItemListProps } from './ItemList';

interface PagedListProps<Item> extends Omit<ItemListProps<Item>, 'data'> {
  /** The result of an infinite query hook. */
  query: PagedQuery<Item>;
  /** Shown first, such as unsent items. They replace fetched items with the same id. */
  leadingItems?: Item[];
  emptyView: ReactElement;
  skeleton?: ReactElement;
}

/** A list from the server with paging, pull to refresh, and its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  leadingItems,
  emptyView,
  skeleton = <ListSkeleton />,
  ...listProps
}: PagedListProps<Item>) {
  const { currentData, error, isError, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const refreshControl = useRefreshControl(refetch);

  const items = useMemo(() => {
    const leadingIds = new Set(leadingItems?.map(item => item.id));
    const fetchedItems = listPagedItems(currentData).filter(item => !leadingIds.has(item.id));
    return [...(leadingItems ?? []), ...fetchedItems];
  }, [leadingItems, currentData]);

  function renderPlaceholder() {
    if (currentData) {
      return emptyView;
    }
    return isError ? <ErrorView error={error} onRetry={refetch} /> : skeleton;
  }

  function handleEndReached() {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }

  return (
    <ItemList
      data={items}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}
