import { useTranslation } from 'react-i18next';

import { SurfaceCard } from '../../components/common/SurfaceCard';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscoverabilitySwitch } from '../../components/people/DiscoverabilitySwitch';
import { PersonCard } from '../../components/people/PersonCard';
import { EmptyView } from '../../components/states/EmptyView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnsureLocationPermission, useLocationState } from '../../hooks/useLocation';
import { useListNearbyPeopleInfiniteQuery } from '../../store/peopleApi';

function NoPeopleView() {
  const { t } = useTranslation(['people', 'common']);
  const { permission } = useLocationState();
  const [requestPermission] = useAsyncAction(useEnsureLocationPermission());

  if (permission === 'granted') {
    return (
      <EmptyView
        icon="people-outline"
        title={t('nearby.emptyTitle')}
        message={t('nearby.emptyMessage')}
      />
    );
  }

  return (
    <EmptyView
      icon="navigate-outline"
      title={t('nearby.locationTitle')}
      message={t('nearby.locationMessage')}
      action={{ label: t('common:actions.allowLocation'), onPress: requestPermission }}
    />
  );
}

export function NearbyPeopleScreen() {
  const { t } = useTranslation('people');
  const query = useListNearbyPeopleInfiniteQuery();

  return (
    <Screen>
      <ScreenHeader title={t('nearby.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <PersonCard person={item} />}
        ListHeaderComponent={
          <SurfaceCard>
            <DiscoverabilitySwitch />
          </SurfaceCard>
        }
        emptyView={<NoPeopleView />}
      />
    </Screen>
  );
}
