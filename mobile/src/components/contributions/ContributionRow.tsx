import type { ContributionSummary } from '@nabura/domain/contributions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLike } from '../../hooks/contributions/useLike';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { joinFacts } from '../../i18n/formatters';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { CONTRIBUTION_APPEARANCES } from './appearances';

interface ContributionRowProps {
  contribution: ContributionSummary;
  hasChevron?: boolean;
}

export function ContributionRow({ contribution, hasChevron = true }: ContributionRowProps) {
  const { t } = useTranslation('contributions');
  const navigation = useNavigation();
  const { likeCount } = useLike(contribution);
  const distanceLabel = useDistanceLabel(contribution);

  return (
    <ListRow
      leading={<IconTile {...CONTRIBUTION_APPEARANCES[contribution.type]} />}
      title={contribution.title}
      subtitle={joinFacts(t('likeCount', { count: likeCount }), distanceLabel)}
      trailing={hasChevron ? undefined : false}
      onPress={() => navigation.navigate('ContributionDetail', { contributionId: contribution.id })}
    />
  );
}
