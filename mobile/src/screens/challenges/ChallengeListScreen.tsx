import { useTranslation } from 'react-i18next';

import { CHALLENGE_APPEARANCE } from '../../components/activities/activityAppearances';
import { CardStack } from '../../components/activities/CardStack';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { useCreateActivityAction } from '../../hooks/activities/useCreateActivityAction';
import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useListChallengesInfiniteQuery } from '../../store/challengesApi';
import { challengeKind } from '../../store/outbox/activityKinds';

/** The challenges of a project, or without `projectId` those that the user has joined. */
export function ChallengeListScreen({ navigation, route }: ScreenProps<'ChallengeList'>) {
  const projectId = route.params?.projectId;
  const { t } = useTranslation(['challenges', 'common']);
  const query = useListChallengesInfiniteQuery({ projectId });
  const unsentCards = useUnsentCards(challengeKind, projectId);
  const createAction = useCreateActivityAction('ChallengeForm', projectId, t('form.createTitle'));

  const findProjectAction = {
    label: t('common:actions.findProject'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
  };

  return (
    <Screen>
      <ScreenHeader title={t(projectId ? 'title' : 'ownTitle')}>
        {createAction && <IconButton variant="plain" icon="add" {...createAction} />}
      </ScreenHeader>
      <PagedList
        query={query}
        renderItem={({ item }) => <ChallengeCard challenge={item} />}
        ListHeaderComponent={unsentCards.length > 0 ? <CardStack>{unsentCards}</CardStack> : null}
        emptyView={
          <EmptyView
            {...CHALLENGE_APPEARANCE}
            title={t('empty.title')}
            message={t('empty.message')}
            action={createAction ?? findProjectAction}
          />
        }
      />
    </Screen>
  );
}
