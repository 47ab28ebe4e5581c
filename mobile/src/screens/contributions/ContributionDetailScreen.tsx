import { ContributionDetail } from '../../components/contributions/ContributionDetail';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryView } from '../../components/states/QueryView';
import { useContribution } from '../../hooks/contributions/useContribution';
import type { ScreenProps } from '../../navigation/routeTypes';

export function ContributionDetailScreen({ route }: ScreenProps<'ContributionDetail'>) {
  const query = useContribution(route.params.contributionId);

  return (
    <Screen>
      <QueryView query={query} placeholderHeader={<ScreenHeader />}>
        {contribution => (
          <ContributionDetail
            key={contribution.id}
            contribution={contribution}
            refetchContribution={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
