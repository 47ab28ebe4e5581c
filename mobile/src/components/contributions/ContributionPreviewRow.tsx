import type { ContributionSummary } from '@nabura/domain/contributions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLike } from '../../hooks/contributions/useLike';
import { useOutboxItem } from '../../hooks/useOutbox';
import { joinFacts } from '../../i18n/formatters';
import { contributionKind } from '../../store/outbox/contributionKinds';
import { IconRow } from '../common/IconRow';
import { CONTRIBUTION_APPEARANCES } from './appearances';

/** Shows what has become of a contribution: its delivery, reactions and official status. */
export function ContributionPreviewRow({ contribution }: { contribution: ContributionSummary }) {
  const { id, type, title, status, reviewStatus, commentCount } = contribution;
  const { t } = useTranslation(['contributions', 'outbox']);
  const navigation = useNavigation();
  const { likeCount } = useLike(contribution);
  const isUnsent = useOutboxItem(contributionKind, id) !== undefined;

  const summary = joinFacts(
    status === 'hidden' && t('moderation.hidden'),
    reviewStatus !== 'open' && t(`reviewStatuses.${reviewStatus}`),
    t('likeCount', { count: likeCount }),
    t('commentCount', { count: commentCount }),
  );

  return (
    <IconRow
      {...CONTRIBUTION_APPEARANCES[type]}
      title={title}
      subtitle={isUnsent ? t('outbox:title') : summary}
      onPress={() => navigation.navigate('ContributionDetail', { contributionId: id })}
    />
  );
}
