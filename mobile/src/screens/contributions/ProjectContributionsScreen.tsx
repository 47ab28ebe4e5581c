import { CONTRIBUTION_TYPES, IDEA_THEMES } from '@nabura/domain/contributions';
import { REVIEW_STATUSES } from '@nabura/domain/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterButton } from '../../components/common/FilterButton';
import { ContributionList } from '../../components/contributions/ContributionList';
import { TypeFilter } from '../../components/contributions/TypeFilter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import type { ScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';

const SORT_ORDERS = ['newest', 'likes'] as const;
const NO_FILTERS = { type: undefined, theme: undefined, reviewStatus: undefined };

export function ProjectContributionsScreen({
  route,
  navigation,
}: ScreenProps<'ProjectContributions'>) {
  const { projectId, ...filters } = route.params;
  const { t } = useTranslation(['contributions', 'common']);
  const anyOption = { value: undefined, label: t('common:all') };

  const filterButtons = (
    <View style={styles.filters}>
      <FilterButton
        icon="swap-vertical"
        title={t('list.sort')}
        options={SORT_ORDERS.map(value => ({ value, label: t(`list.sortOrders.${value}`) }))}
        value={filters.sort ?? 'newest'}
        onChange={sort => navigation.setParams({ sort })}
      />
      <FilterButton
        title={t('form.theme')}
        options={[anyOption, ...IDEA_THEMES.map(value => ({ value, label: t(`themes.${value}`) }))]}
        value={filters.theme}
        onChange={theme => navigation.setParams({ theme, type: theme ? 'idea' : filters.type })}
      />
      <FilterButton
        title={t('list.status')}
        options={[
          anyOption,
          ...REVIEW_STATUSES.map(value => ({ value, label: t(`reviewStatuses.${value}`) })),
        ]}
        value={filters.reviewStatus}
        onChange={reviewStatus => navigation.setParams({ reviewStatus })}
      />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('list.title')} />
      <TypeFilter
        types={CONTRIBUTION_TYPES}
        value={filters.type ?? null}
        onChange={type => navigation.setParams({ type: type ?? undefined, theme: undefined })}
      />
      <ContributionList
        path={`/projects/${projectId}/contributions`}
        params={filters}
        header={filterButtons}
        emptyView={
          <EmptyView
            icon="funnel-outline"
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage')}
            action={{
              label: t('list.clearFilters'),
              onPress: () => navigation.setParams(NO_FILTERS),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
