import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PagedData } from '../../store/paging';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import type { QueryState } from './QueryView';

export interface PagedQuery<Item> extends QueryState<PagedData<Item>> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** After an error only the button fetches, so that scrolling does not repeat a failing request. */
export function fetchNextPageIfIdle(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

/** The end of a paged list while more pages exist. */
export function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();

  if (!query.currentData || !query.hasNextPage) {
    return null;
  }
  return (
    <PillButton
      variant="text"
      label={t(query.isError ? 'actions.tryAgain' : 'actions.showMore')}
      isLoading={query.isFetching}
      onPress={query.fetchNextPage}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
