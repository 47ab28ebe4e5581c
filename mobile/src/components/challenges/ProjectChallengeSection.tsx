import { hasEnded } from '@nabura/domain/periods';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import { useListChallengesInfiniteQuery } from '../../store/challengesApi';
import { challengeKind } from '../../store/outbox/activityKinds';
import { listPagedItems } from '../../store/paging';
import { CHALLENGE_APPEARANCE } from '../activities/activityAppearances';
import { ActivitySection } from '../activities/ActivitySection';
import { ChallengeCard } from './ChallengeCard';

/** Shows the challenges that end soonest. */
export function ProjectChallengeSection({ project: { id: projectId } }: { project: Project }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const nowMs = usePlatform().clock.getTimeMs();
  const { currentData } = useListChallengesInfiniteQuery({ projectId });
  const unsentCards = useUnsentCards(challengeKind, projectId, CHALLENGE_APPEARANCE);

  const cards = listPagedItems(currentData)
    .filter(challenge => !hasEnded(challenge, nowMs))
    .reverse()
    .map(challenge => <ChallengeCard key={challenge.id} challenge={challenge} />);

  return (
    <ActivitySection
      title={t('title')}
      cards={[...unsentCards, ...cards]}
      onSeeAll={() => navigation.navigate('ChallengeList', { projectId })}
    />
  );
}
