import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ReviewForm } from '../../components/moderation/ReviewForm';
import { QueryView } from '../../components/states/QueryView';
import { ListSkeleton } from '../../components/states/Skeletons';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetContributionQuery } from '../../store/contributionsApi';

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const { t } = useTranslation('moderation');
  const query = useGetContributionQuery(route.params.contributionId);

  return (
    <Screen>
      <ScreenHeader isModal title={t('review.title')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {contribution => <ReviewForm contribution={contribution} />}
      </QueryView>
    </Screen>
  );
}
