import type { Person } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { ItemList } from '../../components/layout/ItemList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { BlockedPersonCard } from '../../components/settings/BlockedPersonCard';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { ListSkeleton } from '../../components/states/Skeletons';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useListBlockedPeopleQuery } from '../../store/blocksApi';

function renderPerson({ item }: { item: Person }) {
  return <BlockedPersonCard person={item} />;
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation('moderation');
  const query = useListBlockedPeopleQuery();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen>
      <ScreenHeader title={t('block.title')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {people => (
          <ItemList
            data={people}
            renderItem={renderPerson}
            refreshControl={refreshControl}
            ListHeaderComponent={
              people.length > 0 ? (
                <AppText color="textMuted">{t('block.introduction')}</AppText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyView
                icon="happy-outline"
                title={t('block.emptyTitle')}
                message={t('block.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
