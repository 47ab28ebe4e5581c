import { hasEnded } from '@nabura/domain/periods';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import { useListChallengesInfiniteQuery } from '../../store/challengesApi';
import { challengeKind } from '../../store/outbox/activityKinds';
import { listPagedItems } from '../../store/paging';
import { ActivitySection } from '../activities/ActivitySection';
import { ChallengeCard } from './ChallengeCard';

/** Shows the challenges that end soonest, or else those that ended last. */
export function ProjectChallengeSection({ project: { id: projectId } }: { project: Project }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const nowMs = usePlatform().clock.getTimeMs();
  const { currentData } = useListChallengesInfiniteQuery({ projectId });
  const unsentCards = useUnsentCards(challengeKind, projectId);

  const challenges = listPagedItems(currentData);
  const openChallenges = challenges.filter(challenge => !hasEnded(challenge, nowMs)).reverse();
  const shownChallenges = openChallenges.length > 0 ? openChallenges : challenges;
  const cards = shownChallenges.map(challenge => (
    <ChallengeCard key={challenge.id} challenge={challenge} />
  ));

  return (
    <ActivitySection
      title={t('title')}
      cards={[...unsentCards, ...cards]}
      onSeeAll={() => navigation.navigate('ChallengeList', { projectId })}
    />
  );
}
