import { FEED_ITEM_TYPES } from '@nabura/domain/feed';
import type { FeedItem, FeedItemType } from '@nabura/domain/feed';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { PillButton } from '../../components/common/PillButton';
import { ContributionCard } from '../../components/contributions/ContributionCard';
import { ContributionListSkeleton } from '../../components/contributions/ContributionListSkeleton';
import { TypeFilter } from '../../components/contributions/TypeFilter';
import { EventCard } from '../../components/events/EventCard';
import { FeedEmptyView } from '../../components/feed/FeedEmptyView';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { JoinProjectView } from '../../components/feed/JoinProjectView';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useUnsentContributions } from '../../hooks/contributions/useUnsentContributions';
import { useNewFeedItems } from '../../hooks/feed/useNewFeedItems';
import { useScrollToOwnPost } from '../../hooks/feed/useScrollToOwnPost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { useGetFeedInfiniteQuery } from '../../store/feedApi';
import { listPagedItems } from '../../store/paging';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

/** A refetch leaves a scrolled list where it is, and shows new items only at the very top. */
const SCROLL_POSITION_BEHAVIOR = { autoscrollToTopThreshold: spacing.xl };

function renderFeedItem({ item }: { item: FeedItem }) {
  switch (item.type) {
    case 'event':
      return <EventCard event={item} />;
    case 'challenge':
      return <ChallengeCard challenge={item} />;
    default:
      return <ContributionCard contribution={item} />;
  }
}

function getItemType(item: FeedItem): FeedItemType {
  return item.type;
}

export function FeedScreen() {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);

  const [type, setType] = useState<FeedItemType | null>(null);
  const query = useGetFeedInfiniteQuery(type);
  const fetchedItems = listPagedItems(query.currentData);
  const { hasNewItems, clearNewItems } = useNewFeedItems(fetchedItems, type);

  const unsentContributions = useUnsentContributions();
  useScrollToOwnPost(listRef, unsentContributions[0]?.id);
  const unsentItems = useMemo(
    () => unsentContributions.filter(contribution => type === null || contribution.type === type),
    [unsentContributions, type],
  );

  const hasNoProject = useJoinedProjects()?.length === 0;
  const hasItems = fetchedItems.length + unsentItems.length > 0;
  const hasFilter = hasItems || !hasNoProject || type !== null;

  const [showNewItems, isLoadingNewItems] = useAsyncAction(async () => {
    await query.refetch({ refetchCachedPages: false }).unwrap();
    clearNewItems();
    listRef.current?.scrollToTop({ animated: true });
  });

  return (
    <Screen>
      <FeedHeader />
      {hasFilter && <TypeFilter types={FEED_ITEM_TYPES} value={type} onChange={setType} />}
      <View style={styles.list}>
        <PagedList<FeedItem>
          key={type}
          ref={listRef}
          query={query}
          leadingItems={unsentItems}
          renderItem={renderFeedItem}
          getItemType={getItemType}
          maintainVisibleContentPosition={SCROLL_POSITION_BEHAVIOR}
          ListHeaderComponent={
            hasNoProject && hasItems ? <JoinProjectView isCompact message={t('join.hint')} /> : null
          }
          skeleton={<ContributionListSkeleton />}
          emptyView={
            hasNoProject ? (
              <JoinProjectView message={t('join.message')} />
            ) : (
              <FeedEmptyView type={type} onShowAll={() => setType(null)} />
            )
          }
        />
        {hasNewItems && (
          <PillButton
            isCompact
            icon="arrow-up"
            label={t('newItems')}
            isLoading={isLoadingNewItems}
            onPress={showNewItems}
            style={styles.newItemsButton}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ shadow }) => ({
  list: { flex: 1 },
  newItemsButton: { position: 'absolute', top: spacing.md, alignSelf: 'center', boxShadow: shadow },
}));
