import { ChallengeDetail } from '../../components/challenges/ChallengeDetail';
import { ChallengeSkeleton } from '../../components/challenges/ChallengeSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryView } from '../../components/states/QueryView';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetChallengeQuery } from '../../store/challengesApi';

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const query = useGetChallengeQuery(route.params.challengeId);

  return (
    <Screen>
      <QueryView
        query={query}
        skeleton={<ChallengeSkeleton />}
        placeholderHeader={<ScreenHeader />}
      >
        {challenge => <ChallengeDetail challenge={challenge} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
