import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { listPagedItems, removeDuplicateItems } from '../../store/paging';
import { ErrorView } from '../states/ErrorView';
import { fetchNextPageIfIdle, NextPageStatus } from '../states/NextPageStatus';
import type { PagedQuery } from '../states/NextPageStatus';
import { ListSkeleton } from '../states/Skeletons';
import { ItemList } from './ItemList';
import type { ItemListProps } from './ItemList';

interface PagedListProps<Item> extends Omit<ItemListProps<Item>, 'data'> {
  /** The result of an infinite query hook. */
  query: PagedQuery<Item>;
  /** Shown first, such as unsent items. They replace fetched items with the same id. */
  leadingItems?: Item[];
  emptyView: ReactElement | null;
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
  const { currentData, error, isError, refetch } = query;
  const refreshControl = useRefreshControl(refetch);

  const items = useMemo(
    () => removeDuplicateItems([...(leadingItems ?? []), ...listPagedItems(currentData)]),
    [leadingItems, currentData],
  );

  function renderPlaceholder() {
    if (currentData) {
      return emptyView;
    }
    return isError ? <ErrorView error={error} onRetry={refetch} /> : skeleton;
  }

  return (
    <ItemList
      data={items}
      refreshControl={refreshControl}
      onEndReached={() => fetchNextPageIfIdle(query)}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}
