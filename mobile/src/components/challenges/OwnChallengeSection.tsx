import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListChallengesInfiniteQuery } from '../../store/challengesApi';
import { listPagedItems } from '../../store/paging';
import { ActivitySection } from '../activities/ActivitySection';
import { ChallengeCard } from './ChallengeCard';

export function OwnChallengeSection() {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const challenges = listPagedItems(useListChallengesInfiniteQuery({}).currentData);

  return (
    <ActivitySection
      title={t('ownTitle')}
      cards={challenges.map(challenge => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      onSeeAll={() => navigation.navigate('ChallengeList')}
    />
  );
}
